import type { ProviderId } from '@/domain/provider'

/** The one chat model in each of `MODEL_LIST_BODIES`. All five have a bundled price. */
export const SERVED_MODEL_IDS: Record<ProviderId, string> = {
  openai: 'gpt-6.2-sol',
  anthropic: 'claude-sonnet-5-6',
  google: 'gemini-3.8-flash',
  xai: 'grok-4.7',
  groq: 'openai/gpt-oss-120b',
}

const CREATED_AT_SECONDS = 1_790_000_000

export const MODEL_LIST_BODIES: Record<ProviderId, object> = {
  openai: { data: [{ id: SERVED_MODEL_IDS.openai, created: CREATED_AT_SECONDS }] },
  anthropic: {
    data: [
      {
        id: SERVED_MODEL_IDS.anthropic,
        display_name: 'Claude Sonnet 5.6',
        created_at: '2026-12-21T00:00:00Z',
        max_tokens: 128_000,
        capabilities: {
          image_input: { supported: true },
          pdf_input: { supported: true },
          structured_outputs: { supported: true },
          thinking: { types: { adaptive: { supported: true } } },
        },
      },
    ],
    has_more: false,
  },
  google: {
    models: [
      {
        name: `models/${SERVED_MODEL_IDS.google}`,
        displayName: 'Gemini 3.8 Flash',
        supportedGenerationMethods: ['generateContent'],
        outputTokenLimit: 65_536,
        thinking: true,
      },
    ],
  },
  xai: {
    models: [
      {
        id: SERVED_MODEL_IDS.xai,
        created: CREATED_AT_SECONDS,
        input_modalities: ['text', 'image'],
        prompt_text_token_price: 20_000,
        completion_text_token_price: 60_000,
      },
    ],
  },
  groq: {
    data: [
      {
        id: SERVED_MODEL_IDS.groq,
        created: CREATED_AT_SECONDS,
        active: true,
        input_modalities: ['text'],
        output_modalities: ['text'],
        supported_features: ['json_mode', 'structured_outputs'],
        pricing: { prompt: '0.00000033', completion: '0.00000071' },
      },
    ],
  },
}
