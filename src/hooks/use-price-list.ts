import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { loadPriceList, type PriceList } from '@/services/pricing/price-list'
import { queryKeys } from '@/services/query-keys'

import { useServices } from './use-services'

/** The first call loads the bundled price data, so Home must not call it. */
export function usePriceList(): UseQueryResult<PriceList> {
  const services = useServices()
  return useQuery({ queryKey: queryKeys.prices, queryFn: () => loadPriceList(services) })
}
