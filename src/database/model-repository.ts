import { eq, getTableColumns } from 'drizzle-orm'

import type { ModelInfo } from '@/domain/model'
import type { ProviderId } from '@/domain/provider'

import type { Session } from './database'
import { models } from './schema'

export function listCachedModels(session: Session): Promise<ModelInfo[]> {
  const { position, ...columns } = getTableColumns(models)
  return session.select(columns).from(models).orderBy(position)
}

export async function replaceCachedModels(
  session: Session,
  providerId: ProviderId,
  providerModels: readonly ModelInfo[],
): Promise<void> {
  await session.delete(models).where(eq(models.providerId, providerId))
  const rows = providerModels.map((model, position) => ({ ...model, position }))
  await session.insert(models).values(rows).onConflictDoNothing()
}
