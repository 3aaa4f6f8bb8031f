import { formatDateGroup, formatUpdateTime } from './date-labels'

const TODAY = new Date('2027-03-10T00:00').getTime()

test.each([
  ['2027-03-11T09:00', 'Today'],
  ['2027-03-10T00:00', 'Today'],
  ['2027-03-09T23:59', 'This week'],
  ['2027-03-04T00:00', 'This week'],
  ['2027-03-03T23:59', 'March 2027'],
  ['2026-12-31T12:00', 'December 2026'],
])('groups %s under %s', (localTime, expectedHeading) => {
  expect(formatDateGroup(new Date(localTime).getTime(), TODAY)).toBe(expectedHeading)
})

test.each([
  ['2027-03-10T09:38', /9.38/],
  ['2027-03-05T12:00', /^Fri$/],
  ['2027-03-03T12:00', /^Mar 3$/],
  ['2026-12-31T12:00', /^Dec 31, 2026$/],
])('formats the update time %s as %s', (localTime, expectedPattern) => {
  expect(formatUpdateTime(new Date(localTime).getTime(), TODAY)).toMatch(expectedPattern)
})
