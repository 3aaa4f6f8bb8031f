import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'

import { InlineText, type TextVariant } from '@/components/markdown/inline-text'
import { MarkdownContext } from '@/components/markdown/markdown-context'
import type { Run } from '@/domain/markdown/tree'
import { useTheme } from '@/theme/use-theme'

/** Shows emphasis, code and math. It is not selectable, which would swallow a tap on Android. */
export function StyledText({ runs, variant }: { runs: Run[]; variant: TextVariant }): ReactElement {
  const theme = useTheme()
  const { fontScale } = useWindowDimensions()
  return (
    <MarkdownContext value={{ theme, fontScale, passageRanges: null }}>
      <InlineText inlines={runs} variant={variant} hasCursor={false} selectable={false} />
    </MarkdownContext>
  )
}
