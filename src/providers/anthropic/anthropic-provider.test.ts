import {
  HISTORY,
  IMAGE_PART,
  JSON_SCHEMA,
  PDF_PART,
  STRICT_SCHEMA,
} from '../../../test/support/provider-fixtures'
import {
  captureRequestBody,
  createJsonResponse,
  createStubbedProvider,
  decodePayloads,
  listStubbedModels,
} from '../../../test/support/provider-harness'
import { MODEL_LIST_BODIES } from '../../../test/support/provider-model-lists'

describe('request', () => {
  test("holds the instructions, the history and the model's token maximum", async () => {
    const body = await captureRequestBody('anthropic', {
      model: { maxOutputTokens: 64_000 },
      instructions: 'Be brief',
      messages: HISTORY,
    })

    expect(body).toEqual({
      model: 'test-model',
      max_tokens: 64_000,
      system: 'Be brief',
      messages: [
        { role: 'user', content: [{ type: 'text', text: 'Name a moon' }] },
        { role: 'assistant', content: 'Io' },
        { role: 'user', content: [{ type: 'text', text: 'Another' }] },
      ],
      stream: true,
    })
  })

  test('sends files as base64 blocks, without blank text', async () => {
    const body = await captureRequestBody('anthropic', {
      parts: [IMAGE_PART, PDF_PART, { type: 'text', text: ' ' }],
    })

    expect(body).toHaveProperty('messages.0.content', [
      { type: 'image', source: { type: 'base64', media_type: 'image/jpeg', data: '/9j/AAAA' } },
      {
        type: 'document',
        title: 'moons.pdf',
        source: { type: 'base64', media_type: 'application/pdf', data: 'JVBERi0x' },
      },
    ])
  })

  test('requests summarized thinking from an adaptive model', async () => {
    const body = await captureRequestBody('anthropic', { model: { reasoningMode: 'adaptive' } })

    expect(body).toHaveProperty('thinking', { type: 'adaptive', display: 'summarized' })
  })

  test('requests a JSON schema without additional properties', async () => {
    const body = await captureRequestBody('anthropic', {
      model: { jsonMode: 'schema' },
      jsonSchema: JSON_SCHEMA,
    })

    expect(body).toHaveProperty('output_config.format', {
      type: 'json_schema',
      schema: STRICT_SCHEMA,
    })
  })

  test('states the schema in the system prompt of a model without schema mode', async () => {
    expect(await captureRequestBody('anthropic', { jsonSchema: JSON_SCHEMA })).toHaveProperty(
      'system',
      expect.stringContaining(JSON.stringify(JSON_SCHEMA.schema)),
    )
  })
})

describe('reply', () => {
  test('overwrites cumulative usage instead of summing it', async () => {
    const { usage } = await decodePayloads('anthropic', [
      { type: 'message_start', message: { usage: { input_tokens: 300, output_tokens: 1 } } },
      { type: 'message_delta', usage: { input_tokens: 300, output_tokens: 80 } },
    ])

    expect(usage).toEqual({ inputTokens: 300, outputTokens: 80 })
  })

  test('keeps cached tokens in the input when a later event omits them', async () => {
    const cacheUsage = { cache_read_input_tokens: 100, cache_creation_input_tokens: 20 }

    const { usage } = await decodePayloads('anthropic', [
      { type: 'message_start', message: { usage: { input_tokens: 2, ...cacheUsage } } },
      { type: 'message_delta', usage: { input_tokens: 2, cache_read_input_tokens: null } },
    ])

    expect(usage).toEqual({ inputTokens: 122, cachedInputTokens: 100, cacheWriteTokens: 20 })
  })

  test('separates thinking from text', async () => {
    const deltas = [
      { type: 'thinking_delta', thinking: 'Hmm' },
      { type: 'signature_delta', signature: 'abc' },
      { type: 'text_delta', text: 'Io' },
    ]
    const payloads = deltas.map((delta) => ({ type: 'content_block_delta', delta }))

    expect(await decodePayloads('anthropic', payloads)).toMatchObject({
      reasoning: 'Hmm',
      text: 'Io',
    })
  })

  test.each([
    ['refusal', 'refusal'],
    ['max_tokens', 'length'],
    ['model_context_window_exceeded', 'length'],
    ['future_reason', 'stop'],
  ])('maps the stop reason %s to %s', async (stopReason, finishReason) => {
    const reply = await decodePayloads('anthropic', [
      { type: 'message_delta', delta: { stop_reason: stopReason } },
      { type: 'message_stop' },
    ])

    expect(reply).toMatchObject({ finishReason })
  })
})

describe('model list', () => {
  test('reads the name and capabilities', async () => {
    expect(await listStubbedModels('anthropic', MODEL_LIST_BODIES.anthropic)).toMatchObject([
      {
        displayName: 'Claude Sonnet 5.6',
        supportsImagesIn: true,
        supportsPdfIn: true,
        jsonMode: 'schema',
        reasoningMode: 'adaptive',
        maxOutputTokens: 128_000,
      },
    ])
  })

  test('omits a retired model', async () => {
    const data = [
      { id: 'claude-old', lifecycle: 'retired' },
      { id: 'claude-new', capabilities: null },
    ]

    expect(await listStubbedModels('anthropic', { data })).toMatchObject([
      { modelId: 'claude-new' },
    ])
  })

  test('requests the next page after last_id', async () => {
    const { provider, requests } = createStubbedProvider(
      'anthropic',
      createJsonResponse({ data: [{ id: 'a' }], has_more: true, last_id: 'a' }),
      createJsonResponse({ data: [{ id: 'b' }], has_more: false, last_id: 'b' }),
    )

    expect(await provider.listModels(new AbortController().signal)).toHaveLength(2)
    expect(requests[1]?.url).toBe('https://api.anthropic.com/v1/models?limit=1000&after_id=a')
  })
})
