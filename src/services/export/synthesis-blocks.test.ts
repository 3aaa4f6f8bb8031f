import type { Message } from '@/domain/message'
import type { Synthesis } from '@/domain/synthesis'

import { startExportTest } from '../../../test/support/test-export'

const SYNTHESIS_TARGET = { kind: 'synthesis', turnId: 'turn-0' } as const
const CONSENSUS = '- Io is volcanic. [Io has active volcanoes](#A)'

function startSynthesisTest(synthesis: Partial<Synthesis>, firstReply: Partial<Message> = {}) {
  const replies = [
    { text: 'Io has active volcanoes. It is small.', ...firstReply },
    { text: 'Europa hides an ocean.' },
  ]
  return startExportTest({
    turns: [
      { replies, synthesis },
      { prompt: 'Later prompt', replies },
    ],
  })
}

test('lists a claim with its quote and the model that wrote it', async () => {
  const { readExport } = await startSynthesisTest({ consensus: CONSENSUS })

  expect(await readExport('markdown', SYNTHESIS_TARGET)).toContain(
    '- Io is volcanic.\n  - **GPT-6.2 Sol:** “Io has active volcanoes”\n',
  )
})

test('nests the positions of a disagreement under its question', async () => {
  const { readExport } = await startSynthesisTest({
    disagreements: '- Which moon?\n  - Io. [Io has active volcanoes](#A)',
  })

  expect(await readExport('markdown', SYNTHESIS_TARGET)).toContain(
    '- Which moon?\n  - Io.\n    - **',
  )
})

test('keeps the code and math of a claim', async () => {
  const { readExport } = await startSynthesisTest({
    consensus: '- `a_b` is $r^2$. [Io has active volcanoes](#A)',
  })

  expect(await readExport('pdf', SYNTHESIS_TARGET)).toContain('<code>a_b</code> is <svg')
})

test.each(['pdf', 'markdown'] as const)('marks a misattributed quote in %s', async (format) => {
  const { readExport } = await startSynthesisTest({ consensus: CONSENSUS.replace('#A', '#B') })

  expect(await readExport(format, SYNTHESIS_TARGET)).toContain('Unverified: not found in Anthropic')
})

test('fills only the cell of a verified quote', async () => {
  const { readExport } = await startSynthesisTest({
    consensus: `${CONSENSUS} [an invented sentence](#B)`,
  })

  expect(await readExport('pdf', SYNTHESIS_TARGET)).toContain(
    '<i class="openai"></i><i class="empty"></i>',
  )
})

test('says that an empty section found nothing', async () => {
  const { readExport } = await startSynthesisTest({ consensus: CONSENSUS })

  expect(await readExport('pdf', SYNTHESIS_TARGET)).toContain('No disagreements were found.')
})

test('warns about an unstructured synthesis', async () => {
  const { readExport } = await startSynthesisTest({ consensus: 'Prose', isUnstructured: true })

  expect(await readExport('pdf', SYNTHESIS_TARGET)).toMatch(/not in the expected format[^]*Prose/)
})

test('names an answer that was regenerated afterwards', async () => {
  const { readExport } = await startSynthesisTest({ consensus: CONSENSUS }, { attemptId: 'new' })

  expect(await readExport('pdf', SYNTHESIS_TARGET)).toContain(
    'Not included, because unfinished or newer than this synthesis: GPT-6.2 Sol.',
  )
})

test('a synthesis export leaves out other turns', async () => {
  const { readExport } = await startSynthesisTest({ consensus: CONSENSUS })

  expect(await readExport('pdf', SYNTHESIS_TARGET)).not.toContain('Later prompt')
})

test('a comparison has each synthesis after the answers of its turn', async () => {
  const { readExport } = await startSynthesisTest({ consensus: CONSENSUS })

  expect(await readExport('pdf')).toMatch(/Europa hides[^]*Io is volcanic[^]*Later prompt/)
})
