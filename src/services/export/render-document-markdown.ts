import type {
  ClaimBlock,
  DocumentBlock,
  DocumentStatement,
  ExportDocument,
  TableBlock,
} from './document-model'
import { closeOpenFence, escapeLine } from './markdown-source'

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

function listStatementLines({ source, quotes }: DocumentStatement): string[] {
  const quoteLines = quotes.map(({ modelName, text, warning }) => {
    const status = warning ? ` (${escapeLine(warning)})` : ''
    return `  - **${escapeLine(modelName)}:** “${escapeLine(text)}”${status}`
  })
  return [`- ${source}`, ...quoteLines]
}

function renderClaim({ statement, positions }: ClaimBlock): string {
  const positionLines = positions.flatMap(listStatementLines).map((line) => `  ${line}`)
  return [...listStatementLines(statement), ...positionLines].join('\n')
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
    case 'claim':
      return renderClaim(block)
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
    `# ${escapeLine(document.headline)}`,
    escapeLine(`Juxta · ${document.category} · ${document.summary}`),
    ...document.blocks.map(renderBlock),
    ...imageDefinitions,
  ]
  return `${sections.filter((section) => section !== '').join('\n\n')}\n`
}
