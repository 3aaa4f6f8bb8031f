import { normalizeSearchText } from '@/domain/search-text'
import type { ChatRequest, ContentPart } from '@/providers/chat-provider'

import { composeSynthesis } from './fake-synthesis'
import { PROMPTS, SCRIPTED_ANSWERS } from './scripted-answers'

export interface ReplyScript {
  text: string
  reasoningText: string
}

function normalizePrompt(prompt: string): string {
  return normalizeSearchText(prompt).replace(/[.?!\s]+$/, '')
}

function describeFiles(parts: readonly ContentPart[]): string[] {
  return parts.flatMap((part) => {
    if (part.type === 'image') return 'I received your image.'
    return part.type === 'pdf' ? `I received the PDF ${part.fileName}.` : []
  })
}

export function composeReply({ model, messages, jsonSchema }: ChatRequest): ReplyScript {
  const parts = messages.at(-1)?.parts ?? []
  const promptText = parts.findLast((part) => part.type === 'text')?.text ?? ''
  if (jsonSchema) return { text: composeSynthesis(promptText), reasoningText: '' }

  const script = SCRIPTED_ANSWERS.find(
    ({ prompt }) => normalizePrompt(prompt) === normalizePrompt(promptText),
  )
  const answer = script
    ? (script.byProvider?.[model.providerId] ?? script.answer)
    : `This answer is scripted: a test key is in use, so nothing was sent to ${model.displayName}. ` +
      `Add a real key in Settings for a real answer, or try “${PROMPTS.moons}”.`
  return {
    text: [...new Set(describeFiles(parts)), answer].join('\n\n'),
    reasoningText: model.reasoningMode === 'none' ? '' : (script?.reasoningText ?? ''),
  }
}
