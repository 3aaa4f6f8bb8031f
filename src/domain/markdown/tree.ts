/** Text with one style. A line break is `\n` in `text`; the `text` of a math run is TeX. */
export interface Run {
  type: 'text' | 'code' | 'math'
  text: string
  isBold: boolean
  isItalic: boolean
  isStrikethrough: boolean
}

/** `href` is an http, https or mailto URL, or a fragment such as `#B`. */
export interface Link {
  type: 'link'
  href: string
  runs: Run[]
}

export type Inline = Run | Link

export interface Paragraph {
  type: 'paragraph'
  inlines: Inline[]
}

export interface Heading {
  type: 'heading'
  level: number
  inlines: Inline[]
}

export interface ListItem {
  /** Null unless the item is a task. */
  isChecked: boolean | null
  blocks: Block[]
}

export interface List {
  type: 'list'
  /** Null in a bullet list. */
  startNumber: number | null
  items: ListItem[]
}

export interface Quote {
  type: 'quote'
  blocks: Block[]
}

export interface CodeLine {
  text: string
}

export interface Code {
  type: 'code'
  /** Lowercase; empty if the fence names none. */
  language: string
  lines: CodeLine[]
}

export interface DisplayMath {
  type: 'math'
  /** TeX without its delimiters. */
  text: string
}

export type Alignment = 'left' | 'center' | 'right'

/** Empty cells at the end of a row are omitted. */
export type TableRow = Inline[][]

export interface Table {
  type: 'table'
  /** One entry a column. */
  alignments: Alignment[]
  header: TableRow
  rows: TableRow[]
}

export type Block =
  Paragraph | Heading | List | Quote | Code | DisplayMath | Table | { type: 'rule' }

/** A node that holds text. */
export type Leaf = Run | CodeLine | DisplayMath

export function listRuns(inlines: Inline[]): Run[] {
  return inlines.flatMap((inline) => (inline.type === 'link' ? inline.runs : inline))
}

export function getInlineText(inlines: Inline[]): string {
  let text = ''
  for (const inline of inlines) {
    text += inline.type === 'link' ? getInlineText(inline.runs) : inline.text
  }
  return text
}

export function getCodeText(code: Code): string {
  return code.lines.map((line) => line.text).join('\n')
}
