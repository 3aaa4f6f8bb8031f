import type { SynthesisSource } from './synthesis'
import { buildClaimSections, listClaimQuotes } from './synthesis-claims'

const SOURCES: SynthesisSource[] = [
  { label: 'B', messageId: 'first', attemptId: '1', providerId: 'openai', modelId: 'gpt' },
  { label: 'A', messageId: 'second', attemptId: '1', providerId: 'google', modelId: 'gemini' },
]
const ANSWER_B = 'It is safe. **The charger** stops at full, so it can’t overcharge.'

function buildSections(consensus: string, answerB = { text: ANSWER_B, attemptId: '1' }) {
  const sections = { consensus, disagreements: '', uniqueClaims: '', questionable: '' }
  return buildClaimSections({ ...sections, sources: SOURCES, isUnstructured: false }, [
    { id: 'first', ...answerB },
    { id: 'second', attemptId: '1', text: 'Drain it fully once a month.' },
  ])
}

function buildClaims(...input: Parameters<typeof buildSections>) {
  return buildSections(...input)[0]!.claims
}

function listStatuses(...input: Parameters<typeof buildSections>) {
  return buildClaims(...input)
    .flatMap(listClaimQuotes)
    .map((quote) => quote.status)
}

test.each([
  [
    'another case, spacing and mark style',
    "[the  CHARGER stops at full, so it can't](#B)",
    'verified',
  ],
  ['quotation marks and a full stop of its own', '[“The charger stops at full.”](#b)', 'verified'],
  ['invented text', '[the charger never stops](#B)', 'not_found'],
  ['real text credited to the wrong answer', '[the charger stops at full](#A)', 'not_found'],
  ['a label that no answer has', '[the charger stops at full](#Z)', 'not_found'],
  ['two passages joined by an ellipsis', '[It is safe … stops at full](#B)', 'not_found'],
  ['trivially short text', '[is safe](#B)', 'too_short'],
  ['no text', '[](#B)', 'not_found'],
])('checks a quote with %s', (_, citation, expectedStatus) => {
  expect(listStatuses(`- Safe. ${citation}`)).toEqual([expectedStatus])
})

test.each([
  'read the value from items[0] first',
  'plans cost $8 or $25 a month',
  'the area is $\\pi r^2$ square metres',
  'wrap it in a `<div>` element',
  'see https://example.com/docs for more',
  'Limit to 80% | Longest life',
])('verifies the quote %s', (quote) => {
  const answerB = { text: `First, ${quote}. Then rest.`, attemptId: '1' }

  expect(listStatuses(`- Do it. [${quote}](#B) [${quote}](#B)`, answerB)).toEqual([
    'verified',
    'verified',
  ])
})

test('verifies a short quote that is most of its answer', () => {
  expect(listStatuses('- It is Bern. [Bern](#B)', { text: '**Bern.**', attemptId: '1' })).toEqual([
    'verified',
  ])
})

test('verifies a CJK quote of a few characters', () => {
  const text = '木星最大的卫星是木卫三，它比水星还要大一些。'
  expect(listStatuses('- 木卫三最大 [比水星还要大](#B)', { text, attemptId: '1' })).toEqual([
    'verified',
  ])
})

test('does not check a quote against a regenerated answer', () => {
  const answerB = { text: 'Something else entirely.', attemptId: '2' }
  expect(listStatuses('- Safe. [the charger stops at full](#B)', answerB)).toEqual([
    'answer_replaced',
  ])
})

test.each([
  ['- It is safe. [q](#A) [q](#B)', 'It is safe.'],
  ['- It is safe: “[q](#A)” and “[q](#B)”.', 'It is safe'],
  ['- It is **safe** ([q](#A), [q](#B))', 'It is safe'],
  ['- Both say [it stops](#B) at full.', 'Both say it stops at full.'],
  ['- [It stops at full](#B)', 'It stops at full'],
  ['1. Run `top`. [q](#A)', 'Run top.'],
  ['It is safe. [q](#A)', 'It is safe.'],
])('reads the claim of %s', (markdown, expectedText) => {
  expect(buildClaims(markdown).map((claim) => claim.text)).toEqual([expectedText])
})

test('reads nested items as positions', () => {
  const [claim] = buildClaims('- Drain it?\n  - No. [q](#B)\n  - Yes. [q](#A)')

  expect(claim?.positions).toMatchObject([
    { text: 'No.', quotes: [{ source: { providerId: 'openai' } }] },
    { text: 'Yes.', quotes: [{ source: { providerId: 'google' } }] },
  ])
})

test('gives nested items that hold only citations to their claim', () => {
  const claims = buildClaims('- It is safe.\n  - [one](#B)\n  - [two](#A)')

  expect(claims).toMatchObject([
    { text: 'It is safe.', positions: [], quotes: [{ text: 'one' }, { text: 'two' }] },
  ])
})

test('leaves a section without citations as Markdown', () => {
  const markdown = '- See [the manual](https://example.com).'

  expect(buildSections(markdown)[0]).toMatchObject({ claims: [], markdown })
})
