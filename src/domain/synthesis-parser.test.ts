import fc from 'fast-check'

import { buildClaimSections } from './synthesis-claims'
import { parseSynthesisReply } from './synthesis-parser'

const SECTIONS = {
  consensus: '- Braces close. [if (a) { "b" } \\ }](#A)',
  disagreements: '',
  uniqueClaims: '- 木星 🪐',
  questionable: '',
}
const JSON_TEXT = JSON.stringify(SECTIONS, null, 2)
const FUZZ_OPTIONS = { seed: 4, numRuns: 500 }

test.each([
  ['bare', JSON_TEXT],
  ['fenced', `\`\`\`json\n${JSON_TEXT}\n\`\`\``],
  ['prose-wrapped', `Here is the "synthesis {as asked}:\n${JSON_TEXT}\nHope it helps :-}`],
  ['nested', `{"synthesis": ${JSON_TEXT}}`],
  ['second', `The shape is {"consensus": "…"}, so:\n${JSON_TEXT}`],
])('parses %s JSON', (_, replyText) => {
  expect(parseSynthesisReply(replyText)).toEqual({ ...SECTIONS, isUnstructured: false })
})

test('drops a field that the schema does not have', () => {
  expect(parseSynthesisReply(JSON.stringify({ ...SECTIONS, id: 'other' }))).not.toHaveProperty('id')
})

test.each([
  ['truncated JSON', JSON_TEXT.slice(0, -10)],
  ['an array for a string', JSON.stringify({ ...SECTIONS, consensus: ['a'] })],
  ['null for a string', JSON.stringify({ ...SECTIONS, questionable: null })],
  ['a missing field', JSON.stringify({ consensus: 'a' })],
  ['prose', 'They mostly agree.'],
  ['100,000 unclosed objects', '{"a":'.repeat(100_000)],
])('puts the whole text under consensus for %s', (_, replyText) => {
  expect(parseSynthesisReply(replyText)).toEqual({
    consensus: replyText,
    disagreements: '',
    uniqueClaims: '',
    questionable: '',
    isUnstructured: true,
  })
})

const syntaxText = fc
  .array(
    fc.oneof(
      fc.constantFrom('- ', '\n', '  - ', '[', '](#A)', '](#Z)', '**', '`', '```', '$', '|', '> '),
      fc.constantFrom('{', '}', '"', '\\', '{"', ':', ',', '“', '”', '…', ' and ', '木'),
      fc.string({ unit: 'binary', maxLength: 6 }),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map((parts) => parts.join(''))

test('fuzzing: recovers any four strings from a code fence', () => {
  const sectionsArbitrary = fc.record({
    consensus: syntaxText,
    disagreements: syntaxText,
    uniqueClaims: syntaxText,
    questionable: syntaxText,
  })
  fc.assert(
    fc.property(sectionsArbitrary, (sections) => {
      const replyText = `Result:\n\`\`\`json\n${JSON.stringify(sections)}\n\`\`\``
      expect(parseSynthesisReply(replyText)).toEqual({ ...sections, isUnstructured: false })
    }),
    FUZZ_OPTIONS,
  )
})

test('fuzzing: a corrupted reply is parsed or kept whole', () => {
  fc.assert(
    fc.property(fc.nat(JSON_TEXT.length), fc.nat(20), syntaxText, (index, length, noise) => {
      const replyText = JSON_TEXT.slice(0, index) + noise + JSON_TEXT.slice(index + length)
      const { isUnstructured, consensus } = parseSynthesisReply(replyText)
      expect(consensus).toEqual(isUnstructured ? replyText : expect.any(String))
    }),
    FUZZ_OPTIONS,
  )
})

test('fuzzing: any section and answer give four sections', () => {
  const source = {
    label: 'A',
    messageId: 'm',
    attemptId: 'a',
    providerId: 'xai',
    modelId: 'g',
  } as const
  fc.assert(
    fc.property(syntaxText, syntaxText, (consensus, text) => {
      const synthesis = { ...SECTIONS, consensus, sources: [source], isUnstructured: false }
      expect(buildClaimSections(synthesis, [{ id: 'm', attemptId: 'a', text }])).toHaveLength(4)
    }),
    FUZZ_OPTIONS,
  )
})
