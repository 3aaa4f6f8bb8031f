import type { Draft } from './conversation'
import { hasContent } from './history'
import { MAX_PROMPT_LENGTH, MIN_COMPARE_PROVIDER_COUNT } from './limits'
import type { ModelRef } from './model'
import { formatCount } from './number-format'
import { RefusalError } from './refusal-error'

export function assertWithinPromptLimit(text: string): void {
  if (text.length <= MAX_PROMPT_LENGTH) return
  throw new RefusalError(
    `text.length ${text.length} exceeds MAX_PROMPT_LENGTH ${MAX_PROMPT_LENGTH}`,
    `A prompt can have up to ${formatCount(MAX_PROMPT_LENGTH)} characters. This one has ${formatCount(text.length)}.`,
  )
}

export function assertPromptSendable(draft: Draft, models: readonly ModelRef[]): void {
  if (!hasContent(draft)) {
    throw new RefusalError('draft has no text and no attachment', 'Type a prompt first.')
  }
  assertWithinPromptLimit(draft.text)
  if (draft.newConversationMode === 'compare' && models.length < MIN_COMPARE_PROVIDER_COUNT) {
    throw new RefusalError(
      `models.length ${models.length} is below MIN_COMPARE_PROVIDER_COUNT ${MIN_COMPARE_PROVIDER_COUNT}`,
      'Compare needs two providers. Add a key in Settings.',
    )
  }
  if (models.length === 0) {
    throw new RefusalError('models is empty', 'Add a provider key in Settings first.')
  }
}
