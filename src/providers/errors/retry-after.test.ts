import { parseRetryAfter } from './retry-after'

test.each([
  ['12', 12],
  ['0.2', 1],
  ['40s', 40],
  ['Sun, 10 Jan 2027 12:00:30 GMT', 30],
  ['Sun, 10 Jan 2027 11:00:00 GMT', 0],
  ['-5', null],
  ['soon', null],
  ['', null],
])('parses %j as %j', (value, expectedSeconds) => {
  expect(parseRetryAfter(value, new Date('2027-01-10T12:00:00Z'))).toBe(expectedSeconds)
})
