import type { ProviderId } from '@/domain/provider'

export interface ScriptedReply {
  deltas: string[]
  inputTokens: number
  outputTokens: number
}

/** Frames `payload` as one server-sent event, named after its `type` if it has one. */
export function encodeEvent(payload: Record<string, unknown>, lineEnding = '\n'): string {
  const nameLine = payload.type ? `event: ${payload.type}${lineEnding}` : ''
  return `${nameLine}data: ${JSON.stringify(payload)}${lineEnding}${lineEnding}`
}

function encodeResponsesStream({ deltas, inputTokens, outputTokens }: ScriptedReply): string[] {
  const response = { id: 'resp_1', object: 'response', created_at: 1_800_000_000, model: 'model' }
  const item = { id: 'msg_1', type: 'message', role: 'assistant' }
  const position = { item_id: item.id, output_index: 0, content_index: 0 }
  const part = { type: 'output_text', text: deltas.join(''), annotations: [] }
  const completedItem = { ...item, status: 'completed', content: [part] }
  const usage = {
    input_tokens: inputTokens,
    input_tokens_details: { cached_tokens: 0 },
    output_tokens: outputTokens,
    output_tokens_details: { reasoning_tokens: 0 },
    total_tokens: inputTokens + outputTokens,
  }
  return [
    {
      type: 'response.created',
      response: { ...response, status: 'in_progress', output: [], error: null, usage: null },
    },
    {
      type: 'response.output_item.added',
      output_index: 0,
      item: { ...item, status: 'in_progress', content: [] },
    },
    { type: 'response.content_part.added', ...position, part: { ...part, text: '' } },
    ...deltas.map((delta) => ({
      type: 'response.output_text.delta',
      ...position,
      delta,
      logprobs: [],
    })),
    { type: 'response.output_text.done', ...position, text: part.text },
    { type: 'response.content_part.done', ...position, part },
    { type: 'response.output_item.done', output_index: 0, item: completedItem },
    {
      type: 'response.completed',
      response: { ...response, status: 'completed', output: [completedItem], error: null, usage },
    },
  ].map((payload, index) => encodeEvent({ ...payload, sequence_number: index }))
}

function encodeAnthropicStream({ deltas, inputTokens, outputTokens }: ScriptedReply): string[] {
  const message = { id: 'msg_1', type: 'message', role: 'assistant', model: 'model', content: [] }
  return [
    {
      type: 'message_start',
      message: { ...message, usage: { input_tokens: inputTokens, output_tokens: 1 } },
    },
    { type: 'content_block_start', index: 0, content_block: { type: 'text', text: '' } },
    { type: 'ping' },
    ...deltas.map((text) => ({
      type: 'content_block_delta',
      index: 0,
      delta: { type: 'text_delta', text },
    })),
    { type: 'content_block_stop', index: 0 },
    {
      type: 'message_delta',
      delta: { stop_reason: 'end_turn', stop_sequence: null },
      usage: { input_tokens: inputTokens, output_tokens: outputTokens },
    },
    { type: 'message_stop' },
  ].map((payload) => encodeEvent(payload))
}

function encodeGoogleStream({ deltas, inputTokens, outputTokens }: ScriptedReply): string[] {
  const texts = [...deltas, '']
  return texts.map((text, index) => {
    const candidatesTokenCount = Math.ceil((outputTokens * (index + 1)) / texts.length)
    const finishReason = index === deltas.length ? 'STOP' : undefined
    const payload = {
      candidates: [{ content: { parts: [{ text }], role: 'model' }, finishReason, index: 0 }],
      usageMetadata: {
        promptTokenCount: inputTokens,
        candidatesTokenCount,
        totalTokenCount: inputTokens + candidatesTokenCount,
        promptTokensDetails: [{ modality: 'TEXT', tokenCount: inputTokens }],
      },
      modelVersion: 'model',
      responseId: 'response-1',
    }
    return encodeEvent(payload, '\r\n')
  })
}

function encodeGroqStream({ deltas, inputTokens, outputTokens }: ScriptedReply): string[] {
  function createChunk(delta: object, finishReason: string | null = null): Record<string, unknown> {
    return {
      id: 'chatcmpl-1',
      object: 'chat.completion.chunk',
      created: 1_800_000_000,
      model: 'model',
      system_fingerprint: 'fp_1',
      choices: [{ index: 0, delta, logprobs: null, finish_reason: finishReason }],
    }
  }
  const usage = {
    prompt_tokens: inputTokens,
    completion_tokens: outputTokens,
    total_tokens: inputTokens + outputTokens,
  }
  const payloads = [
    createChunk({ role: 'assistant', content: '' }),
    ...deltas.map((content) => createChunk({ content })),
    { ...createChunk({}, 'stop'), usage, x_groq: { id: 'req_1', usage } },
  ]
  return [...payloads.map((payload) => encodeEvent(payload)), 'data: [DONE]\n\n']
}

const STREAM_ENCODERS: Record<ProviderId, (reply: ScriptedReply) => string[]> = {
  openai: encodeResponsesStream,
  anthropic: encodeAnthropicStream,
  google: encodeGoogleStream,
  xai: encodeResponsesStream,
  groq: encodeGroqStream,
}

/** Returns `reply` in the provider's wire format, one framed server-sent event an element. */
export function encodeStream(providerId: ProviderId, reply: ScriptedReply): string[] {
  return STREAM_ENCODERS[providerId](reply)
}
