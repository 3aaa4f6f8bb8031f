import { formatModelName } from './model-name'

test.each([
  ['gpt-6.2-sol', 'GPT-6.2 Sol'],
  ['gpt-4o-mini', 'GPT-4o Mini'],
  ['gpt-5.5-2026-04-23', 'GPT-5.5 (2026-04-23)'],
  ['gpt-image-2', 'GPT Image 2'],
  ['o4-mini', 'o4 Mini'],
  ['grok-4.7', 'Grok 4.7'],
  ['openai/gpt-oss-120b', 'GPT OSS 120B'],
  ['qwen/qwen3.8-27b', 'Qwen3.8 27B'],
])('formats %s as %s', (modelId, expectedName) => {
  expect(formatModelName(modelId)).toBe(expectedName)
})
