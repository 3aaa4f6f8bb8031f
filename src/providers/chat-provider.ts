import type { FinishReason } from '@/domain/message'
import type { ModelInfo } from '@/domain/model'
import type { ReportedUsage } from '@/domain/token-usage'

export interface TextPart {
  type: 'text'
  text: string
  /** Google's `thoughtSignature`, which a follow-up to an image model must replay. */
  signature?: string
}

export interface ImagePart {
  type: 'image'
  mimeType: string
  base64: string
  /** Google's `thoughtSignature`, which a follow-up to an image model must replay. */
  signature?: string
}

export interface PdfPart {
  type: 'pdf'
  fileName: string
  base64: string
}

export type ContentPart = TextPart | ImagePart | PdfPart

export interface ChatMessage {
  role: 'user' | 'assistant'
  parts: ContentPart[]
}

export interface ChatRequest {
  model: ModelInfo
  /** The system prompt; empty for none. */
  instructions: string
  /** Roles alternate, no message is empty, and the last message is the user's. */
  messages: ChatMessage[]
  /** Requests a JSON reply, through the mechanism that `model.jsonMode` names. */
  jsonSchema?: { name: string; schema: Record<string, unknown> }
  signal: AbortSignal
}

export type StreamEvent =
  | { type: 'text'; text: string }
  | { type: 'reasoning'; text: string }
  | { type: 'image'; image: ImagePart }
  /** The signature of the answer's text, to replay as `TextPart.signature`. */
  | { type: 'signature'; signature: string }
  /** Cumulative: each field that is present overwrites its earlier value. */
  | { type: 'usage'; usage: ReportedUsage }
  | { type: 'finish'; finishReason: FinishReason }

/** Every method rejects with a `RequestError`, unless its signal was aborted. */
export interface ChatProvider {
  /** Resolves to the models that can chat or make images, newest first. */
  listModels(signal: AbortSignal): Promise<ModelInfo[]>
  /**
   * Yields one batch for each received network chunk. A batch is empty if the chunk held no
   * content, such as a keep-alive. Iteration completes only after a `finish` event. The call
   * itself throws `document_unsupported` for a PDF that the provider cannot take.
   */
  stream(request: ChatRequest): AsyncIterable<StreamEvent[]>
  /** Serves a model with `isImageOnly`: resolves to its `image`, `usage` and `finish` events. */
  generateImage?(request: ChatRequest): Promise<StreamEvent[]>
}
