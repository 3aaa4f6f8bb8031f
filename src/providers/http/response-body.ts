import { MAX_STREAM_EVENT_LENGTH } from '@/domain/limits'
import { RequestError } from '@/domain/request-error'

import { createMalformedResponseError } from '../wire-data'
import type { BodyReader, FetchResponse } from './fetch'

export function createEventTooLongError(): RequestError {
  const megabytes = MAX_STREAM_EVENT_LENGTH / 2 ** 20
  return new RequestError('provider_error', `The provider sent more than ${megabytes} MB at once.`)
}

export function getBodyReader(response: FetchResponse): BodyReader {
  if (!response.body) throw createMalformedResponseError()
  return response.body.getReader()
}

/** Unlike `response.text()`, stops at `MAX_STREAM_EVENT_LENGTH`. */
export async function readBodyText(response: FetchResponse): Promise<string> {
  const reader = getBodyReader(response)
  const textDecoder = new TextDecoder()
  let text = ''
  while (true) {
    const { done, value } = await reader.read()
    text += textDecoder.decode(value, { stream: !done })
    if (text.length > MAX_STREAM_EVENT_LENGTH) throw createEventTooLongError()
    if (done) return text
  }
}
