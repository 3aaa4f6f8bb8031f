import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { encodeStream } from '../../test/support/wire-formats'
import { replayCase } from './replay-case'

const STREAM_BODY = encodeStream('anthropic', {
  deltas: ['Io'],
  inputTokens: 3,
  outputTokens: 5,
}).join('')

let caseDirectory: string

beforeEach(() => {
  caseDirectory = mkdtempSync(join(tmpdir(), 'juxta-replay-'))
})

afterEach(() => rmSync(caseDirectory, { recursive: true }))

function writeCase(fields: object, body: string) {
  const recordedCase = { provider: 'anthropic', operation: 'stream', status: 200, ...fields }
  writeFileSync(join(caseDirectory, 'case.json'), JSON.stringify(recordedCase))
  writeFileSync(join(caseDirectory, 'response.body'), body)
}

test('returns the result of a case without expected values', async () => {
  writeCase({}, STREAM_BODY)

  expect(await replayCase(caseDirectory)).toMatchObject({
    result: { status: 'done', text: 'Io', inputTokens: 3, outputTokens: 5, finishReason: 'stop' },
    differences: [],
  })
})

test('names a field that differs from its expected value', async () => {
  writeCase({ expected: { status: 'done', text: 'Europa' } }, STREAM_BODY)

  expect((await replayCase(caseDirectory)).differences).toEqual(['expected text to be "Europa"'])
})

test('names missing and unexpected model ids', async () => {
  const expected = { includedModelIds: ['b'], excludedModelIds: ['a'] }
  writeCase({ operation: 'listModels', expected }, JSON.stringify({ data: [{ id: 'a' }] }))

  expect((await replayCase(caseDirectory)).differences).toEqual([
    'expected modelIds to include b',
    'expected modelIds to exclude a',
  ])
})
