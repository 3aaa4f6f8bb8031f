import { z } from 'zod'

import type { Synthesis, SynthesisSections } from './synthesis'

/** Each candidate can cost one pass over the reply, so the count bounds the work. */
const MAX_CANDIDATE_COUNT = 16
const OBJECT_START = /\{\s*"/g

export const synthesisSectionsSchema = z.object({
  consensus: z.string(),
  disagreements: z.string(),
  uniqueClaims: z.string(),
  questionable: z.string(),
}) satisfies z.ZodType<SynthesisSections>

/** Returns the text from the brace at `startIndex` to its closing brace, or null if it has none. */
function readBalancedObject(text: string, startIndex: number): string | null {
  let depth = 0
  let isInString = false
  for (let index = startIndex; index < text.length; index++) {
    const character = text[index]
    if (character === '"') isInString = !isInString
    else if (isInString) index += character === '\\' ? 1 : 0
    else if (character === '{') depth++
    else if (character === '}' && --depth === 0) return text.slice(startIndex, index + 1)
  }
  return null
}

function parseSections(json: string): SynthesisSections | null {
  try {
    return synthesisSectionsSchema.parse(JSON.parse(json))
  } catch {
    return null
  }
}

/**
 * Reads the first JSON object in `replyText` that has the four string fields, whatever surrounds
 * it. If there is none, the whole text becomes the consensus.
 */
export function parseSynthesisReply(
  replyText: string,
): SynthesisSections & Pick<Synthesis, 'isUnstructured'> {
  for (const { index } of [...replyText.matchAll(OBJECT_START)].slice(0, MAX_CANDIDATE_COUNT)) {
    const json = readBalancedObject(replyText, index)
    const sections = json === null ? null : parseSections(json)
    if (sections) return { ...sections, isUnstructured: false }
  }
  return {
    consensus: replyText,
    disagreements: '',
    uniqueClaims: '',
    questionable: '',
    isUnstructured: true,
  }
}
