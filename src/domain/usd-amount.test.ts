import { describeError } from './error-description'
import { parseBudget, parsePrice } from './usd-amount'

function getRefusalMessage(parseAmount: () => number) {
  try {
    return parseAmount()
  } catch (error) {
    return describeError(error)
  }
}

test.each([
  ['0,15', 0.15],
  ['.5', 0.5],
  ['$2', 2],
  [' 3.00 ', 3],
  ['0', 0],
  ['2.', 2],
  ['0,075', 0.075],
  ['1.250', 1.25],
  ['2,50 $', 2.5],
  ['USD 4', 4],
  ['1,000.50', 1000.5],
  ['1.000,50', 1000.5],
  ['２．５', 2.5],
  ['٢٫٥', 2.5],
  ['۱۹', 19],
])('parses the price %j as %d', (text, expectedUsd) => {
  expect(parsePrice(text)).toBe(expectedUsd)
})

test.each([
  ['1,2,3', 'Use only one decimal point or comma.'],
  ['-1', "The amount can't be negative."],
  ['abc', 'Use only digits and a decimal point, in US dollars, such as 2.50.'],
  ['1e3', 'Use only digits and a decimal point, in US dollars, such as 2.50.'],
  ['€2', 'Use only digits and a decimal point, in US dollars, such as 2.50.'],
  ['.', 'Use only digits and a decimal point, in US dollars, such as 2.50.'],
  [' ', 'Enter an amount, such as 2.50.'],
  ['1,000', 'The comma in 1,000 can be read two ways. Type 1000 or 1.00.'],
  ['0.00001', 'Use at most 4 decimal places.'],
  ['10001', 'The most you can enter is $10,000.'],
])('refuses the price %j with the cause', (text, expectedMessage) => {
  expect(getRefusalMessage(() => parsePrice(text))).toBe(expectedMessage)
})

test('parses a budget into nano-USD', () => {
  expect(parseBudget('$12,5')).toBe(12_500_000_000)
})

test('refuses a budget of zero', () => {
  expect(getRefusalMessage(() => parseBudget('0.00'))).toBe('Enter a budget above zero.')
})
