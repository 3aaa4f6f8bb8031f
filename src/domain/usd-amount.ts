import { convertToNanoUsd, NANO_USD_PER_USD } from './cost'
import { formatCount, formatPrice } from './number-format'
import { RefusalError } from './refusal-error'

const MAX_DECIMAL_PLACES = 4
const MAX_PRICE_USD = 10_000
const MAX_BUDGET_USD = 1_000_000

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/
/** One comma before exactly three digits is a thousands separator or a decimal comma. */
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/
const COMMA_GROUPS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/
const POINT_GROUPS_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+,\d*$/

function createRefusal(text: string, userMessage: string): RefusalError {
  return new RefusalError(`text ${JSON.stringify(text)} is not a valid USD amount`, userMessage)
}

/** Removes a dollar mark, and converts what full-width, Arabic and Persian keypads type. */
function normalizeAmountText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .trim()
    .replace(/^(US\$|USD|\$)\s*|\s*(USD|\$)$/gi, '')
}

function removeThousandsSeparators(text: string): string {
  if (COMMA_GROUPS_PATTERN.test(text)) return text.replaceAll(',', '')
  return POINT_GROUPS_PATTERN.test(text) ? text.replaceAll('.', '') : text
}

function parseUsdAmount(typedText: string, maxUsd: number): number {
  const text = normalizeAmountText(typedText)
  if (text === '') throw createRefusal(text, 'Enter an amount, such as 2.50.')
  if (/^[-−–]/.test(text)) throw createRefusal(text, "The amount can't be negative.")
  if (/[^\d.,]/.test(text) || !/\d/.test(text)) {
    throw createRefusal(text, 'Use only digits and a decimal point, in US dollars, such as 2.50.')
  }
  if (AMBIGUOUS_COMMA_PATTERN.test(text)) {
    const readings = `${text.replace(',', '')} or ${text.replace(',', '.').replace(/0$/, '')}`
    throw createRefusal(text, `The comma in ${text} can be read two ways. Type ${readings}.`)
  }
  const decimalText = removeThousandsSeparators(text)
  if (!DECIMAL_PATTERN.test(decimalText)) {
    throw createRefusal(text, 'Use only one decimal point or comma.')
  }
  const usd = Number(decimalText.replace(',', '.'))
  if (usd > maxUsd) throw createRefusal(text, `The most you can enter is $${formatCount(maxUsd)}.`)
  if (Number(usd.toFixed(MAX_DECIMAL_PLACES)) !== usd) {
    throw createRefusal(text, `Use at most ${MAX_DECIMAL_PLACES} decimal places.`)
  }
  return usd
}

/** Returns USD for one million tokens. Throws a `RefusalError` that names the cause. */
export function parsePrice(typedText: string): number {
  return parseUsdAmount(typedText, MAX_PRICE_USD)
}

/** Returns nano-USD. Throws a `RefusalError` that names the cause. */
export function parseBudget(typedText: string): number {
  const usd = parseUsdAmount(typedText, MAX_BUDGET_USD)
  if (usd === 0) throw createRefusal(typedText, 'Enter a budget above zero.')
  return convertToNanoUsd(usd)
}

export function formatBudget(budgetNanoUsd: number): string {
  return formatPrice(budgetNanoUsd / NANO_USD_PER_USD)
}
