import bash from 'refractor/bash'
import c from 'refractor/c'
import { refractor } from 'refractor/core'
import cpp from 'refractor/cpp'
import csharp from 'refractor/csharp'
import css from 'refractor/css'
import dart from 'refractor/dart'
import diff from 'refractor/diff'
import docker from 'refractor/docker'
import go from 'refractor/go'
import java from 'refractor/java'
import json from 'refractor/json'
import kotlin from 'refractor/kotlin'
import php from 'refractor/php'
import powershell from 'refractor/powershell'
import python from 'refractor/python'
import r from 'refractor/r'
import ruby from 'refractor/ruby'
import rust from 'refractor/rust'
import sql from 'refractor/sql'
import swift from 'refractor/swift'
import toml from 'refractor/toml'
import tsx from 'refractor/tsx'
import yaml from 'refractor/yaml'

/** Some grammars take quadratic time, so longer code and longer lines stay plain. */
const MAX_CODE_LENGTH = 20_000
const MAX_LINE_LENGTH = 1000

// tsx also registers markup, javascript, jsx and typescript.
// prettier-ignore
const SYNTAXES = [
  bash, c, cpp, csharp, css, dart, diff, docker, go, java, json, kotlin, php, powershell, python, r,
  ruby, rust, sql, swift, toml, tsx, yaml,
]
for (const syntax of SYNTAXES) refractor.register(syntax)
refractor.alias({
  bash: ['zsh', 'console'],
  cpp: ['c++'],
  csharp: ['c#'],
  go: ['golang'],
  json: ['jsonc'],
  rust: ['rs'],
  sql: ['mysql', 'postgresql', 'sqlite'],
})

const LANGUAGES = new Set(refractor.listLanguages())

export type CodeTokenKind = 'keyword' | 'string' | 'number' | 'comment' | 'deleted'

export interface CodeToken {
  text: string
  kind: CodeTokenKind | null
}

const PRISM_CLASS_NAMES: Record<CodeTokenKind, string[]> = {
  keyword: ['keyword', 'atrule', 'tag', 'selector', 'important', 'instruction', 'property'],
  string: ['string', 'char', 'regex', 'attr-value', 'inserted'],
  number: ['number', 'boolean', 'constant', 'symbol', 'null'],
  comment: ['comment', 'prolog', 'doctype'],
  deleted: ['deleted'],
}

const KINDS_BY_CLASS_NAME = new Map(
  (Object.keys(PRISM_CLASS_NAMES) as CodeTokenKind[]).flatMap((kind) =>
    PRISM_CLASS_NAMES[kind].map((className) => [className, kind] as const),
  ),
)

type SyntaxNode = ReturnType<typeof refractor.highlight>['children'][number]

function appendText(lines: CodeToken[][], text: string, kind: CodeToken['kind']): void {
  text.split('\n').forEach((lineText, index) => {
    if (index > 0) lines.push([])
    const lastToken = lines.at(-1)?.at(-1)
    if (lastToken?.kind === kind) lastToken.text += lineText
    else if (lineText) lines.at(-1)?.push({ text: lineText, kind })
  })
}

function appendNodes(lines: CodeToken[][], nodes: SyntaxNode[], kind: CodeToken['kind']): void {
  for (const node of nodes) {
    if (node.type === 'text') appendText(lines, node.value, kind)
    if (node.type !== 'element') continue
    const { className } = node.properties
    const names = Array.isArray(className) ? className.map(String) : []
    const ownKind = names.map((name) => KINDS_BY_CLASS_NAME.get(name)).find(Boolean)
    appendNodes(lines, node.children, ownKind ?? kind)
  }
}

/** Returns the tokens of each line, or null if `language` is unknown or `code` is too long. */
export function highlightCode(code: string, language: string): CodeToken[][] | null {
  if (code.length > MAX_CODE_LENGTH || !LANGUAGES.has(language)) return null
  if (code.split('\n').some((line) => line.length > MAX_LINE_LENGTH)) return null
  const lines: CodeToken[][] = [[]]
  appendNodes(lines, refractor.highlight(code, language).children, null)
  return lines
}
