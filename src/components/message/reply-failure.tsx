import type { ReactElement } from 'react'

import type { Message } from '@/domain/message'
import { useActionRunner } from '@/hooks/use-action-runner'
import { retryReply } from '@/services/generation/retry-reply'

import { RequestFailure } from './request-failure'

interface ReplyFailureProps {
  conversationId: string
  reply: Message
  onChooseModel(): void
}

export function ReplyFailure({
  conversationId,
  reply,
  onChooseModel,
}: ReplyFailureProps): ReactElement {
  const runAction = useActionRunner()
  return (
    <RequestFailure
      key={reply.retryAt}
      failure={reply}
      onRetry={() => runAction((services) => retryReply(services, conversationId, reply.id))}
      onChooseModel={onChooseModel}
    />
  )
}
