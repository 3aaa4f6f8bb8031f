import { listStubbedModels } from '../../../test/support/provider-harness'
import { MODEL_LIST_BODIES } from '../../../test/support/provider-model-lists'

test('converts listed prices to USD', async () => {
  const [model] = await listStubbedModels('xai', MODEL_LIST_BODIES.xai, { models: [] })

  expect(model?.listedPrice).toEqual({ inputPerMTok: 2, outputPerMTok: 6 })
})

test('adds the image models of the second list', async () => {
  const imageList = { models: [{ id: 'grok-imagine-image', input_modalities: ['text', 'image'] }] }

  expect(await listStubbedModels('xai', MODEL_LIST_BODIES.xai, imageList)).toMatchObject([
    { modelId: 'grok-4.7', isImageOnly: false },
    { modelId: 'grok-imagine-image', isImageOnly: true, supportsImagesIn: true },
  ])
})

test('keeps the chat models if the image list fails', async () => {
  expect(await listStubbedModels('xai', MODEL_LIST_BODIES.xai, 'not a list')).toHaveLength(1)
})
