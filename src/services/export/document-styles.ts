import { EXPORT_PAGE } from '@/domain/export-page'
import { PROVIDER_IDS } from '@/domain/provider'
import { lightTheme } from '@/theme/tokens'

const { colors, providerColors } = lightTheme

const TEXT_FONTS = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif"
const CODE_FONTS = "ui-monospace, Menlo, 'Roboto Mono', monospace"
const HAIRLINE = `0.75pt solid ${colors.fill}`

// Only iOS has -webkit-touch-callout. It takes its margins from the print options instead.
// WebKit ignores break-after, so a heading also reserves four lines in a box that cannot split.
const PAGE_STYLES = `
@supports not (-webkit-touch-callout: none) {
  @page {
    size: ${EXPORT_PAGE.width}pt ${EXPORT_PAGE.height}pt;
    margin: ${EXPORT_PAGE.margin}pt;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt ${TEXT_FONTS};
      color: ${colors.secondary};
    }
  }
}
* { box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  margin: 0 1pt; background: ${colors.card}; color: ${colors.primary};
  font: 10pt/1.55 ${TEXT_FONTS}; font-variant-ligatures: none; overflow-wrap: anywhere;
  orphans: 1; widows: 1;
}
p { margin: 0 0 7pt; }
p, pre { orphans: 3; widows: 3; }
h1, h2, h3, h4, h5, h6 { margin: 0; font-weight: 600; line-height: 1.3; }
.keep-with-next, .answer > :is(h1, h2, h3, h4, h5, h6) { break-inside: avoid; break-after: avoid; }
@supports (-webkit-touch-callout: none) {
  .keep-with-next::after, .answer > :is(h1, h2, h3, h4, h5, h6)::after {
    content: ''; display: block; height: 60pt; margin-bottom: -60pt;
  }
}
table { width: 100%; border-collapse: collapse; }
tr, figure, .claim, .note, .math-display { break-inside: avoid; }
th { font-weight: 600; }`

const FRAME_STYLES = `
header { margin-bottom: 18pt; }
.category { margin-bottom: 6pt; color: ${colors.secondary}; font-size: 9pt; font-weight: 500; }
.title { font-size: 21pt; line-height: 1.2; letter-spacing: -0.3pt; }
.summary { margin: 6pt 0 0; color: ${colors.secondary}; font-size: 9pt; }
.usage { margin-bottom: 5pt; font-size: 9pt; font-variant-numeric: tabular-nums; }
.usage :is(th, td) { padding: 4pt 0 4pt 16pt; border-bottom: ${HAIRLINE}; text-align: right; white-space: nowrap; }
.usage :is(th, td):first-child { width: 46%; padding-left: 0; text-align: left; white-space: normal; }
.usage th { border-bottom-color: ${colors.primary}; color: ${colors.secondary}; font-size: 8pt; font-weight: 500; }
.usage td.total { border-bottom: 0; font-weight: 600; }
.label { margin: 24pt 0 6pt; font-size: 13pt; }
h2.section { margin: 24pt 0 8pt; font-size: 13pt; }
h4.section { margin: 14pt 0 6pt; font-size: 11pt; }
.user-text {
  padding: 9pt 12pt; border-radius: 7pt; background: ${colors.background}; white-space: pre-wrap;
  unicode-bidi: plaintext;  -webkit-box-decoration-break: clone; box-decoration-break: clone;
}
.byline { margin: 18pt 0 8pt; }
.byline-row { display: flex; flex-wrap: wrap; align-items: baseline; gap: 2pt 7pt; padding-bottom: 4pt; border-bottom: ${HAIRLINE}; }
.name { font-size: 11.5pt; }
.name::before { content: ''; display: inline-block; width: 7pt; height: 7pt; margin: 0 6pt 0.5pt 0; border-radius: 2pt; background: var(--provider, ${colors.disabled}); }
${PROVIDER_IDS.map((id) => `.${id} { --provider: ${providerColors[id]}; }`).join('\n')}
.synthesis .name { font-size: 13pt; }
.synthesis .name::before { content: none; }
.synthesis .byline-row { padding-top: 8pt; border-bottom-color: ${colors.primary}; }
.badge { padding: 0 6pt; border: 0.75pt solid; border-radius: 8pt; color: ${colors.success}; font-size: 8pt; font-weight: 500; }
.detail { margin-left: auto; color: ${colors.secondary}; font-size: 8pt; }
figure { display: inline-block; max-width: 100%; margin: 2pt 6pt 8pt 0; vertical-align: top; }
figure img { display: block; max-width: 220pt; max-height: 220pt; border: ${HAIRLINE}; border-radius: 6pt; }
.caption, .note.neutral { color: ${colors.secondary}; font-size: 8pt; }
.caption { width: 0; min-width: 100%; margin-top: 3pt; }
.file { width: fit-content; padding: 3pt 9pt; border: ${HAIRLINE}; border-radius: 6pt; font-size: 9pt; }
.note.warning, .note.danger { padding-left: 8pt; border-left: 1.5pt solid; font-size: 9pt; }
.note.warning { color: ${colors.warning}; }
.note.danger { color: ${colors.danger}; }
.divider { margin: 14pt 0 -8pt; color: ${colors.secondary}; font-size: 8pt; text-align: center; break-after: avoid; }`

const CLAIM_STYLES = `
.claim { margin-bottom: 6pt; padding: 8pt 11pt; border: ${HAIRLINE}; border-radius: 7pt; }
.statement-row { display: flex; align-items: baseline; gap: 14pt; }
.statement-text { flex: 1; min-width: 0; }
.statement-text p { margin: 0; }
.lead .statement-text { font-weight: 600; }
.position { margin-top: 6pt; padding-top: 6pt; border-top: ${HAIRLINE}; }
.cells { white-space: nowrap; }
.cells i { display: inline-block; width: 7pt; height: 7pt; margin-left: 4pt; border-radius: 2pt; background: var(--provider); }
.cells .empty { border: 0.75pt solid ${colors.disabled}; }
.quote { display: flex; gap: 10pt; margin-top: 3pt; font-size: 8.5pt; line-height: 1.45; }
.quote .name { flex: none; width: 108pt; font-size: inherit; }
.quote .name::before { width: 5pt; height: 5pt; margin: 0 5pt 0.75pt 0; border-radius: 1.5pt; }
.quote-body { flex: 1; min-width: 0; color: ${colors.secondary}; }
.quote-warning { color: ${colors.warning}; font-weight: 500; }`

/** A table with more columns has a fixed layout, which needs no count. */
const MAX_COUNTED_COLUMNS = 15

const COLUMN_COUNT_RULES = Array.from(
  { length: MAX_COUNTED_COLUMNS },
  (_, index) => `.answer table:has(th:nth-child(${index + 1})) { --column-count: ${index + 1}; }`,
)

// A cell claims at most an equal share of the page, so only a word wider than that is broken.
const ANSWER_STYLES = `
.answer :is(h1, h2, h3, h4, h5, h6) { margin: 11pt 0 4pt; font-size: 10pt; }
.answer :is(h1, h2) { font-size: 11pt; }
.answer > :first-child { margin-top: 0; }
.answer :is(ul, ol) { margin: 0 0 7pt; padding: 0; padding-inline-start: 20pt; }
.answer li > :is(p, ul, ol) { margin-bottom: 3pt; }
.answer li::marker { color: ${colors.secondary}; }
.task { position: relative; list-style: none; }
.task-marker { position: absolute; inset-inline-start: -14pt; }
a { color: ${colors.info}; }
strong { font-weight: 600; }
blockquote { margin: 0 0 7pt; padding-inline-start: 10pt; border-inline-start: 1.5pt solid ${colors.fill}; color: ${colors.secondary}; }
hr { margin: 10pt 0; border: 0; border-top: ${HAIRLINE}; }
code { padding: 0.5pt 2.5pt; border-radius: 3pt; background: ${colors.background}; font: 0.87em ${CODE_FONTS}; }
pre {
  margin: 0 0 8pt; padding: 8pt 10pt; border-radius: 6pt; background: ${colors.background};
  font: 8.25pt/1.5 ${CODE_FONTS}; white-space: pre-wrap; tab-size: 4; direction: ltr;
  -webkit-box-decoration-break: clone; box-decoration-break: clone;
}
pre code { padding: 0; font: inherit; }
.token.keyword { color: ${colors.info}; }
.token.string { color: ${colors.success}; }
.token.number { color: ${colors.warning}; }
.token.comment { color: ${colors.secondary}; }
.token.deleted { color: ${colors.danger}; }
.math { max-width: 100%; overflow: visible; }
.math-display { margin: 8pt 0 11pt; text-align: center; }
.answer table { margin: 2pt 0 9pt; font-size: 9pt; line-height: 1.4; }
.answer :is(th, td) { padding: 0.45em 0.65em; border: ${HAIRLINE}; vertical-align: top; }
.answer :is(th, td) { max-width: calc(96vw / var(--column-count)); overflow-wrap: break-word; }
.answer th { background: ${colors.background}; }
.answer table:has(th:nth-child(6)) { font-size: 8pt; }
${COLUMN_COUNT_RULES.join('\n')}
.answer table:has(th:nth-child(9)) { font-size: 7pt; }
.answer table:has(th:nth-child(${MAX_COUNTED_COLUMNS + 1})) { table-layout: fixed; font-size: 5.5pt; }`

export const DOCUMENT_STYLES = PAGE_STYLES + FRAME_STYLES + CLAIM_STYLES + ANSWER_STYLES
