import MarkdownIt, {
  type Env,
  type StateBlock,
  type StateCore,
  type StateInline,
  type Token,
} from 'markdown-it'
import cjkFriendly from 'markdown-it-cjk-friendly'

import { addMathSyntax, pushParagraph, readLine } from './math-syntax'

/** A quote takes one level and a list two. */
const MAX_CONTAINER_LEVEL = 16

/** Keeps a deeper line as text, where markdown-it's own `maxNesting` would discard it. */
function tokenizeTooDeepLine(state: StateBlock, lineIndex: number): boolean {
  if (state.level < MAX_CONTAINER_LEVEL) return false
  pushParagraph(state, readLine(state, lineIndex))
  state.line = lineIndex + 1
  return true
}

/** Text up to the next of the characters that markdown-it reserves for inline rules. */
const PLAIN_TEXT = /[^\n!#$%&*+\-:<=>@[\\\]^_`{}~]+/y

/** Equals markdown-it's `text` rule, whose function call for each character is slow without a JIT. */
function tokenizePlainText(state: StateInline, isSilent: boolean): boolean {
  PLAIN_TEXT.lastIndex = state.pos
  if (!PLAIN_TEXT.test(state.src)) return false
  const end = Math.min(PLAIN_TEXT.lastIndex, state.posMax)
  if (!isSilent) state.pending += state.src.slice(state.pos, end)
  state.pos = end
  return true
}

function runBlockTokenEditor({ env, tokens }: StateCore): void {
  if (typeof env.editBlockTokens === 'function') env.editBlockTokens(tokens)
}

const markdownIt = new MarkdownIt({ html: false, linkify: true, maxNesting: 32 })
  .use(cjkFriendly)
  .use(addMathSyntax)
markdownIt.block.ruler.before('blockquote', 'too_deep_line', tokenizeTooDeepLine)
markdownIt.inline.ruler.at('text', tokenizePlainText)
markdownIt.core.ruler.before('inline', 'edit_block_tokens', runBlockTokenEditor)
// The inline rule links every URL with a scheme. The core rule would also link `main.py`.
markdownIt.core.ruler.disable('linkify')
// The tree builder filters targets, so that a refused link keeps its label and loses its syntax.
markdownIt.validateLink = () => true

/** `editBlockTokens` runs after block parsing and before inline parsing. */
export function tokenizeMarkdown(
  source: string,
  editBlockTokens?: (tokens: Token[]) => void,
): { tokens: Token[]; hasReferenceDefinition: boolean } {
  const environment: Env = { editBlockTokens }
  const tokens = markdownIt.parse(source, environment)
  return { tokens, hasReferenceDefinition: environment.references !== undefined }
}

export const { escapeHtml } = markdownIt.utils
