import { listTurnExchanges } from '@/database/message-repository'
import { findSynthesis } from '@/database/synthesis-repository'
import type { Message } from '@/domain/message'
import type { Synthesis } from '@/domain/synthesis'

import type { Services } from '../services'

export interface TurnSynthesis {
  promptText: string
  /** In column order. */
  replies: Message[]
  synthesis: Synthesis | null
}

export function loadTurnSynthesis(services: Services, turnId: string): Promise<TurnSynthesis> {
  return services.database.read(async (session) => {
    const exchanges = await listTurnExchanges(session, turnId)
    return {
      promptText: exchanges[0]?.prompt.text ?? '',
      replies: exchanges.map((exchange) => exchange.reply),
      synthesis: (await findSynthesis(session, turnId)) ?? null,
    }
  })
}
