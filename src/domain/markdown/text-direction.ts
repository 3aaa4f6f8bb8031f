import { type Block, getInlineText, type Inline } from './tree'

/** Matches if the first letter is of a right-to-left script, such as Arabic or Hebrew. */
const RIGHT_TO_LEFT_START =
  /^[^A-Za-z\u00c0-\u1fff\u3040-\ud7ff\ufb1d-\ufdff\ufe70-\ufefc]*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/

export function isRightToLeft(inlines: Inline[]): boolean {
  return RIGHT_TO_LEFT_START.test(getInlineText(inlines))
}

/** A list item or a quote takes the direction of its first paragraph. */
export function startsRightToLeft([firstBlock]: Block[]): boolean {
  return firstBlock?.type === 'paragraph' && isRightToLeft(firstBlock.inlines)
}
