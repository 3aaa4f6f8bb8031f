import type { ReactElement } from 'react'
import type { View } from 'react-native'

import { Markdown } from '@/components/markdown/markdown'
import { isPending, type Message } from '@/domain/message'
import { useActionRunner } from '@/hooks/use-action-runner'
import { useReplyContent } from '@/hooks/use-live-reply'
import { useTheme } from '@/theme/use-theme'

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
  const text = useReplyContent(reply, (content) => content.text)
  if (text === '') return null
  return (
    <RenderBoundary text={text}>
      <Markdown
        {...highlightProps}
        text={text}
        isStreaming={isPending(reply.status)}
        cursorColor={providerColors[reply.providerId]}
        onShareCode={(code) =>
          runAction(({ dependencies }) => dependencies.shareSheet.shareText(code))
        }
      />
    </RenderBoundary>
  )
}
