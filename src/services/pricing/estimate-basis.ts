import { listThreads } from '@/database/conversation-repository'
import { countHistoryTokens } from '@/database/message-repository'
import { listRecentOutputTokens } from '@/database/usage-repository'
import type { EstimateBasis } from '@/domain/cost-estimate'
import { findModel, isSameModel, type ModelRef } from '@/domain/model'
import { calculateMedian } from '@/domain/statistics'

import { loadModels } from '../model-catalog'
import type { Services } from '../services'
import { loadPriceList } from './price-list'

const ANSWER_SAMPLE_SIZE = 20
/** The assumed answer length of a model that has not answered yet. */
const DEFAULT_OUTPUT_TOKENS = 500

/** Resolves to one basis for each of `recipients` that is in the model cache. */
export async function loadEstimateBases(
  services: Services,
  conversationId: string,
  recipients: readonly ModelRef[],
): Promise<EstimateBasis[]> {
  const catalog = await loadModels(services)
  const prices = await loadPriceList(services)
  return services.database.read(async (session) => {
    const threads = await listThreads(session, conversationId)
    const bases: EstimateBasis[] = []
    for (const model of recipients.flatMap((recipient) => findModel(catalog, recipient) ?? [])) {
      const thread = threads.find((candidate) => isSameModel(candidate, model))
      const outputTokenCounts = await listRecentOutputTokens(session, model, ANSWER_SAMPLE_SIZE)
      bases.push({
        model,
        price: prices.findPrice(model),
        historyTokens: thread ? await countHistoryTokens(session, thread) : 0,
        usualOutputTokens: Math.round(calculateMedian(outputTokenCounts) ?? DEFAULT_OUTPUT_TOKENS),
      })
    }
    return bases
  })
}
