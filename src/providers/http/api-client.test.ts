import {
  API_KEY,
  collectReply,
  createChatRequest,
  createJsonResponse,
  createStubbedProvider,
  decodePayloads,
  decodeResponse,
} from '../../../test/support/provider-harness'
import { createChatProvider } from '../create-chat-provider'

test('sends no cookies and follows no redirect', async () => {
  const { provider, requests } = createStubbedProvider('openai')

  await collectReply(provider.stream(createChatRequest('openai')))

  expect(requests[0]?.options).toMatchObject({ credentials: 'omit', redirect: 'error' })
})

test('aborts the request after a decoding error', async () => {
  const { provider, requests } = createStubbedProvider('openai', { chunks: ['data: {"a\n\n'] })

  await collectReply(provider.stream(createChatRequest('openai')))

  expect(requests[0]?.options.signal.aborted).toBe(true)
})

test('reports a transport failure as a network error without its text', async () => {
  const provider = createChatProvider('groq', API_KEY, () =>
    Promise.reject(new TypeError(`Invalid header value: ${API_KEY}`)),
  )

  await expect(provider.listModels(new AbortController().signal)).rejects.toMatchObject({
    kind: 'network',
    message: '',
  })
})

test('classifies a non-JSON error body by its status', async () => {
  const { error } = await decodeResponse('openai', { status: 503, chunks: ['<html>Down</html>'] })

  expect(error).toMatchObject({
    kind: 'overloaded',
    message: 'The provider answered with HTTP status 503.',
  })
})

test('reads the Retry-After header', async () => {
  const response = { status: 429, headers: { 'Retry-After': '12' }, chunks: [] }

  expect((await decodeResponse('groq', response)).error).toMatchObject({ retryAfterSeconds: 12 })
})

test('reports a model list that is not JSON as a provider error', async () => {
  const { provider } = createStubbedProvider('openai', { chunks: ['<html>Sign in</html>'] })

  await expect(provider.listModels(new AbortController().signal)).rejects.toMatchObject({
    kind: 'provider_error',
  })
})

test.each([
  [`Bad key ${API_KEY}.`, 'Bad key [redacted].'],
  ['Bad key: sk-test-************wxyz. See the docs.', 'Bad key: [redacted]. See the docs.'],
  ['Bad key sk***yz', 'Bad key [redacted]'],
  ['Bad key sk-test...wxyz', 'Bad key [redacted]'],
  ['Bad key ending in ...wxyz', 'Bad key ending in [redacted]'],
  ['Use **bold** text...', 'Use **bold** text...'],
])('redacts the HTTP error %j to %j', async (message, expectedMessage) => {
  const { error } = await decodeResponse('openai', createJsonResponse({ error: { message } }, 401))

  expect(error).toMatchObject({ message: expectedMessage })
})

test('redacts an error inside a stream', async () => {
  const { error } = await decodePayloads('xai', [{ type: 'error', message: `Key ${API_KEY}` }])

  expect(error).toMatchObject({ message: 'Key [redacted]' })
})
