import { createIncrementalParser } from './incremental-parser'
import { parseMarkdown } from './parse-markdown'
import { type Block, getCodeText, getInlineText } from './tree'

function getBlockText(block: Block): string {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return getInlineText(block.inlines)
    case 'list':
      return block.items.map((item) => joinBlockTexts(item.blocks)).join('\n')
    case 'quote':
      return joinBlockTexts(block.blocks)
    case 'code':
      return getCodeText(block)
    case 'math':
      return block.text
    case 'table':
      return [block.header, ...block.rows].map((row) => row.map(getInlineText).join(' ')).join('\n')
    case 'rule':
      return ''
  }
}

function joinBlockTexts(blocks: Block[]): string {
  return blocks.map(getBlockText).filter(Boolean).join('\n')
}

/** Returns `text` without Markdown marks. Each block, item and row starts a line; math stays TeX. */
export function convertToPlainText(text: string): string {
  return joinBlockTexts(parseMarkdown(text))
}

/** As `convertToPlainText`, for a text that may end mid-syntax: no half-typed mark remains. */
export function convertOpeningToPlainText(opening: string): string {
  return joinBlockTexts(createIncrementalParser()(opening, true))
}
