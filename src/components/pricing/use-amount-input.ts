import { useState } from 'react'

import { describeError } from '@/domain/error-description'
import { formatPrice } from '@/domain/number-format'

export interface AmountInput {
  text: string
  errorText: string | undefined
  changeText(text: string): void
  /** Returns the parsed amount, or shows the cause beside the field and returns null. */
  validateAmount(): number | null
}

export function useAmountInput(
  initialUsd: number | undefined,
  parseAmount: (text: string) => number,
): AmountInput {
  const [text, setText] = useState(
    initialUsd === undefined ? '' : formatPrice(initialUsd).replace('$', ''),
  )
  const [errorText, setErrorText] = useState<string>()
  return {
    text,
    errorText,
    changeText(newText) {
      setText(newText)
      setErrorText(undefined)
    },
    validateAmount() {
      try {
        return parseAmount(text)
      } catch (error) {
        setErrorText(describeError(error))
        return null
      }
    },
  }
}
