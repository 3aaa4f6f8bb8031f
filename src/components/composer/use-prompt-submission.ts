import { useState } from 'react'
import { Keyboard } from 'react-native'

import type { DraftTarget } from '@/domain/conversation'
import { sumCosts } from '@/domain/cost'
import { estimateReply } from '@/domain/cost-estimate'
import type { ModelRef } from '@/domain/model'
import { useActionRunner } from '@/hooks/use-action-runner'
import { type BudgetStatus, findBudgetOverrun } from '@/services/budget'
import { selectDraft } from '@/services/drafts'
import { submitPrompt } from '@/services/generation/submit-prompt'
import { loadEstimateBases } from '@/services/pricing/estimate-basis'
import type { Services } from '@/services/services'

export interface BudgetOverrun extends BudgetStatus {
  estimateNanoUsd: number
}

interface PromptSubmission {
  /** Sends the draft, unless that would pass the budget: then it sets `overrun`. */
  requestSend(): void
  sendOverBudget(): void
  overrun: BudgetOverrun | null
  dismissOverrun(): void
}

export function usePromptSubmission(
  target: DraftTarget,
  recipients: readonly ModelRef[],
): PromptSubmission {
  const runAction = useActionRunner()
  const [overrun, setOverrun] = useState<BudgetOverrun | null>(null)

  async function findOverrun(services: Services): Promise<BudgetOverrun | null> {
    const draft = selectDraft(services.drafts.getState(), target)
    const bases = await loadEstimateBases(services, target.conversationId, recipients)
    const estimateNanoUsd =
      sumCosts(bases.map((basis) => estimateReply(basis, draft))).costNanoUsd ?? 0
    const status = await findBudgetOverrun(services, estimateNanoUsd)
    return status && { ...status, estimateNanoUsd }
  }

  async function sendDraft(services: Services): Promise<void> {
    Keyboard.dismiss()
    await submitPrompt(services, selectDraft(services.drafts.getState(), target), recipients)
  }

  return {
    requestSend: () =>
      runAction(async (services) => {
        const hasBudget = services.settings.getState().budgetNanoUsd !== null
        const foundOverrun = hasBudget ? await findOverrun(services) : null
        if (foundOverrun) setOverrun(foundOverrun)
        else await sendDraft(services)
      }),
    sendOverBudget: () => runAction(sendDraft),
    overrun,
    dismissOverrun: () => setOverrun(null),
  }
}
