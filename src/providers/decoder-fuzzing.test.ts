import fc from 'fast-check'

import { PROVIDER_IDS, type ProviderId } from '@/domain/provider'
import { RequestError } from '@/domain/request-error'

import { createJsonResponse, decodeResponse } from '../../test/support/provider-harness'
import { encodeStream } from '../../test/support/wire-formats'

const FUZZ_OPTIONS = { seed: 20270110, numRuns: 300 }
const REPLY = { deltas: ['<think>a</think>', 'Io 🪐'], inputTokens: 3, outputTokens: 5 }

/** The stub transport never fails, so `network` would be a decoder crash in disguise. */
async function expectFinishOrClassifiedError(...response: Parameters<typeof decodeResponse>) {
  const { error, events } = await decodeResponse(...response)
  if (error === null) {
    expect(events.at(-1)?.type).toBe('finish')
  } else {
    expect(error).toBeInstanceOf(RequestError)
    expect(error).not.toMatchObject({ kind: 'network' })
  }
}

/** Replaces the JSON value at `valueIndex`, counted across all events, with `replacement`. */
function replaceJsonValue(providerId: ProviderId, valueIndex: number, replacement: unknown) {
  let visitedCount = 0
  return encodeStream(providerId, REPLY).map((event) =>
    event.replace(/\{.*\}/, (json) =>
      JSON.stringify(
        JSON.parse(json, (_key, value) => (visitedCount++ === valueIndex ? replacement : value)),
      ),
    ),
  )
}

describe.each(PROVIDER_IDS)('%s', (providerId) => {
  const bytes = Buffer.from(encodeStream(providerId, REPLY).join(''))

  test('reproduces arbitrary deltas', () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.string({ unit: 'grapheme' })), async (deltas) => {
        const chunks = encodeStream(providerId, { ...REPLY, deltas })

        expect((await decodeResponse(providerId, { chunks })).text).toBe(deltas.join(''))
      }),
      FUZZ_OPTIONS,
    ))

  test('survives a byte range replaced with arbitrary bytes', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(bytes.length),
        fc.nat(200),
        fc.uint8Array(),
        (offset, length, noise) =>
          expectFinishOrClassifiedError(providerId, {
            chunks: [bytes.subarray(0, offset), noise, bytes.subarray(offset + length)],
          }),
      ),
      FUZZ_OPTIONS,
    ))

  test('survives a field replaced with arbitrary JSON', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(120), fc.jsonValue(), (valueIndex, replacement) =>
        expectFinishOrClassifiedError(providerId, {
          chunks: replaceJsonValue(providerId, valueIndex, replacement),
        }),
      ),
      FUZZ_OPTIONS,
    ))
})

test('classifies an arbitrary error body', () => {
  const fieldName = fc.constantFrom('message', 'type', 'code', 'status', 'status_code', 'details')
  const errorBody = fc.record({
    error: fc.oneof(fc.jsonValue(), fc.dictionary(fieldName, fc.jsonValue())),
  })
  return fc.assert(
    fc.asyncProperty(errorBody, fc.integer({ min: 300, max: 599 }), (body, status) =>
      expectFinishOrClassifiedError('openai', createJsonResponse(body, status)),
    ),
    FUZZ_OPTIONS,
  )
})
