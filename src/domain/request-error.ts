/** Failures that an adapter classifies from a response or from the transport. */
export type ProviderErrorKind =
  | 'key_rejected'
  | 'rate_limited'
  | 'quota_exhausted'
  | 'model_not_found'
  | 'overloaded'
  | 'bad_request'
  | 'provider_error'
  | 'network'

/** Failures that the device detects during a request. */
type DeviceErrorKind =
  'timeout' | 'interrupted' | 'answer_too_long' | 'keychain_unavailable' | 'storage_failed'

/** Reasons for which a request is not sent at all. */
type SkipReason =
  | 'provider_disabled'
  | 'provider_not_configured'
  | 'images_unsupported'
  | 'document_unsupported'
  | 'request_too_large'
  | 'not_sent'

export type RequestErrorKind = ProviderErrorKind | DeviceErrorKind | SkipReason

/** A classified request failure. `message` is the detail for users and never contains an API key. */
export class RequestError extends Error {
  constructor(
    readonly kind: RequestErrorKind,
    message = '',
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message)
    this.name = 'RequestError'
  }
}

/** A `RequestError` as it is stored and shown. Every field is null for a success. */
export interface FailureDetails {
  errorKind: RequestErrorKind | null
  errorMessage: string | null
  /** The time from which the provider allows a retry. */
  retryAt: number | null
}

export function convertToFailure(error: RequestError | null, failedAt: number): FailureDetails {
  const retryAfterSeconds = error?.retryAfterSeconds ?? null
  return {
    errorKind: error?.kind ?? null,
    errorMessage: error?.message || null,
    retryAt: retryAfterSeconds === null ? null : failedAt + retryAfterSeconds * 1000,
  }
}
