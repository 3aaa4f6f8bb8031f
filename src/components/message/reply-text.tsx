import type { ReactElement } from 'react'
import type { View } from 'react-native'

import { Markdown } from '@/components/markdown/markdown'
import type { Message } from '@/domain/message'
import { useActionRunner } from '@/hooks/use-action-runner'
import { useTheme } from '@/theme/use-theme'

import { RenderBoundary } from './render-boundary'
import { useDisplayedText } from './use-displayed-text'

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
  const { text, isUnfinished } = useDisplayedText(reply)
  if (text === '') return null
  return (
    <RenderBoundary text={text}>
      <Markdown
        {...highlightProps}
        text={text}
        isStreaming={isUnfinished}
        cursorColor={providerColors[reply.providerId]}
        onShareCode={(code) =>
          runAction(({ dependencies }) => dependencies.shareSheet.shareText(code))
        }
      />
    </RenderBoundary>
  )
}
