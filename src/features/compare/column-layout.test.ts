import { calculateColumnLayout } from './column-layout'

test.each([
  [320, 1],
  [390, 1],
  [744, 2],
  [1180, 3],
  [1366, 4],
  [2400, 4],
])('a window of %i points shows %i of five columns', (width, expectedCount) => {
  expect(calculateColumnLayout(width, 5).visibleCount).toBe(expectedCount)
})

test('two columns share the whole width of a tablet', () => {
  expect(calculateColumnLayout(1366, 2).columnWidth).toBe(663)
})
