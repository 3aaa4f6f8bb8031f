import { renderMarkdownHtml } from '@/domain/markdown/render-html'
import { escapeHtml } from '@/domain/markdown/tokenizer'

import type {
  BylineBlock,
  ClaimBlock,
  DocumentBlock,
  DocumentQuote,
  DocumentStatement,
  ExportDocument,
  TableBlock,
} from './document-model'
import { DOCUMENT_STYLES } from './document-styles'

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'"

/** The only way in which a block's plain text enters the page. */
function renderText(tag: string, className: string, text: string): string {
  return `<${tag} class="${className}" dir="auto">${escapeHtml(text)}</${tag}>`
}

function renderByline({ providerId, name, badge, detail }: BylineBlock): string {
  const badgeHtml = badge ? renderText('span', 'badge', badge) : ''
  return (
    `<div class="byline keep-with-next ${providerId ?? 'synthesis'}"><div class="byline-row">` +
    `${renderText('h3', 'name', name)}${badgeHtml}${renderText('span', 'detail', detail)}` +
    '</div></div>'
  )
}

function renderTable({ header, rows, total }: TableBlock): string {
  const renderRow = (cells: string[], tag: string, className = ''): string =>
    `<tr>${cells.map((cell) => renderText(tag, className, cell)).join('')}</tr>`
  const body = rows.map((row) => renderRow(row, 'td')).join('')
  const totalRow = total ? renderRow(total, 'td', 'total') : ''
  return `<table class="usage"><thead>${renderRow(header, 'th')}</thead><tbody>${body}${totalRow}</tbody></table>`
}

function renderQuote({ providerId, modelName, text, warning }: DocumentQuote): string {
  const warningHtml = warning ? renderText('div', 'quote-warning', warning) : ''
  return (
    `<div class="quote ${providerId ?? ''}">${renderText('div', 'name', modelName)}` +
    `<div class="quote-body">${renderText('div', 'quote-text', `“${text}”`)}${warningHtml}</div></div>`
  )
}

async function renderStatement(
  { source, cells, quotes }: DocumentStatement,
  className: string,
): Promise<string> {
  const cellsHtml = cells.map((providerId) => `<i class="${providerId ?? 'empty'}"></i>`).join('')
  return (
    `<div class="statement ${className}"><div class="statement-row">` +
    `<div class="statement-text">${await renderMarkdownHtml(source)}</div>` +
    (quotes.length > 0 ? `<div class="cells">${cellsHtml}</div>` : '') +
    `</div>${quotes.map(renderQuote).join('')}</div>`
  )
}

async function renderClaim({ statement, positions }: ClaimBlock): Promise<string> {
  const statements = await Promise.all([
    renderStatement(statement, 'lead'),
    ...positions.map((position) => renderStatement(position, 'position')),
  ])
  return `<div class="claim">${statements.join('')}</div>`
}

async function renderBlock(block: DocumentBlock): Promise<string> {
  switch (block.type) {
    case 'heading':
      return renderText(`h${block.level}`, 'section keep-with-next', block.text)
    case 'userText':
      return (
        renderText('h2', 'label keep-with-next', block.label) +
        (block.text === '' ? '' : renderText('p', 'user-text', block.text))
      )
    case 'byline':
      return renderByline(block)
    case 'markdown':
      return `<div class="answer">${await renderMarkdownHtml(block.source)}</div>`
    case 'image':
      return `<figure><img src="${escapeHtml(block.dataUri)}" alt="">${renderText('figcaption', 'caption', block.caption)}</figure>`
    case 'file':
      return renderText('p', 'file', `Attached: ${block.fileName}`)
    case 'note':
      return renderText('p', `note ${block.tone}`, block.text)
    case 'divider':
      return renderText('p', 'divider', block.text)
    case 'claim':
      return renderClaim(block)
    case 'table':
      return renderTable(block)
  }
}

/**
 * Returns a light page for printing, which runs no script and loads nothing. `afterBlock` is
 * awaited after each block.
 */
export async function renderDocumentHtml(
  document: ExportDocument,
  afterBlock?: () => Promise<void>,
): Promise<string> {
  const blocks: string[] = []
  for (const block of document.blocks) {
    blocks.push(await renderBlock(block))
    await afterBlock?.()
  }
  return [
    '<!DOCTYPE html>',
    '<html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    '<meta name="color-scheme" content="only light">',
    `<title>${escapeHtml(document.title)}</title>`,
    `<style>${DOCUMENT_STYLES}</style></head><body><header>`,
    renderText('p', 'category', `Juxta · ${document.category}`),
    renderText('h1', 'title', document.headline),
    renderText('p', 'summary', document.summary),
    '</header>',
    ...blocks,
    '</body></html>',
  ].join('\n')
}
