import type { Token } from 'markdown-it'

import { buildInlines } from './build-inlines'
import type { Alignment, Block, Code, ListItem, Table, TableRow } from './tree'

const TASK_MARKER = /^\[([ xX])\](?:\s+|$)/

/** A token with the tokens between it and its closing token. */
interface TokenNode {
  token: Token
  children: TokenNode[]
}

function nestTokens(tokens: Token[]): TokenNode[] {
  const roots: TokenNode[] = []
  const ancestors: TokenNode[][] = []
  let siblings = roots
  for (const token of tokens) {
    if (token.nesting === -1) {
      siblings = ancestors.pop() ?? roots
      continue
    }
    const node: TokenNode = { token, children: [] }
    siblings.push(node)
    if (token.nesting === 1) {
      ancestors.push(siblings)
      siblings = node.children
    }
  }
  return roots
}

function getInlineTokens(node: TokenNode): Token[] {
  return node.children[0]?.token.children ?? []
}

function buildListItem(node: TokenNode): ListItem {
  const blocks = node.children.map(buildBlock)
  const firstInline = blocks[0]?.type === 'paragraph' ? blocks[0].inlines[0] : undefined
  if (firstInline?.type !== 'text') return { isChecked: null, blocks }

  const taskMarker = TASK_MARKER.exec(firstInline.text)
  if (!taskMarker) return { isChecked: null, blocks }
  firstInline.text = firstInline.text.slice(taskMarker[0].length)
  return { isChecked: taskMarker[1] !== ' ', blocks }
}

function buildTableRow(node: TokenNode): TableRow {
  const cells = node.children.map((cell) => buildInlines(getInlineTokens(cell), true))
  while (cells.at(-1)?.length === 0) cells.pop()
  return cells
}

function readAlignment({ token }: TokenNode): Alignment {
  const style = token.attrGet('style')
  if (style === 'text-align:right') return 'right'
  return style === 'text-align:center' ? 'center' : 'left'
}

function buildTable({ children: [head, body] }: TokenNode): Table {
  const headerRow = head?.children[0]
  return {
    type: 'table',
    alignments: headerRow?.children.map(readAlignment) ?? [],
    header: headerRow ? buildTableRow(headerRow) : [],
    rows: body?.children.map(buildTableRow) ?? [],
  }
}

export function splitCodeLines(content: string): string[] {
  const lines = content.split('\n')
  if (lines.at(-1) === '') lines.pop()
  return lines
}

function buildCode({ info, content }: Token): Code {
  return {
    type: 'code',
    language: /[\w+#.-]+/.exec(info)?.[0].toLowerCase() ?? '',
    lines: splitCodeLines(content).map((text) => ({ text })),
  }
}

function buildBlock(node: TokenNode): Block {
  const { token, children } = node
  switch (token.type) {
    case 'heading_open':
      return {
        type: 'heading',
        level: Number(token.tag.slice(1)),
        inlines: buildInlines(getInlineTokens(node), false),
      }
    case 'bullet_list_open':
      return { type: 'list', startNumber: null, items: children.map(buildListItem) }
    case 'ordered_list_open':
      return {
        type: 'list',
        startNumber: Number(token.attrGet('start') ?? 1),
        items: children.map(buildListItem),
      }
    case 'blockquote_open':
      return { type: 'quote', blocks: children.map(buildBlock) }
    case 'fence':
    case 'code_block':
      return buildCode(token)
    case 'math_block':
      return { type: 'math', text: token.content }
    case 'table_open':
      return buildTable(node)
    case 'hr':
      return { type: 'rule' }
    default:
      return { type: 'paragraph', inlines: buildInlines(getInlineTokens(node), false) }
  }
}

/** Returns one block for each top-level token that is not a closing token. */
export function buildBlocks(tokens: Token[]): Block[] {
  return nestTokens(tokens).map(buildBlock)
}
