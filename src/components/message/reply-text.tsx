import { type ReactElement, use, useDeferredValue } from 'react'
import type { View } from 'react-native'

import { Markdown } from '@/components/markdown/markdown'
import { isPending, type Message } from '@/domain/message'
import { useActionRunner } from '@/hooks/use-action-runner'
import { useReplyContent } from '@/hooks/use-live-reply'
import { useTheme } from '@/theme/use-theme'

import { InViewContext } from './in-view-context'
import { RenderBoundary } from './render-boundary'

export interface HighlightProps {
  highlight?: string
  onHighlightLayout?(view: View): void
}

/** The only component that renders for each published delta of its reply. */
export function ReplyText({
  reply,
  ...highlightProps
}: { reply: Message } & HighlightProps): ReactElement | null {
  const { providerColors } = useTheme()
  const runAction = useActionRunner()
  const isInView = use(InViewContext)
  const isCheckpointEnough = !isInView && reply.status === 'streaming'
  const latestText = useReplyContent(reply, (content) =>
    isCheckpointEnough ? reply.text : content.text,
  )
  // Deferred, so that React pauses a long render for a tap, a keystroke or a frame.
  const text = useDeferredValue(latestText)
  const isStreaming = useDeferredValue(isPending(reply.status))
  if (text === '') return null
  return (
    <RenderBoundary text={text}>
      <Markdown
        {...highlightProps}
        text={text}
        isStreaming={isStreaming}
        cursorColor={providerColors[reply.providerId]}
        onShareCode={(code) =>
          runAction(({ dependencies }) => dependencies.shareSheet.shareText(code))
        }
      />
    </RenderBoundary>
  )
}
