import type { ReactElement } from 'react'

import { StatusLabel } from '@/components/ui/status-label'
import type { Message, MessageStatus } from '@/domain/message'
import { useReplyState } from '@/hooks/use-live-reply'
import type { ColorName } from '@/theme/tokens'

export const STATUS_APPEARANCES: Record<MessageStatus, { label: string; color: ColorName }> = {
  queued: { label: 'Queued', color: 'secondary' },
  streaming: { label: 'Streaming', color: 'info' },
  done: { label: 'Done', color: 'success' },
  stopped: { label: 'Stopped', color: 'warning' },
  error: { label: 'Error', color: 'danger' },
}

export function StatusChip({ reply }: { reply: Message }): ReactElement {
  return <StatusLabel {...STATUS_APPEARANCES[useReplyState(reply).status]} />
}
