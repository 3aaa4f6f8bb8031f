/** Each key selects a behaviour of the fake adapter. Any other `test-` key is rejected. */
export const TEST_KEYS = {
  ok: 'test-ok',
  rejected: 'test-401',
  rateLimited: 'test-429',
  timeout: 'test-timeout',
  droppedConnection: 'test-drop',
  noUsage: 'test-no-usage',
} as const

export function isTestKey(apiKey: string): boolean {
  return apiKey.startsWith('test-')
}
