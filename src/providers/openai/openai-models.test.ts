import { listStubbedModels } from '../../../test/support/provider-harness'

async function listModelIds(data: unknown[]) {
  return (await listStubbedModels('openai', { data })).map((model) => model.modelId)
}

test('sorts newest first', async () => {
  const data = [
    { id: 'gpt-5.5', created: 1 },
    { id: 'chat-latest', created: 2 },
  ]

  expect(await listModelIds(data)).toEqual(['chat-latest', 'gpt-5.5'])
})

test('omits models that cannot chat or make images', async () => {
  const ids = ['tts-1', 'gpt-live-1', 'gpt-realtime', 'text-embedding-3-small', 'gpt-6-luna']

  expect(await listModelIds(ids.map((id) => ({ id })))).toEqual(['gpt-6-luna'])
})

test('omits a model only once its shutdown date has passed', async () => {
  const data = [
    { id: 'gpt-past', shutdown_date: '2020-01-01' },
    { id: 'gpt-future', shutdown_date: '2999-01-01' },
  ]

  expect(await listModelIds(data)).toEqual(['gpt-future'])
})

test('skips a malformed entry', async () => {
  expect(await listModelIds([null, { id: 7 }, { id: 'gpt-5.5', created: 'x' }])).toEqual([
    'gpt-5.5',
  ])
})

test.each([
  ['gpt-6.2-sol', { supportsImagesIn: true, supportsPdfIn: true, jsonMode: 'schema' }],
  ['gpt-3.5-turbo', { supportsImagesIn: false, supportsPdfIn: false, jsonMode: 'none' }],
  ['gpt-image-2', { isImageOnly: true, supportsImagesOut: true, supportsPdfIn: false }],
])('derives the capabilities of %s', async (id, expectedCapabilities) => {
  expect(await listStubbedModels('openai', { data: [{ id }] })).toMatchObject([
    expectedCapabilities,
  ])
})
