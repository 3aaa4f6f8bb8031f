import { buildBlocks } from './build-blocks'
import { parseMarkdown } from './parse-markdown'
import { findResumePoint } from './resume-point'
import { tokenizeMarkdown } from './tokenizer'
import type { Block } from './tree'
import { tokenizeUnfinishedMarkdown } from './unfinished-syntax'

/** A final `\r` stays, because the next chunk may start with its `\n`. */
const TERMINATED_CARRIAGE_RETURN = /\r\n|\r(?!$)/g

interface ParserState {
  /** All the text seen so far. */
  text: string
  finishedBlocks: Block[]
  /** The finished items, rows or lines of the block that `tailSource` starts inside. */
  openBlock: Block | null
  /** The only source that the next update parses again. */
  tailSource: string
  hasReferenceDefinition: boolean
  /** The last result. */
  blocks: Block[]
}

const INITIAL_STATE: ParserState = {
  text: '',
  finishedBlocks: [],
  openBlock: null,
  tailSource: '',
  hasReferenceDefinition: false,
  blocks: [],
}

function appendChildren(block: Block, continuation: Block): Block {
  if (block.type === 'list' && continuation.type === 'list') {
    // The first item is the placeholder from the resume point's prefix.
    return { ...block, items: block.items.concat(continuation.items.slice(1)) }
  }
  if (block.type === 'table' && continuation.type === 'table') {
    return { ...block, rows: block.rows.concat(continuation.rows) }
  }
  if (block.type === 'code' && continuation.type === 'code') {
    return { ...block, lines: block.lines.concat(continuation.lines) }
  }
  throw new TypeError(`continuation of type ${continuation.type} cannot extend a ${block.type}`)
}

function removeLastChildren(block: Block, count: number): Block {
  const end = count === 0 ? undefined : -count
  if (block.type === 'list') return { ...block, items: block.items.slice(0, end) }
  if (block.type === 'table') return { ...block, rows: block.rows.slice(0, end) }
  if (block.type === 'code') return { ...block, lines: block.lines.slice(0, end) }
  return block
}

function parseTail(previous: ParserState, text: string, isStreaming: boolean): ParserState {
  const appendedText = text.slice(previous.text.length)
  const source = (previous.tailSource + appendedText).replace(TERMINATED_CARRIAGE_RETURN, '\n')
  const { tokens, hasReferenceDefinition } = isStreaming
    ? tokenizeUnfinishedMarkdown(source)
    : tokenizeMarkdown(source)
  const tailBlocks = buildBlocks(tokens)
  if (previous.openBlock && tailBlocks[0]) {
    tailBlocks[0] = appendChildren(previous.openBlock, tailBlocks[0])
  }

  const blocks = previous.finishedBlocks.concat(tailBlocks)
  const state = { ...previous, text, tailSource: source, blocks }
  state.hasReferenceDefinition ||= hasReferenceDefinition
  const lines = source.split('\n')
  const point = findResumePoint(tokens, lines)
  if (point && (point.blockIndex > 0 || point.interior)) {
    const { blockIndex, lineIndex, interior } = point
    const block = tailBlocks[blockIndex]
    state.finishedBlocks = previous.finishedBlocks.concat(tailBlocks.slice(0, blockIndex))
    state.openBlock =
      interior && block ? removeLastChildren(block, interior.unfinishedChildCount) : null
    state.tailSource = (interior?.prefix ?? '') + lines.slice(lineIndex).join('\n')
  }
  return state
}

export type IncrementalParser = (text: string, isStreaming: boolean) => Block[]

/**
 * Returns a parser for a text that grows. Each call parses only the unfinished tail, and finished
 * blocks, items, rows and lines keep their identity. While `isStreaming`, unfinished syntax is
 * closed or withheld; otherwise the result equals that of `parseMarkdown`.
 */
export function createIncrementalParser(): IncrementalParser {
  let state = INITIAL_STATE
  return (text, isStreaming) => {
    const isAppended = text.slice(0, state.text.length) === state.text
    const previous = isAppended ? state : INITIAL_STATE
    state = parseTail(previous, text, isStreaming)
    // A link reference definition can turn text anywhere in the document into a link.
    const needsFullParse = !isStreaming && state.hasReferenceDefinition && previous.text !== ''
    return needsFullParse ? parseMarkdown(text) : state.blocks
  }
}
