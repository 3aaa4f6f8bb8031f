const REDACTION = '[redacted]'
const MASK_PATTERN = /\*+|•+|…|\.{3}/
const TOKEN_PATTERN = /[\w*•…-]+(?:\.{3}[\w-]*)?|\.{3}[\w-]+/g

function isMaskedKey(token: string, apiKey: string): boolean {
  const [prefix = '', ...remainder] = token.split(MASK_PATTERN)
  const suffix = remainder.at(-1)
  if (suffix === undefined) return false
  return (prefix !== '' && apiKey.startsWith(prefix)) || (suffix !== '' && apiKey.endsWith(suffix))
}

/** Removes `apiKey` from `text`, whether whole or partly masked, as in "sk-proj-****wxyz". */
export function redactKey(text: string, apiKey: string): string {
  return text
    .replaceAll(apiKey, REDACTION)
    .replace(TOKEN_PATTERN, (token) => (isMaskedKey(token, apiKey) ? REDACTION : token))
}
