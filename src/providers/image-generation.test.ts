import { IMAGE_DATA_URL, IMAGE_PART } from '../../test/support/provider-fixtures'
import {
  createChatRequest,
  createJsonResponse,
  createStubbedProvider,
} from '../../test/support/provider-harness'
import type { ContentPart } from './chat-provider'

const PROMPT_PART: ContentPart = { type: 'text', text: 'Draw Io' }
const IMAGE_DATA = [{ b64_json: IMAGE_PART.base64 }]

async function generateImage(
  providerId: 'openai' | 'xai',
  {
    parts = [PROMPT_PART],
    response = { data: IMAGE_DATA },
  }: { parts?: ContentPart[]; response?: object },
) {
  const { provider, requests } = createStubbedProvider(providerId, createJsonResponse(response))
  const events = await provider.generateImage?.(createChatRequest(providerId, { parts }))
  return { events, url: requests[0]?.url, body: requests[0]?.body }
}

const XAI_IMAGE = { type: 'image_url', url: IMAGE_DATA_URL }
const XAI_FORMAT = { response_format: 'b64_json' }

test.each([
  ['openai', 0, 'https://api.openai.com/v1/images/generations', {}],
  [
    'openai',
    1,
    'https://api.openai.com/v1/images/edits',
    { images: [{ image_url: IMAGE_DATA_URL }] },
  ],
  ['xai', 0, 'https://api.x.ai/v1/images/generations', XAI_FORMAT],
  ['xai', 1, 'https://api.x.ai/v1/images/edits', { ...XAI_FORMAT, image: XAI_IMAGE }],
  ['xai', 2, 'https://api.x.ai/v1/images/edits', { ...XAI_FORMAT, images: [XAI_IMAGE, XAI_IMAGE] }],
] as const)(
  '%s sends a prompt with %d images to %s',
  async (providerId, imageCount, expectedUrl, expectedFields) => {
    const parts = [PROMPT_PART, ...Array.from({ length: imageCount }, () => IMAGE_PART)]

    const { url, body } = await generateImage(providerId, { parts })

    expect(url).toBe(expectedUrl)
    expect(body).toEqual({ model: 'test-model', prompt: 'Draw Io', ...expectedFields })
  },
)

test("returns OpenAI's image with its token counts", async () => {
  const usage = { input_tokens: 30, input_tokens_details: { image_tokens: 20 }, output_tokens: 200 }

  const { events } = await generateImage('openai', { response: { data: IMAGE_DATA, usage } })

  expect(events).toEqual([
    { type: 'image', image: IMAGE_PART },
    {
      type: 'usage',
      usage: { inputTokens: 30, imageInputTokens: 20, outputTokens: 200, imageOutputTokens: 200 },
    },
    { type: 'finish', finishReason: 'stop' },
  ])
})

test("converts xAI's billed ticks to nano-USD", async () => {
  const usage = { cost_in_usd_ticks: 200_000_000 }

  const { events } = await generateImage('xai', { response: { data: IMAGE_DATA, usage } })

  expect(events).toContainEqual({ type: 'usage', usage: { billedNanoUsd: 20_000_000 } })
})

test('reads a moderated image as a refusal', async () => {
  const { events } = await generateImage('xai', {
    response: { data: [{ respect_moderation: false }] },
  })

  expect(events).toEqual([{ type: 'finish', finishReason: 'refusal' }])
})

test('fails if the response has no image', async () => {
  await expect(generateImage('openai', { response: { data: [] } })).rejects.toMatchObject({
    kind: 'provider_error',
  })
})
