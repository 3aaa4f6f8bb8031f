const SNAPSHOT_DATE_PATTERN = /-(\d{4}-\d{2}-\d{2})$/

function formatWord(word: string): string {
  if (word === 'chatgpt') return 'ChatGPT'
  if (/^(gpt|oss|it|a?\d+(\.\d+)?[bekm])$/.test(word)) return word.toUpperCase()
  if (/^o\d/.test(word)) return word
  return word.charAt(0).toUpperCase() + word.slice(1)
}

/** Derives a display name: "gpt-6.2-sol" is "GPT-6.2 Sol", "openai/gpt-oss-20b" "GPT OSS 20B". */
export function formatModelName(modelId: string): string {
  const unqualifiedId = modelId.slice(modelId.lastIndexOf('/') + 1)
  const [undatedId = '', snapshotDate] = unqualifiedId.split(SNAPSHOT_DATE_PATTERN)
  const name = undatedId
    .split('-')
    .map(formatWord)
    .join(' ')
    .replace(/^GPT (?=\d)/, 'GPT-')
  return snapshotDate ? `${name} (${snapshotDate})` : name
}
