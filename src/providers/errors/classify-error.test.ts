import { classifyError } from './classify-error'

function createGoogleQuotaError(quotaId: string) {
  return {
    code: 429,
    status: 'RESOURCE_EXHAUSTED',
    message: 'You exceeded your current quota, please check your plan and billing details.',
    details: [{ violations: [{ quotaId }] }, { retryDelay: '39.2s' }],
  }
}

test.each<[string, number, unknown]>([
  ['key_rejected', 401, { type: 'authentication_error' }],
  ['key_rejected', 400, { status: 'INVALID_ARGUMENT', details: [{ reason: 'API_KEY_INVALID' }] }],
  ['key_rejected', 400, 'Incorrect API key provided.'],
  ['rate_limited', 429, { code: 'rate_limit_exceeded', message: 'Upgrade at /settings/billing' }],
  ['rate_limited', 429, { code: 'slow_down' }],
  ['rate_limited', 429, createGoogleQuotaError('RequestsPerMinute')],
  ['quota_exhausted', 429, createGoogleQuotaError('RequestsPerDayPerProject')],
  ['quota_exhausted', 429, { message: 'Your prepayment credits are depleted.' }],
  ['quota_exhausted', 429, { type: 'insufficient_quota', code: 'credit_balance_exhausted' }],
  ['quota_exhausted', 429, { code: 'project_spend_limit_exceeded' }],
  ['quota_exhausted', 429, { details: { error_code: 'enforced_spend_limit_reached' } }],
  ['quota_exhausted', 400, { message: 'Your credit balance is too low.' }],
  ['quota_exhausted', 400, { message: 'You have reached your specified API usage limits.' }],
  ['quota_exhausted', 400, { code: 'blocked_api_access' }],
  ['quota_exhausted', 402, {}],
  ['quota_exhausted', 403, 'Your team has used all available credits.'],
  ['model_not_found', 400, { type: 'invalid_request_error', code: 'model_not_found' }],
  ['model_not_found', 400, 'Model not found: grok-0'],
  ['model_not_found', 404, { type: 'not_found_error' }],
  ['overloaded', 498, {}],
  ['overloaded', 503, {}],
  ['overloaded', 529, { type: 'overloaded_error' }],
  ['bad_request', 400, 'Argument not supported on this model'],
  ['bad_request', 403, { type: 'permission_error', message: 'Your API key lacks permission.' }],
  ['bad_request', 413, { code: 'rate_limit_exceeded' }],
  ['provider_error', 500, { type: 'api_error' }],
  ['provider_error', 502, null],
])('returns %s for status %d and error %j', (expectedKind, status, error) => {
  expect(classifyError({ error }, { status, retryAfterHeader: null }).kind).toBe(expectedKind)
})

test.each<[string, unknown]>([
  ['overloaded', { error: { type: 'overloaded_error' } }],
  ['quota_exhausted', { type: 'error', error: { code: 'insufficient_quota' } }],
  ['rate_limited', { type: 'error', code: 'rate_limit_exceeded' }],
  ['bad_request', { error: { code: 'tool_use_failed', status_code: 400 } }],
  ['provider_error', { error: { code: 499, status: 'CANCELLED' } }],
])('returns %s for the stream event %j', (expectedKind, event) => {
  expect(classifyError(event).kind).toBe(expectedKind)
})

test.each([
  ['7', 7],
  [null, 40],
])(
  'with Retry-After %j and a delay in the body, waits %d s',
  (retryAfterHeader, expectedSeconds) => {
    const body = { error: createGoogleQuotaError('RequestsPerMinute') }

    const error = classifyError(body, { status: 429, retryAfterHeader })

    expect(error.retryAfterSeconds).toBe(expectedSeconds)
  },
)
