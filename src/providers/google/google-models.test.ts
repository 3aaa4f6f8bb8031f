import {
  createJsonResponse,
  createStubbedProvider,
  listStubbedModels,
} from '../../../test/support/provider-harness'

function createEntry(modelId: string, fields: object = {}) {
  return { name: `models/${modelId}`, supportedGenerationMethods: ['generateContent'], ...fields }
}

async function listModelIds(models: object[]) {
  return (await listStubbedModels('google', { models })).map((model) => model.modelId)
}

test('omits models that cannot chat or make images', async () => {
  const entries = ['gemini-3.8-flash', 'gemini-3.8-flash-tts', 'lyria-4'].map((id) =>
    createEntry(id),
  )

  expect(await listModelIds([...entries, { name: 'models/gemini-decision-1' }])).toEqual([
    'gemini-3.8-flash',
  ])
})

test('sorts by Gemini version', async () => {
  const entries = ['gemma-4-31b-it', 'gemini-2.5-pro', 'gemini-4-neon'].map((id) => createEntry(id))

  expect(await listModelIds(entries)).toEqual(['gemini-4-neon', 'gemini-2.5-pro', 'gemma-4-31b-it'])
})

test.each(['gemini-3-pro-image', 'nano-banana-pro'])(
  'marks %s as a streaming image model',
  async (id) => {
    expect(await listStubbedModels('google', { models: [createEntry(id)] })).toMatchObject([
      { supportsImagesOut: true, isImageOnly: false },
    ])
  },
)

test('names a preview by its id if the stable model has the same name', async () => {
  const models = ['gemini-3-pro-image-preview', 'gemini-3-pro-image'].map((id) =>
    createEntry(id, { displayName: 'Nano Banana Pro' }),
  )

  expect(await listStubbedModels('google', { models })).toMatchObject([
    { displayName: 'Nano Banana Pro' },
    { displayName: 'Gemini 3 Pro Image Preview' },
  ])
})

test('requests the next page with the encoded token', async () => {
  const { provider, requests } = createStubbedProvider(
    'google',
    createJsonResponse({ models: [createEntry('gemini-a')], nextPageToken: 'a+b=' }),
    createJsonResponse({ models: [createEntry('gemini-b')] }),
  )

  expect(await provider.listModels(new AbortController().signal)).toHaveLength(2)
  expect(requests[1]?.url).toMatch(/\?pageSize=1000&pageToken=a%2Bb%3D$/)
})

test('fails if the pages never end', async () => {
  const pages = Array.from({ length: 100 }, () => ({ nextPageToken: 'again' }))

  await expect(listStubbedModels('google', ...pages)).rejects.toMatchObject({
    kind: 'provider_error',
  })
})
