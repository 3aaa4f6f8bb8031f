import {
  HISTORY,
  IMAGE_PART,
  JSON_SCHEMA,
  PDF_PART,
  STRICT_SCHEMA,
} from '../../../test/support/provider-fixtures'
import {
  captureRequestBody,
  decodePayloads,
  decodeResponse,
} from '../../../test/support/provider-harness'
import { encodeEvent } from '../../../test/support/wire-formats'

const IMAGE_MODEL = { supportsImagesOut: true, reasoningMode: 'summary' } as const
const INLINE_DATA = { mimeType: 'image/jpeg', data: IMAGE_PART.base64 }

function createChunk(parts: object[], finishReason?: string) {
  return { candidates: [{ content: { parts }, finishReason }] }
}

describe('request', () => {
  test('holds the instructions and history, and disables storage', async () => {
    const body = await captureRequestBody('google', { instructions: 'Be brief', messages: HISTORY })

    expect(body).toEqual({
      systemInstruction: { parts: [{ text: 'Be brief' }] },
      contents: [
        { role: 'user', parts: [{ text: 'Name a moon' }] },
        { role: 'model', parts: [{ text: 'Io' }] },
        { role: 'user', parts: [{ text: 'Another' }] },
      ],
      generationConfig: {},
      store: false,
    })
  })

  test('sends files as inline data, without empty text', async () => {
    const body = await captureRequestBody('google', {
      parts: [IMAGE_PART, PDF_PART, { type: 'text', text: '' }],
    })

    expect(body).toHaveProperty('contents.0.parts', [
      { inlineData: INLINE_DATA },
      { inlineData: { mimeType: 'application/pdf', data: 'JVBERi0x' } },
    ])
  })

  test('requests a JSON schema', async () => {
    const body = await captureRequestBody('google', {
      model: { jsonMode: 'schema' },
      jsonSchema: JSON_SCHEMA,
    })

    expect(body).toHaveProperty('generationConfig', {
      responseMimeType: 'application/json',
      responseJsonSchema: STRICT_SCHEMA,
    })
  })

  test('requests images and thoughts from a thinking image model', async () => {
    expect(await captureRequestBody('google', { model: IMAGE_MODEL })).toHaveProperty(
      'generationConfig',
      { responseModalities: ['TEXT', 'IMAGE'], thinkingConfig: { includeThoughts: true } },
    )
  })

  test('replays thought signatures to an image model', async () => {
    const messages = HISTORY.map((message) => ({
      ...message,
      parts: [
        { type: 'text' as const, text: 'Io', signature: 'text-signature' },
        { ...IMAGE_PART, signature: 'image-signature' },
      ],
    }))

    expect(await captureRequestBody('google', { model: IMAGE_MODEL, messages })).toHaveProperty(
      'contents.1.parts',
      [
        { text: 'Io', thoughtSignature: 'text-signature' },
        { inlineData: INLINE_DATA, thoughtSignature: 'image-signature' },
      ],
    )
  })

  test('substitutes a signature in a turn that another model wrote', async () => {
    const body = await captureRequestBody('google', { model: IMAGE_MODEL, messages: HISTORY })

    expect(body).toHaveProperty(
      'contents.1.parts.0.thoughtSignature',
      'skip_thought_signature_validator',
    )
  })
})

describe('reply', () => {
  test('counts thinking tokens as output', async () => {
    const usageMetadata = { promptTokenCount: 8, candidatesTokenCount: 50, thoughtsTokenCount: 950 }

    const { usage } = await decodePayloads('google', [{ usageMetadata }])

    expect(usage).toEqual({ inputTokens: 8, outputTokens: 1000, reasoningTokens: 950 })
  })

  test('reports image tokens', async () => {
    const candidatesTokensDetails = [{ modality: 'IMAGE', tokenCount: 1290 }]

    const { usage } = await decodePayloads('google', [
      { usageMetadata: { candidatesTokensDetails } },
    ])

    expect(usage).toEqual({ imageOutputTokens: 1290 })
  })

  test('emits thoughts, text, images and signatures, but no draft image', async () => {
    const parts = [
      { text: 'Hmm', thought: true },
      { inlineData: INLINE_DATA, thought: true },
      { text: 'Io', thoughtSignature: 'text-signature' },
      { inlineData: INLINE_DATA, thoughtSignature: 'image-signature' },
    ]

    expect((await decodePayloads('google', [createChunk(parts, 'STOP')])).events).toEqual([
      { type: 'reasoning', text: 'Hmm' },
      { type: 'text', text: 'Io' },
      { type: 'signature', signature: 'text-signature' },
      { type: 'image', image: { ...IMAGE_PART, signature: 'image-signature' } },
      { type: 'finish', finishReason: 'stop' },
    ])
  })

  test('reassembles a 2 MB image from small chunks', async () => {
    const data = 'A'.repeat(2_000_000)
    const event = encodeEvent(createChunk([{ inlineData: { ...INLINE_DATA, data } }], 'STOP'))

    const { images } = await decodeResponse('google', { chunks: event.match(/[^]{1,1400}/g) ?? [] })

    expect(images[0]?.base64).toHaveLength(data.length)
  })

  test.each([
    ['MAX_TOKENS', 'length'],
    ['CONTINUATION', 'length'],
    ['RECITATION', 'refusal'],
    ['IMAGE_SAFETY', 'refusal'],
  ])('maps the finish reason %s to %s', async (reason, finishReason) => {
    expect(await decodePayloads('google', [createChunk([], reason)])).toMatchObject({
      finishReason,
    })
  })

  test('reads a blocked prompt as a refusal', async () => {
    const reply = await decodePayloads('google', [{ promptFeedback: { blockReason: 'SAFETY' } }])

    expect(reply).toMatchObject({ finishReason: 'refusal', error: null })
  })

  test('fails on unframed error JSON that follows a finish reason', async () => {
    const chunks = [
      encodeEvent(createChunk([{ text: 'Io' }], 'STOP')),
      JSON.stringify({ error: { code: 503, message: 'Try later' } }, null, 2),
    ]

    expect(await decodeResponse('google', { chunks })).toMatchObject({
      text: 'Io',
      finishReason: null,
      error: { kind: 'overloaded', message: 'Try later' },
    })
  })
})
