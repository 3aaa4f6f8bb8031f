import { createParser, type ParseError } from 'eventsource-parser'

import { MAX_STREAM_EVENT_LENGTH } from '@/domain/limits'
import { RequestError } from '@/domain/request-error'

import type { StreamEvent } from '../chat-provider'
import { classifyError } from '../errors/classify-error'
import {
  createMalformedResponseError,
  isJsonObject,
  type JsonObject,
  parseJson,
} from '../wire-data'
import { createEventTooLongError } from './response-body'

const END_SENTINEL = '[DONE]'

export type EmitEvent = (event: StreamEvent) => void

/** Translates one response of one provider's wire format. Either method may throw. */
export interface StreamDecoder {
  decodePayload(payload: JsonObject): void
  /** Called at the end of the body or at `[DONE]`, unless `finish` was already emitted. */
  decodeEnd?(): void
}

export type CreateStreamDecoder = (emit: EmitEvent) => StreamDecoder

/** Decodes the chunks of one server-sent event stream, synchronously and without any I/O. */
export class EventStream {
  /** True once `finish` was emitted. Later input is ignored. */
  isFinished = false

  private events: StreamEvent[] = []
  /** Lines outside SSE framing, which is how Google reports an error after HTTP 200. */
  private unframedText = ''
  private readonly decoder: StreamDecoder
  private readonly textDecoder = new TextDecoder()
  private readonly parser = createParser({
    maxBufferSize: MAX_STREAM_EVENT_LENGTH,
    onEvent: (message) => this.decodeData(message.data),
    onError: (error) => this.handleParseError(error),
  })

  constructor(createDecoder: CreateStreamDecoder) {
    this.decoder = createDecoder((event) => {
      this.events.push(event)
      if (event.type === 'finish') this.isFinished = true
    })
  }

  decodeChunk(chunk: Uint8Array | undefined): void {
    this.parser.feed(this.textDecoder.decode(chunk, { stream: true }))
  }

  /** Throws unless the stream held its provider's terminal event. */
  decodeBodyEnd(): void {
    // The last event may lack its terminating blank line.
    this.parser.feed(`${this.textDecoder.decode()}\n\n`)
    this.decodeData(this.unframedText)
    this.finishDecoding()
  }

  /** Returns the events decoded since the previous call, including those before a throw. */
  takeEvents(): StreamEvent[] {
    const { events } = this
    this.events = []
    return events
  }

  private decodeData(data: string): void {
    if (this.isFinished) return
    if (data.length > MAX_STREAM_EVENT_LENGTH) throw createEventTooLongError()
    if (data === END_SENTINEL) return this.finishDecoding()

    const payload = parseJson(data)
    if (isJsonObject(payload)) {
      if (payload.error || payload.type === 'error') throw classifyError(payload)
      this.decoder.decodePayload(payload)
    } else if (data.trimStart().startsWith('{')) {
      // Skipping a corrupt object would silently drop text. Other data is a keep-alive.
      throw createMalformedResponseError()
    }
  }

  private finishDecoding(): void {
    if (!this.isFinished) this.decoder.decodeEnd?.()
    if (!this.isFinished) {
      throw new RequestError('provider_error', 'The response ended before the answer was complete.')
    }
  }

  private handleParseError(error: ParseError): void {
    if (error.type === 'unknown-field') this.unframedText += error.line ?? ''
    const isTooLong =
      error.type === 'max-buffer-size-exceeded' ||
      this.unframedText.length > MAX_STREAM_EVENT_LENGTH
    if (isTooLong) throw createEventTooLongError()
  }
}
