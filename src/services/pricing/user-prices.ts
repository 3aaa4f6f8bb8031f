import { deleteUserPrice, listUserPrices, upsertUserPrice } from '@/database/price-repository'
import type { TokenPrice } from '@/domain/cost'
import type { ModelRef } from '@/domain/model'

import { invalidateQueries, queryKeys } from '../query-keys'
import type { Services } from '../services'

/** Resolves to the models whose price the user has edited, without loading the bundled prices. */
export function listEditedModels(services: Services): Promise<ModelRef[]> {
  return services.database.read(listUserPrices)
}

export async function saveUserPrice(
  services: Services,
  model: ModelRef,
  price: TokenPrice,
): Promise<void> {
  await services.database.write((session) => upsertUserPrice(session, model, price))
  await invalidateQueries(services, queryKeys.prices)
}

export async function resetUserPrice(services: Services, model: ModelRef): Promise<void> {
  await services.database.write((session) => deleteUserPrice(session, model))
  await invalidateQueries(services, queryKeys.prices)
}
