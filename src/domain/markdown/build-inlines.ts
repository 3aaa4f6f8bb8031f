import type { Token } from 'markdown-it'

import { isOpenableUrl } from './links'
import { getInlineText, type Inline, type Link, type Run } from './tree'

const LINE_BREAK_TAG = /\s?<br ?\/?>\s?/gi

function createLink(href: string): Link | null {
  return isOpenableUrl(href) || href.startsWith('#') ? { type: 'link', href, runs: [] } : null
}

/** Flattens the children of an `inline` token into runs. An image becomes a link to its source. */
export function buildInlines(tokens: Token[], isTableCell: boolean): Inline[] {
  const inlines: Inline[] = []
  let link: Link | null = null
  let boldDepth = 0
  let italicDepth = 0
  let strikethroughDepth = 0

  function appendRun(type: Run['type'], text: string, parent = link): void {
    if (text === '') return
    const siblings = parent?.runs ?? inlines
    siblings.push({
      type,
      text,
      isBold: boldDepth > 0,
      isItalic: italicDepth > 0,
      isStrikethrough: strikethroughDepth > 0,
    })
  }

  for (const token of tokens) {
    switch (token.type) {
      case 'strong_open':
      case 'strong_close':
        boldDepth += token.nesting
        break
      case 'em_open':
      case 'em_close':
        italicDepth += token.nesting
        break
      case 's_open':
      case 's_close':
        strikethroughDepth += token.nesting
        break
      case 'link_open':
        link = createLink(String(token.attrGet('href')))
        if (link) inlines.push(link)
        break
      case 'link_close':
        link = null
        break
      case 'image': {
        const imageLink = link ? null : createLink(String(token.attrGet('src')))
        if (imageLink) inlines.push(imageLink)
        const description = getInlineText(buildInlines(token.children ?? [], false))
        appendRun('text', description || 'Image', link ?? imageLink)
        break
      }
      case 'softbreak':
      case 'hardbreak':
        appendRun('text', '\n')
        break
      case 'code_inline':
        appendRun('code', token.content)
        break
      case 'math_inline':
        appendRun('math', token.content)
        break
      default:
        appendRun('text', isTableCell ? token.content.replace(LINE_BREAK_TAG, '\n') : token.content)
    }
  }
  return inlines
}
