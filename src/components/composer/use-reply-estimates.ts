import { useQuery } from '@tanstack/react-query'

import type { Draft } from '@/domain/conversation'
import { estimateReply, type ReplyEstimate } from '@/domain/cost-estimate'
import type { ModelRef } from '@/domain/model'
import { useIsReplying } from '@/hooks/use-is-replying'
import { useServices } from '@/hooks/use-services'
import { loadEstimateBases } from '@/services/pricing/estimate-basis'
import { queryKeys } from '@/services/query-keys'

/** Returns one estimate a recipient for sending `draft`, or none while they load. */
export function useReplyEstimates(draft: Draft, recipients: readonly ModelRef[]): ReplyEstimate[] {
  const services = useServices()
  const { conversationId } = draft
  const isReplying = useIsReplying(conversationId)
  const { data: bases = [] } = useQuery({
    queryKey: [...queryKeys.usage, 'estimate', conversationId, recipients],
    queryFn: () => loadEstimateBases(services, conversationId, recipients),
    enabled: !isReplying,
  })
  return bases.map((basis) => estimateReply(basis, draft))
}
