import { tokenizeMarkdown } from '@/domain/markdown/tokenizer'

import type { DocumentBlock, ExportDocument, TableBlock } from './document-model'

const INLINE_SYNTAX = /[\\`*_[\]<>|~#$]|&(?=#?\w+;)/g
const LINE_START_SYNTAX = /^(\s*\d*)([-+=]|(?<=\d)[.)])/

/** Returns one line of Markdown that renders as `text`. */
function escapeLine(text: string): string {
  return text
    .replace(/\s*[\r\n]+/g, ' ')
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(LINE_START_SYNTAX, '$1\\$2')
}

function renderQuote(text: string): string {
  const lines = text.split(/\r\n?|\n/).map((line) => {
    // Markdown drops leading spaces or reads them as a code block.
    const content = line.trim()
    const indent = '\u00a0'.repeat(content === '' ? 0 : line.indexOf(content))
    return `> ${indent}${escapeLine(content)}`
  })
  // Two trailing spaces keep the line break.
  return lines.join('  \n')
}

/** An answer that ends inside a code fence would turn the rest of the document into code. */
function closeOpenFence(source: string): string {
  const lastToken = tokenizeMarkdown(`${source}\n\nend`).tokens.at(-1)
  return lastToken?.type === 'fence' ? `${source}\n${lastToken.markup}` : source
}

function renderTable({ header, rows, total }: TableBlock): string {
  const alignments = header.map((_, index) => (index === 0 ? '---' : '---:'))
  const totalRows = total ? [total.map((cell) => `**${escapeLine(cell)}**`)] : []
  return [
    header.map(escapeLine),
    alignments,
    ...rows.map((row) => row.map(escapeLine)),
    ...totalRows,
  ]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n')
}

function formatImageLabel(blockIndex: number): string {
  return `[juxta-image-${blockIndex}]`
}

function renderBlock(block: DocumentBlock, index: number): string {
  switch (block.type) {
    case 'heading':
      return `${'#'.repeat(block.level)} ${escapeLine(block.text)}`
    case 'userText':
      return `## ${block.label}${block.text === '' ? '' : `\n\n${renderQuote(block.text)}`}`
    case 'byline': {
      const badge = block.badge ? ` — ${block.badge}` : ''
      return `### ${escapeLine(block.name)}${badge}\n\n*${escapeLine(block.detail)}*`
    }
    case 'markdown':
      return closeOpenFence(block.source.trimEnd())
    case 'image':
      return `![${escapeLine(block.caption)}]${formatImageLabel(index)}`
    case 'file':
      return `Attached: ${escapeLine(block.fileName)}`
    case 'note':
    case 'divider':
      return `*${escapeLine(block.text)}*`
    case 'table':
      return renderTable(block)
  }
}

/** Answers keep their own source. Image data comes last, so that the text stays readable. */
export function renderDocumentMarkdown(document: ExportDocument): string {
  const imageDefinitions = document.blocks.flatMap((block, index) =>
    block.type === 'image' ? `${formatImageLabel(index)}: ${block.dataUri}` : [],
  )
  const sections = [
    `# ${escapeLine(document.title)}`,
    escapeLine(`Juxta · ${document.category} · ${document.summary}`),
    ...document.blocks.map(renderBlock),
    ...imageDefinitions,
  ]
  return `${sections.filter((section) => section !== '').join('\n\n')}\n`
}
