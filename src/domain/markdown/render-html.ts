import { FORMULA_STROKE_WIDTH, UNITS_PER_EM } from './formula'
import { isOpenableUrl } from './links'
import { parseMarkdown } from './parse-markdown'
import { isRightToLeft, startsRightToLeft } from './text-direction'
import { escapeHtml } from './tokenizer'
import {
  type Block,
  type Code,
  getCodeText,
  type Inline,
  type ListItem,
  type Table,
  type TableRow,
} from './tree'

async function renderEach<Node>(
  nodes: Node[],
  renderNode: (node: Node, index: number) => Promise<string>,
): Promise<string> {
  let html = ''
  for (const [index, node] of nodes.entries()) html += await renderNode(node, index)
  return html
}

function formatDirection(isRtl: boolean): string {
  return isRtl ? ' dir="rtl"' : ''
}

async function renderMath(tex: string, isDisplay: boolean): Promise<string> {
  const { typesetFormula } = await import('./typesetter')
  const formula = typesetFormula(tex, isDisplay)
  if (!formula) return `<code class="math-source">${escapeHtml(tex)}</code>`

  const formatEm = (units: number): string => `${(units / UNITS_PER_EM).toFixed(3)}em`
  const labels = formula.labels.map(
    ({ text, x, y, fontSize }) =>
      `<text x="${x}" y="${y}" font-size="${fontSize}">${escapeHtml(text)}</text>`,
  )
  return (
    `<svg class="math" role="img" aria-label="${escapeHtml(tex)}" viewBox="${formula.viewBox}"` +
    ` width="${formatEm(formula.width)}" height="${formatEm(formula.height)}"` +
    ` style="vertical-align:${formatEm(-formula.depth)}" fill="currentColor">` +
    `<path d="${formula.fillPath}"/><path d="${formula.strokePath}" fill="none"` +
    ` stroke="currentColor" stroke-width="${FORMULA_STROKE_WIDTH}"/>${labels.join('')}</svg>`
  )
}

async function renderInline(inline: Inline): Promise<string> {
  if (inline.type === 'link') {
    const label = await renderEach(inline.runs, renderInline)
    return isOpenableUrl(inline.href) ? `<a href="${escapeHtml(inline.href)}">${label}</a>` : label
  }
  let html = escapeHtml(inline.text).replaceAll('\n', '<br>')
  if (inline.type === 'math') html = await renderMath(inline.text, false)
  if (inline.type === 'code') html = `<code>${html}</code>`
  if (inline.isItalic) html = `<em>${html}</em>`
  if (inline.isBold) html = `<strong>${html}</strong>`
  return inline.isStrikethrough ? `<del>${html}</del>` : html
}

async function renderTextElement(tag: string, inlines: Inline[], attributes = ''): Promise<string> {
  const content = await renderEach(inlines, renderInline)
  return `<${tag}${attributes}${formatDirection(isRightToLeft(inlines))}>${content}</${tag}>`
}

async function renderListItem({ isChecked, blocks }: ListItem): Promise<string> {
  const taskClass = isChecked === null ? '' : ` class="task${isChecked ? ' checked' : ''}"`
  const marker =
    isChecked === null ? '' : `<span class="task-marker">${isChecked ? '☑' : '☐'}</span>`
  return `<li${taskClass}>${marker}${await renderEach(blocks, renderBlock)}</li>`
}

async function renderCode(code: Code): Promise<string> {
  const text = getCodeText(code)
  const lines = code.language
    ? (await import('./highlighter')).highlightCode(text, code.language)
    : null
  const highlightedLines = lines?.map((tokens) =>
    tokens
      .map(({ text, kind }) =>
        kind ? `<span class="token ${kind}">${escapeHtml(text)}</span>` : escapeHtml(text),
      )
      .join(''),
  )
  return `<pre><code>${highlightedLines?.join('\n') ?? escapeHtml(text)}</code></pre>`
}

async function renderTable({ alignments, header, rows }: Table): Promise<string> {
  async function renderRow(row: TableRow, tag: string): Promise<string> {
    const cells = await renderEach(alignments, (alignment, index) =>
      renderTextElement(tag, row[index] ?? [], ` style="text-align:${alignment}"`),
    )
    return `<tr>${cells}</tr>`
  }
  const body = await renderEach(rows, (row) => renderRow(row, 'td'))
  return `<table><thead>${await renderRow(header, 'th')}</thead><tbody>${body}</tbody></table>`
}

async function renderBlock(block: Block): Promise<string> {
  switch (block.type) {
    case 'paragraph':
      return renderTextElement('p', block.inlines)
    case 'heading':
      return renderTextElement(`h${block.level}`, block.inlines)
    case 'list': {
      const direction = formatDirection(startsRightToLeft(block.items[0]?.blocks ?? []))
      const items = await renderEach(block.items, renderListItem)
      return block.startNumber === null
        ? `<ul${direction}>${items}</ul>`
        : `<ol start="${block.startNumber}"${direction}>${items}</ol>`
    }
    case 'quote': {
      const direction = formatDirection(startsRightToLeft(block.blocks))
      return `<blockquote${direction}>${await renderEach(block.blocks, renderBlock)}</blockquote>`
    }
    case 'code':
      return renderCode(block)
    case 'math':
      return `<div class="math-display">${await renderMath(block.text, true)}</div>`
    case 'table':
      return renderTable(block)
    case 'rule':
      return '<hr>'
  }
}

/**
 * Returns an escaped HTML fragment that runs no script and loads nothing. Its class names are
 * `math`, `math-display`, `math-source`, `task`, `checked`, `task-marker`, and `token` with a
 * `CodeTokenKind`. The text of a list item is always inside a `<p>`.
 */
export function renderMarkdownHtml(text: string): Promise<string> {
  return renderEach(parseMarkdown(text), renderBlock)
}
