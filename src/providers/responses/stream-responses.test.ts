import {
  HISTORY,
  IMAGE_DATA_URL,
  IMAGE_PART,
  JSON_SCHEMA,
  PDF_PART,
  STRICT_SCHEMA,
} from '../../../test/support/provider-fixtures'
import { captureRequestBody, decodePayloads } from '../../../test/support/provider-harness'

describe.each(['openai', 'xai'] as const)('%s request', (providerId) => {
  test('holds the instructions and history, and disables storage', async () => {
    const body = await captureRequestBody(providerId, {
      instructions: 'Be brief',
      messages: HISTORY,
    })

    expect(body).toEqual({
      model: 'test-model',
      input: [
        { role: 'system', content: 'Be brief' },
        { role: 'user', content: [{ type: 'input_text', text: 'Name a moon' }] },
        { role: 'assistant', content: 'Io' },
        { role: 'user', content: [{ type: 'input_text', text: 'Another' }] },
      ],
      stream: true,
      store: false,
    })
  })

  test('sends an image as a data URL', async () => {
    expect(await captureRequestBody(providerId, { parts: [IMAGE_PART] })).toHaveProperty(
      'input.0.content',
      [{ type: 'input_image', image_url: IMAGE_DATA_URL }],
    )
  })

  test('replaces an image in an assistant turn with a placeholder', async () => {
    const messages = HISTORY.map((message) => ({ ...message, parts: [IMAGE_PART] }))

    expect(await captureRequestBody(providerId, { messages })).toHaveProperty(
      'input.1.content',
      '[Generated image]',
    )
  })

  test('requests a strict JSON schema', async () => {
    const body = await captureRequestBody(providerId, {
      model: { jsonMode: 'schema' },
      jsonSchema: JSON_SCHEMA,
    })

    expect(body).toHaveProperty('text.format', {
      type: 'json_schema',
      name: 'moon',
      strict: true,
      schema: STRICT_SCHEMA,
    })
  })
})

test('sends a PDF to OpenAI as an input file', async () => {
  const body = await captureRequestBody('openai', {
    model: { supportsPdfIn: true },
    parts: [PDF_PART],
  })

  expect(body).toHaveProperty('input.0.content', [
    {
      type: 'input_file',
      filename: 'moons.pdf',
      file_data: 'data:application/pdf;base64,JVBERi0x',
    },
  ])
})

test('refuses to send a PDF to xAI', async () => {
  await expect(captureRequestBody('xai', { parts: [PDF_PART] })).rejects.toMatchObject({
    kind: 'document_unsupported',
  })
})

describe('reply', () => {
  const completedEvent = { type: 'response.completed', response: { usage: null } }

  test('separates reasoning summary parts with a blank line', async () => {
    const partEvents = ['First', 'Second'].flatMap((delta) => [
      { type: 'response.reasoning_summary_part.added' },
      { type: 'response.reasoning_summary_text.delta', delta },
    ])

    expect(await decodePayloads('xai', [...partEvents, completedEvent])).toMatchObject({
      reasoning: 'First\n\nSecond',
      text: '',
    })
  })

  test('reports cached and reasoning tokens', async () => {
    const usage = {
      input_tokens: 100,
      input_tokens_details: { cached_tokens: 60, cache_write_tokens: 10 },
      output_tokens: 50,
      output_tokens_details: { reasoning_tokens: 40 },
    }

    const reply = await decodePayloads('xai', [{ type: 'response.done', response: { usage } }])

    expect(reply.usage).toEqual({
      inputTokens: 100,
      cachedInputTokens: 60,
      cacheWriteTokens: 10,
      outputTokens: 50,
      reasoningTokens: 40,
    })
  })

  test('reads a refusal as text', async () => {
    const refusalEvent = { type: 'response.refusal.delta', delta: 'I cannot.' }

    expect(await decodePayloads('openai', [refusalEvent, completedEvent])).toMatchObject({
      text: 'I cannot.',
      finishReason: 'refusal',
    })
  })

  test.each([
    ['max_output_tokens', 'length'],
    ['content_filter', 'refusal'],
  ])('maps the incomplete reason %s to %s', async (reason, finishReason) => {
    const event = { type: 'response.incomplete', response: { incomplete_details: { reason } } }

    expect(await decodePayloads('openai', [event])).toMatchObject({ finishReason })
  })

  test('reports the usage of a failed response before its error', async () => {
    const response = { error: { code: 'server_error' }, usage: { input_tokens: 9 } }

    expect(await decodePayloads('openai', [{ type: 'response.failed', response }])).toMatchObject({
      usage: { inputTokens: 9 },
      error: { kind: 'provider_error' },
    })
  })

  test('takes the final image and ignores partial ones', async () => {
    const { images } = await decodePayloads('openai', [
      { type: 'response.image_generation_call.partial_image', partial_image_b64: 'iVBOR' },
      {
        type: 'response.output_item.done',
        item: { type: 'image_generation_call', result: IMAGE_PART.base64 },
      },
      completedEvent,
    ])

    expect(images).toEqual([IMAGE_PART])
  })
})
