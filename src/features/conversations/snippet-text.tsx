import type { ReactElement } from 'react'

import { AppText } from '@/components/ui/app-text'
import type { SearchSnippet } from '@/domain/search-snippet'
import { useTheme } from '@/theme/use-theme'

export function SnippetText({ snippet }: { snippet: SearchSnippet }): ReactElement {
  const { colors } = useTheme()
  return (
    <AppText variant="compact" color="secondary" numberOfLines={2}>
      {snippet.prefix}
      <AppText variant="compact" font="medium" style={{ backgroundColor: colors.highlight }}>
        {snippet.match}
      </AppText>
      {snippet.suffix}
    </AppText>
  )
}
