export const PROVIDER_IDS = ['openai', 'anthropic', 'google', 'xai', 'groq'] as const

export type ProviderId = (typeof PROVIDER_IDS)[number]

export const PROVIDER_NAMES: Record<ProviderId, string> = {
  openai: 'OpenAI',
  anthropic: 'Anthropic',
  google: 'Google',
  xai: 'xAI',
  groq: 'Groq',
}

/** Builds a record with one entry for each provider. */
export function mapProviders<Value>(
  createValue: (providerId: ProviderId) => Value,
): Record<ProviderId, Value> {
  const entries = PROVIDER_IDS.map((providerId) => [providerId, createValue(providerId)])
  return Object.fromEntries(entries) as Record<ProviderId, Value>
}
