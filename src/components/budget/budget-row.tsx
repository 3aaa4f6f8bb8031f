import Wallet from 'lucide-react-native/icons/wallet'
import { type ReactElement, useState } from 'react'

import { ListRow } from '@/components/ui/list-row'
import { formatBudget } from '@/domain/usd-amount'
import { useSettings } from '@/hooks/use-settings'

import { BudgetSheet } from './budget-sheet'

export function BudgetRow(): ReactElement {
  const { budgetNanoUsd } = useSettings()
  const [isEditing, setIsEditing] = useState(false)
  return (
    <>
      <ListRow
        label="30-day budget"
        icon={Wallet}
        value={budgetNanoUsd === null ? 'None' : formatBudget(budgetNanoUsd)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <BudgetSheet onClose={() => setIsEditing(false)} />}
    </>
  )
}
