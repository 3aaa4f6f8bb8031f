import { and, eq } from 'drizzle-orm'

import type { TokenPrice } from '@/domain/cost'
import type { ModelRef } from '@/domain/model'

import type { Session } from './database'
import { userPrices } from './schema'

export function listUserPrices(session: Session): Promise<(ModelRef & TokenPrice)[]> {
  return session.select().from(userPrices)
}

export async function upsertUserPrice(
  session: Session,
  { providerId, modelId }: ModelRef,
  price: TokenPrice,
): Promise<void> {
  await session
    .insert(userPrices)
    .values({ providerId, modelId, ...price })
    .onConflictDoUpdate({ target: [userPrices.providerId, userPrices.modelId], set: price })
}

export async function deleteUserPrice(session: Session, model: ModelRef): Promise<void> {
  await session
    .delete(userPrices)
    .where(and(eq(userPrices.providerId, model.providerId), eq(userPrices.modelId, model.modelId)))
}
