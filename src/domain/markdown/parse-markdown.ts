import { buildBlocks } from './build-blocks'
import { tokenizeMarkdown } from './tokenizer'
import type { Block } from './tree'

export function parseMarkdown(text: string): Block[] {
  return buildBlocks(tokenizeMarkdown(text).tokens)
}
