import type { ModelInfo } from '@/domain/model'
import type { ProviderId } from '@/domain/provider'
import { createModelInfo } from '@/providers/models/model-list'

type FakeModel = Pick<ModelInfo, 'modelId' | 'displayName'> & Partial<ModelInfo>

const IMAGE_ONLY = {
  supportsImagesOut: true,
  supportsPdfIn: false,
  isImageOnly: true,
  jsonMode: 'none',
} as const

const FAKE_MODELS: Record<ProviderId, FakeModel[]> = {
  openai: [
    { modelId: 'gpt-6.3-astra', displayName: 'GPT-6.3 Astra' },
    { modelId: 'gpt-6.2-sol', displayName: 'GPT-6.2 Sol' },
    { modelId: 'gpt-6-luna', displayName: 'GPT-6 Luna' },
    { modelId: 'gpt-image-2', displayName: 'GPT Image 2', ...IMAGE_ONLY },
  ],
  anthropic: [
    { modelId: 'claude-opus-5-6', displayName: 'Claude Opus 5.6', reasoningMode: 'adaptive' },
    { modelId: 'claude-sonnet-5-6', displayName: 'Claude Sonnet 5.6', reasoningMode: 'adaptive' },
    { modelId: 'claude-haiku-5-5', displayName: 'Claude Haiku 5.5' },
  ],
  google: [
    { modelId: 'gemini-3.8-flash', displayName: 'Gemini 3.8 Flash' },
    { modelId: 'gemini-3.5-flash-lite', displayName: 'Gemini 3.5 Flash-Lite' },
    { modelId: 'gemini-3.1-pro-preview', displayName: 'Gemini 3.1 Pro Preview' },
    {
      modelId: 'gemini-3-pro-image',
      displayName: 'Gemini 3 Pro Image',
      supportsImagesOut: true,
      jsonMode: 'none',
    },
  ],
  xai: [
    { modelId: 'grok-4.7', displayName: 'Grok 4.7', supportsPdfIn: false },
    { modelId: 'grok-4.3', displayName: 'Grok 4.3', supportsPdfIn: false },
    { modelId: 'grok-imagine-image', displayName: 'Grok Imagine Image', ...IMAGE_ONLY },
  ],
  groq: [
    { modelId: 'qwen/qwen3.8-27b', displayName: 'Qwen3.8 27B', supportsPdfIn: false },
    {
      modelId: 'openai/gpt-oss-120b',
      displayName: 'GPT OSS 120B',
      supportsImagesIn: false,
      supportsPdfIn: false,
    },
    // The bundled data has no price for this id.
    {
      modelId: 'compound-next',
      displayName: 'Compound Next',
      supportsImagesIn: false,
      supportsPdfIn: false,
    },
  ],
}

export function listFakeModels(providerId: ProviderId): ModelInfo[] {
  return FAKE_MODELS[providerId].map((model) =>
    createModelInfo({
      providerId,
      supportsImagesIn: true,
      supportsPdfIn: true,
      jsonMode: 'schema',
      ...model,
    }),
  )
}
