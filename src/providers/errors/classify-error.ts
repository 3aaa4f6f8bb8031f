import { type ProviderErrorKind, RequestError } from '@/domain/request-error'

import { type ErrorBody, parseErrorBody } from './error-body'
import { parseRetryAfter } from './retry-after'

/** A rule applies if any one of its conditions matches. */
interface ErrorRule {
  kind: ProviderErrorKind
  statuses: number[]
  codePattern?: RegExp
  messagePattern?: RegExp
}

/** The first matching rule applies, because providers reuse 400 and 429 for several causes. */
const ERROR_RULES: ErrorRule[] = [
  {
    kind: 'key_rejected',
    statuses: [401],
    codePattern: /^(invalid_api_key|authentication_error|API_KEY_INVALID)$/,
    messagePattern: /^(incorrect api key|api key not valid|api key expired)/i,
  },
  {
    kind: 'quota_exhausted',
    statuses: [402],
    codePattern:
      /^(insufficient_quota|credit_balance_exhausted|blocked_api_access)$|^billing_|(spend|usage)_limit_/,
    messagePattern:
      /credit balance is too low|specified (workspace )?API usage limits|credits are depleted|used all available credits|have any credits|spending (limit|cap)/i,
  },
  // Groq's 413 carries `rate_limit_exceeded`, but an identical retry cannot succeed.
  { kind: 'bad_request', statuses: [413] },
  {
    kind: 'model_not_found',
    statuses: [404],
    codePattern: /^(model_not_found|model_decommissioned|not_found_error)$/,
    messagePattern: /^model not found|^the model \S+ does not exist/i,
  },
  {
    kind: 'rate_limited',
    statuses: [429],
    codePattern: /^(rate_limit_exceeded|rate_limit_error|slow_down|RESOURCE_EXHAUSTED)$/,
  },
  {
    kind: 'overloaded',
    statuses: [498, 503, 529],
    codePattern: /overloaded|^(service_unavailable|UNAVAILABLE)/,
    messagePattern: /\b(at|over)[ _]capacity/i,
  },
  {
    kind: 'bad_request',
    statuses: [400, 403, 405, 409, 415, 422],
    codePattern: /^invalid[_-]|^(context_length_exceeded|request_too_large|permission_error)$/i,
  },
]

function matchesRule(rule: ErrorRule, body: ErrorBody, status: number | null): boolean {
  return (
    (status !== null && rule.statuses.includes(status)) ||
    body.codes.some((code) => rule.codePattern?.test(code)) ||
    (rule.messagePattern?.test(body.message) ?? false)
  )
}

function classifyKind(body: ErrorBody, status: number | null): ProviderErrorKind {
  const isDailyLimit = body.quotaIds.some((quotaId) => quotaId.includes('PerDay'))
  if (isDailyLimit) return 'quota_exhausted'
  return ERROR_RULES.find((rule) => matchesRule(rule, body, status))?.kind ?? 'provider_error'
}

interface HttpFailure {
  status: number
  retryAfterHeader: string | null
}

/**
 * Classifies a parsed error body. `http` is absent for an error event inside an HTTP 200 stream.
 * The message is not yet redacted; the API client does that for every error.
 */
export function classifyError(json: unknown, http?: HttpFailure): RequestError {
  const body = parseErrorBody(json)
  const kind = classifyKind(body, http?.status ?? body.status)
  const now = new Date()
  const retryAfterSeconds =
    parseRetryAfter(http?.retryAfterHeader ?? '', now) ??
    parseRetryAfter(body.retryDelay ?? '', now)
  return new RequestError(
    kind,
    body.message || (http ? `The provider answered with HTTP status ${http.status}.` : ''),
    kind === 'quota_exhausted' ? null : retryAfterSeconds,
  )
}
