import {
  HISTORY,
  IMAGE_DATA_URL,
  IMAGE_PART,
  JSON_SCHEMA,
  PDF_PART,
  STRICT_SCHEMA,
} from '../../../test/support/provider-fixtures'
import {
  captureRequestBody,
  decodePayloads,
  listStubbedModels,
} from '../../../test/support/provider-harness'
import { MODEL_LIST_BODIES } from '../../../test/support/provider-model-lists'

function decodeContent(deltas: string[]) {
  return decodePayloads('groq', [
    ...deltas.map((content) => ({ choices: [{ delta: { content } }] })),
    { choices: [{ finish_reason: 'stop' }] },
  ])
}

describe('request', () => {
  test('sends text as strings, with no output limit', async () => {
    const body = await captureRequestBody('groq', {
      model: { maxOutputTokens: 65_536 },
      instructions: 'Be brief',
      messages: HISTORY,
    })

    expect(body).toEqual({
      model: 'test-model',
      messages: [
        { role: 'system', content: 'Be brief' },
        { role: 'user', content: 'Name a moon' },
        { role: 'assistant', content: 'Io' },
        { role: 'user', content: 'Another' },
      ],
      stream: true,
    })
  })

  test('joins a text file and its prompt into one string', async () => {
    const parts = ['notes.md: Io', 'Summarise'].map((text) => ({ type: 'text' as const, text }))

    expect(await captureRequestBody('groq', { parts })).toHaveProperty(
      'messages.0.content',
      'notes.md: Io\n\nSummarise',
    )
  })

  test('sends an image as a data URL', async () => {
    expect(await captureRequestBody('groq', { parts: [IMAGE_PART] })).toHaveProperty(
      'messages.0.content',
      [{ type: 'image_url', image_url: { url: IMAGE_DATA_URL } }],
    )
  })

  test('refuses to send a PDF', async () => {
    await expect(captureRequestBody('groq', { parts: [PDF_PART] })).rejects.toMatchObject({
      kind: 'document_unsupported',
    })
  })

  test.each([
    [
      'schema',
      { type: 'json_schema', json_schema: { name: 'moon', strict: true, schema: STRICT_SCHEMA } },
    ],
    ['object', { type: 'json_object' }],
  ] as const)('requests JSON in %s mode', async (jsonMode, expectedFormat) => {
    const body = await captureRequestBody('groq', { model: { jsonMode }, jsonSchema: JSON_SCHEMA })

    expect(body).toHaveProperty('response_format', expectedFormat)
  })
})

describe('reply', () => {
  test('reads the reasoning field', async () => {
    const reply = await decodePayloads('groq', [{ choices: [{ delta: { reasoning: 'Hmm' } }] }])

    expect(reply).toMatchObject({ reasoning: 'Hmm', text: '' })
  })

  describe.each([
    ['\n<think>a < b</think>\n\nIo', 'a < b', 'Io'],
    ['<think>cut off </thi', 'cut off </thi', ''],
    ['Use <think>tags</think>', '', 'Use <think>tags</think>'],
    ['<thin', '', '<thin'],
  ])('the content %j', (content, reasoning, text) => {
    test('is split when it arrives whole', async () => {
      expect(await decodeContent([content])).toMatchObject({ reasoning, text })
    })

    test('is split when it arrives a character at a time', async () => {
      expect(await decodeContent([...content])).toMatchObject({ reasoning, text })
    })
  })

  test('reads usage that follows the finish reason', async () => {
    const reply = await decodePayloads('groq', [
      { choices: [{ finish_reason: 'length' }] },
      { choices: [], x_groq: { usage: { prompt_tokens: 4, completion_tokens: 9 } } },
    ])

    expect(reply).toMatchObject({
      finishReason: 'length',
      usage: { inputTokens: 4, outputTokens: 9 },
    })
  })

  test('fails on x_groq.error', async () => {
    const { error } = await decodePayloads('groq', [{ x_groq: { error: 'over_capacity' } }])

    expect(error).toMatchObject({ kind: 'overloaded' })
  })
})

describe('model list', () => {
  test('reads the price and capabilities', async () => {
    expect(await listStubbedModels('groq', MODEL_LIST_BODIES.groq)).toMatchObject([
      {
        supportsImagesIn: false,
        jsonMode: 'schema',
        listedPrice: { inputPerMTok: 0.33, outputPerMTok: 0.71 },
      },
    ])
  })

  test('omits inactive, speech and classifier models', async () => {
    const data = [
      { id: 'inactive', active: false },
      { id: 'voice', output_modalities: ['speech'] },
      { id: 'meta-llama/llama-prompt-guard-2-86m', output_modalities: ['text'] },
      { id: 'chat', pricing: { prompt: 'free' } },
    ]

    expect(await listStubbedModels('groq', { data })).toMatchObject([{ modelId: 'chat' }])
  })
})
