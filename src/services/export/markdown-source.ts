import { tokenizeMarkdown } from '@/domain/markdown/tokenizer'
import type { Run } from '@/domain/markdown/tree'

const INLINE_SYNTAX = /[\\`*_[\]<>|~#$]|&(?=#?\w+;)/g
/** A list marker or a heading underline. */
const LINE_START_SYNTAX = /^(\d+(?=[.)](?:\s|$))|(?=[-+=]))/

/** Returns one line of Markdown that renders as `text`. */
export function escapeLine(text: string): string {
  return text
    .replace(/[\r\n]+/g, ' ')
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(LINE_START_SYNTAX, '$1\\')
}

function formatRun({ type, text }: Run): string {
  if (type === 'text') return escapeLine(text)
  const line = text.replaceAll('\n', ' ')
  if (type === 'math') return `$${line}$`
  let delimiter = '`'
  while (line.includes(delimiter)) delimiter += '`'
  return delimiter === '`' ? `\`${line}\`` : `${delimiter} ${line} ${delimiter}`
}

/** Returns one line of Markdown with the code and math of `runs`, and without their emphasis. */
export function formatRuns(runs: Run[]): string {
  return runs.map(formatRun).join('')
}

/** An answer that ends inside a code fence would turn the rest of the document into code. */
export function closeOpenFence(source: string): string {
  const lastToken = tokenizeMarkdown(`${source}\n\nend`).tokens.at(-1)
  return lastToken?.type === 'fence' ? `${source}\n${lastToken.markup}` : source
}
