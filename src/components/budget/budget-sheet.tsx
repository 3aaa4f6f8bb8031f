import { useMutation } from '@tanstack/react-query'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactElement, useState } from 'react'

import { AmountField } from '@/components/pricing/amount-field'
import { useAmountInput } from '@/components/pricing/use-amount-input'
import { AppText } from '@/components/ui/app-text'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Sheet, useCloseSheet } from '@/components/ui/sheet'
import { NANO_USD_PER_USD } from '@/domain/cost'
import { describeError } from '@/domain/error-description'
import { parseBudget } from '@/domain/usd-amount'
import { useServices } from '@/hooks/use-services'
import { useSettings } from '@/hooks/use-settings'
import { saveBudget } from '@/services/budget'

function BudgetForm(): ReactElement {
  const services = useServices()
  const closeSheet = useCloseSheet()
  // The form keeps its opening layout while the sheet closes after a save.
  const [initialNanoUsd] = useState(useSettings().budgetNanoUsd)
  const initialUsd = initialNanoUsd === null ? undefined : initialNanoUsd / NANO_USD_PER_USD
  const input = useAmountInput(initialUsd, parseBudget)
  const { mutate, error } = useMutation({
    mutationFn: (budgetNanoUsd: number | null) => saveBudget(services, budgetNanoUsd),
    onSuccess: () => closeSheet(),
  })

  function submitBudget(): void {
    const budgetNanoUsd = input.validateAmount()
    if (budgetNanoUsd !== null) mutate(budgetNanoUsd)
  }

  return (
    <>
      <AppText variant="compact" color="secondary">
        Juxta asks before a prompt would take the last 30 days over this amount. It sets no limit
        with your providers.
      </AppText>
      <AmountField label="Budget in US dollars" input={input} onSubmit={submitBudget} />
      {error && <Banner icon={TriangleAlert} text={describeError(error)} />}
      <Button label="Save budget" size="large" onPress={submitBudget} />
      {initialNanoUsd !== null && (
        <Button label="Remove budget" size="large" variant="danger" onPress={() => mutate(null)} />
      )}
    </>
  )
}

export function BudgetSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet title="30-day budget" onClose={onClose}>
      <BudgetForm />
    </Sheet>
  )
}
