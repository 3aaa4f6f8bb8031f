import type { TokenPrice } from '@/domain/cost'
import type { ModelRef } from '@/domain/model'

import type { Session } from './database'
import { userPrices } from './schema'

export function listUserPrices(session: Session): Promise<(ModelRef & TokenPrice)[]> {
  return session.select().from(userPrices)
}
