import { RefusalError } from './refusal-error'

const ZERO_WIDTH_CHARACTERS = /[\u200b-\u200f\u2060\ufeff]/g

/** Returns the key without surrounding whitespace and zero-width characters. */
export function parseApiKey(input: string): string {
  const apiKey = input.replace(ZERO_WIDTH_CHARACTERS, '').trim()
  if (apiKey === '') throw new RefusalError('apiKey is empty', 'Paste a key first.')
  if (/\s/.test(apiKey)) {
    throw new RefusalError(
      'apiKey contains whitespace',
      'This key has a space or line break in it. Copy it again, with nothing else.',
    )
  }
  if (/[^!-~]/.test(apiKey)) {
    throw new RefusalError(
      'apiKey contains a character outside printable ASCII',
      'This key has a character that keys never contain, such as an accent or “…”. Copy the whole key again.',
    )
  }
  return apiKey
}
