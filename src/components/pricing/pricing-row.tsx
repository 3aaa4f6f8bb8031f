import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign'
import type { ReactElement } from 'react'

import { ListRow } from '@/components/ui/list-row'
import { findModel } from '@/domain/model'
import { useModels } from '@/hooks/use-models'
import { useServices } from '@/hooks/use-services'
import { listEditedModels } from '@/services/pricing/user-prices'
import { queryKeys } from '@/services/query-keys'

export function PricingRow(): ReactElement {
  const services = useServices()
  const models = useModels()
  const { data: editedModels = [] } = useQuery({
    queryKey: [...queryKeys.prices, 'edited-models'],
    queryFn: () => listEditedModels(services),
  })
  // The table lists only cached models, so the count leaves out an edit of any other.
  const editedCount = editedModels.filter((model) => findModel(models, model)).length
  return (
    <ListRow
      label="Pricing"
      icon={CircleDollarSign}
      value={editedCount > 0 ? `${editedCount} edited` : ''}
      onPress={() => router.push('/pricing')}
    />
  )
}
