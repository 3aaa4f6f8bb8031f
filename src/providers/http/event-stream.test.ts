import { MAX_STREAM_EVENT_LENGTH } from '@/domain/limits'
import { PROVIDER_IDS } from '@/domain/provider'

import {
  createChatRequest,
  createStubbedProvider,
  decodeResponse,
} from '../../../test/support/provider-harness'
import { encodeEvent, encodeStream } from '../../../test/support/wire-formats'

const REPLY = { deltas: ['naïve ', '木星 🪐'], inputTokens: 3, outputTokens: 5 }
const EXPECTED_REPLY = { text: 'naïve 木星 🪐', finishReason: 'stop', error: null }
const TEXT_EVENT = encodeEvent({ type: 'response.output_text.delta', delta: 'Io' })

describe.each(PROVIDER_IDS)('%s', (providerId) => {
  const body = encodeStream(providerId, REPLY).join('').replaceAll('\r\n', '\n')

  test.each([
    ['LF', body],
    ['CRLF', body.replaceAll('\n', '\r\n')],
    ['no space after data:', body.replaceAll('data: ', 'data:')],
  ])('decodes a body with %s, split at every byte offset', async (_variant, variantBody) => {
    const bytes = Buffer.from(variantBody)
    for (let offset = 0; offset <= bytes.length; offset++) {
      const chunks = [bytes.subarray(0, offset), bytes.subarray(offset)]
      expect(await decodeResponse(providerId, { chunks })).toMatchObject(EXPECTED_REPLY)
    }
  })

  test('decodes multi-byte characters that arrive one byte a chunk', async () => {
    const chunks = [...Buffer.from(body)].map((byte) => Uint8Array.of(byte))

    expect(await decodeResponse(providerId, { chunks })).toMatchObject(EXPECTED_REPLY)
  })

  test('accepts a last event without its blank line', async () => {
    const chunks = [body.trimEnd()]

    expect(await decodeResponse(providerId, { chunks })).toMatchObject(EXPECTED_REPLY)
  })

  test('ignores unknown events, comments and non-JSON keep-alives', async () => {
    const chunks = [encodeEvent({ type: 'future', error: null }), ': ok\n\ndata: ping\n\n', body]

    expect(await decodeResponse(providerId, { chunks })).toMatchObject(EXPECTED_REPLY)
  })
})

test('yields one batch a chunk, empty for a keep-alive', async () => {
  const chunks = [': ok\n\n', TEXT_EVENT + TEXT_EVENT, encodeEvent({ type: 'response.completed' })]
  const { provider } = createStubbedProvider('openai', { chunks })

  const batchSizes = []
  for await (const batch of provider.stream(createChatRequest('openai'))) {
    batchSizes.push(batch.length)
  }

  expect(batchSizes).toEqual([0, 2, 1])
})

test('yields the events that precede an error in the same chunk', async () => {
  const chunks = [TEXT_EVENT + encodeEvent({ type: 'error', code: 'server_is_overloaded' })]

  expect(await decodeResponse('openai', { chunks })).toMatchObject({
    text: 'Io',
    error: { kind: 'overloaded' },
  })
})

test('fails on a corrupt event instead of dropping its text', async () => {
  const chunks = ['data: {"type":"resp\n\n', ...encodeStream('openai', REPLY)]

  expect((await decodeResponse('openai', { chunks })).error).toMatchObject({
    kind: 'provider_error',
  })
})

test('ignores input after the terminal event', async () => {
  const chunks = [encodeStream('openai', REPLY).join('') + TEXT_EVENT]

  expect(await decodeResponse('openai', { chunks })).toMatchObject(EXPECTED_REPLY)
})

test.each([
  ['an unterminated event', 'data: ', ''],
  ['a complete event', 'data: ', '\n\n'],
  ['unframed text', '', '\n'],
])('names the limit when %s exceeds it', async (_description, prefix, suffix) => {
  const chunks = [prefix + 'x'.repeat(MAX_STREAM_EVENT_LENGTH + 1) + suffix]

  expect((await decodeResponse('google', { chunks })).error).toMatchObject({
    kind: 'provider_error',
    message: expect.stringContaining('32 MB'),
  })
})
