import type { ProviderId } from '@/domain/provider'

import { selectDefaultModel } from './default-model'
import { createModelInfo } from './models/model-list'

test.each<[ProviderId, string, string[]]>([
  [
    'openai',
    'gpt-6.2-sol',
    ['gpt-6.3-astra', 'gpt-6.2-sol-healthcare', 'gpt-6.2-sol', 'gpt-6-sol'],
  ],
  ['openai', 'gpt-7', ['gpt-7-pro', 'gpt-7-nano', 'gpt-7']],
  ['anthropic', 'claude-sonnet-5-6', ['claude-opus-5-6', 'claude-sonnet-5-6', 'claude-sonnet-5']],
  ['google', 'gemini-3.8-flash', ['gemini-4-argon', 'gemini-3.8-flash-lite', 'gemini-3.8-flash']],
  ['xai', 'grok-4.7', ['grok-5-beta', 'grok-4.7', 'grok-3-mini']],
  [
    'groq',
    'openai/gpt-oss-120b',
    ['qwen/qwen3.8-27b', 'openai/gpt-oss-20b', 'openai/gpt-oss-120b'],
  ],
])('selects for %s the model %s', (providerId, expectedModelId, modelIds) => {
  const models = modelIds.map((modelId) => createModelInfo({ providerId, modelId }))

  expect(selectDefaultModel(models)?.modelId).toBe(expectedModelId)
})

test('selects the median listed price among unknown models', () => {
  const models = [20, 1, 5].map((price) =>
    createModelInfo({
      providerId: 'groq',
      modelId: `model-${price}`,
      listedPrice: { inputPerMTok: price, outputPerMTok: price },
    }),
  )

  expect(selectDefaultModel(models)?.modelId).toBe('model-5')
})

test('never selects an image model', () => {
  const model = createModelInfo({ providerId: 'xai', modelId: 'image', supportsImagesOut: true })

  expect(selectDefaultModel([model])).toBeUndefined()
})
