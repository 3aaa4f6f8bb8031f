import { createIncrementalParser } from '@/domain/markdown/incremental-parser'

import { getColumnLayouts } from './table-layout'

const TABLE = '|h|\n|-|\n|abc|\n|a|\n'

function measureAroundAppend(appendedText: string) {
  const parse = createIncrementalParser()
  return [TABLE, TABLE + appendedText].map((text) => {
    const [block] = parse(text, true)
    if (block?.type !== 'table') throw new TypeError(`text starts with a ${block?.type} block`)
    return getColumnLayouts(block)
  })
}

test('widens a column for a longer word in the unfinished row', () => {
  const [before, after] = measureAroundAppend('|Healthy')

  expect(after?.[0]?.minWidth).toBeGreaterThan(before?.[0]?.minWidth ?? Infinity)
})

test('keeps its result when a new row fits', () => {
  const [before, after] = measureAroundAppend('|ab|\n')

  expect(after).toBe(before)
})
