import { MAX_ANSWER_LENGTH } from './limits'
import { formatCount } from './number-format'
import { RefusalError } from './refusal-error'
import { RequestError, type RequestErrorKind } from './request-error'

export interface ErrorDescription {
  title: string
  advice: string
  /** The action that is offered beside Retry. */
  remedy?: 'settings' | 'model'
}

export const REQUEST_ERROR_DESCRIPTIONS: Record<RequestErrorKind, ErrorDescription> = {
  key_rejected: {
    title: 'Key rejected — update in Settings',
    advice: 'The provider did not accept this key.',
    remedy: 'settings',
  },
  rate_limited: { title: 'Rate limited', advice: 'Wait a moment, then retry.' },
  quota_exhausted: {
    title: 'Out of credit',
    advice: 'Add credit or raise the spending limit with the provider, then retry.',
  },
  model_not_found: {
    title: 'This model is no longer available',
    advice: 'Choose another model, then retry.',
    remedy: 'model',
  },
  overloaded: { title: 'The provider is overloaded', advice: 'Wait a moment, then retry.' },
  bad_request: {
    title: 'The provider refused this request',
    advice: 'Change the prompt or choose another model.',
    remedy: 'model',
  },
  provider_error: { title: 'The provider had a problem', advice: 'A retry usually works.' },
  network: { title: 'Connection lost', advice: 'Check your connection, then retry.' },
  timeout: { title: 'Timed out', advice: 'The provider stopped responding.' },
  interrupted: {
    title: 'Interrupted',
    advice: 'Juxta was closed or put in the background before this finished.',
  },
  answer_too_long: {
    title: 'This answer is too long',
    advice: `Juxta kept the first ${formatCount(MAX_ANSWER_LENGTH)} characters.`,
  },
  keychain_unavailable: {
    title: 'The keychain is locked',
    advice: 'Unlock your phone, then retry. Your keys are safe.',
  },
  storage_failed: {
    title: 'This answer is not saved yet',
    advice: 'Free up some storage, then retry. Saving it again costs nothing.',
  },
  provider_disabled: {
    title: 'Skipped: this provider is turned off',
    advice: 'Turn it on in Settings to include it again.',
    remedy: 'settings',
  },
  provider_not_configured: {
    title: 'Skipped: this provider has no working key',
    advice: 'Add a key in Settings to include it again.',
    remedy: 'settings',
  },
  images_unsupported: {
    title: "This model can't read images",
    advice: 'Nothing was sent. Choose a model that reads images, then retry.',
    remedy: 'model',
  },
  document_unsupported: {
    title: "This file type isn't supported by the selected model",
    advice: 'Nothing was sent. OpenAI, Anthropic and Google models read PDFs.',
    remedy: 'model',
  },
  request_too_large: {
    title: 'The attachments are too much for this provider',
    advice: 'Nothing was sent. Send fewer or smaller files.',
  },
  not_sent: {
    title: 'Nothing was sent',
    advice: "Juxta couldn't read this conversation from the phone's storage.",
  },
}

const STORAGE_FULL_PATTERN = /disk is full|no space left|enough space|out of space|ENOSPC/i

function isStorageFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false
  // A query error quotes its parameters, which hold users' text: only the root cause is matched.
  return error.cause ? isStorageFull(error.cause) : STORAGE_FULL_PATTERN.test(error.message)
}

/** Returns one or two sentences for users about any thrown value. */
export function describeError(error: unknown): string {
  if (error instanceof RefusalError) return error.userMessage
  if (error instanceof RequestError) {
    const { title, advice } = REQUEST_ERROR_DESCRIPTIONS[error.kind]
    return `${title}. ${error.message || advice}`
  }
  if (isStorageFull(error)) return "This phone's storage is full. Free up some space and try again."
  return 'Something went wrong. Please try again.'
}
