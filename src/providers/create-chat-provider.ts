import type { ProviderId } from '@/domain/provider'

import { createAnthropicProvider } from './anthropic/anthropic-provider'
import type { ChatProvider } from './chat-provider'
import { createGoogleProvider } from './google/google-provider'
import { createGroqProvider } from './groq/groq-provider'
import type { Fetch } from './http/fetch'
import { createOpenAiProvider } from './openai/openai-provider'
import { createXaiProvider } from './xai/xai-provider'

const ADAPTER_FACTORIES: Record<ProviderId, (apiKey: string, fetch: Fetch) => ChatProvider> = {
  openai: createOpenAiProvider,
  anthropic: createAnthropicProvider,
  google: createGoogleProvider,
  xai: createXaiProvider,
  groq: createGroqProvider,
}

/** `fetch` must stream response bodies: expo/fetch on a phone, not React Native's own. */
export function createChatProvider(
  providerId: ProviderId,
  apiKey: string,
  fetch: Fetch,
): ChatProvider {
  return ADAPTER_FACTORIES[providerId](apiKey, fetch)
}
