import { createContext } from 'react'
import type { View } from 'react-native'

import type { PassageRanges } from '@/domain/markdown/passage'
import { lightTheme, type Theme } from '@/theme/tokens'

/** One subscription to the theme and the font scale serves every node of a document. */
export interface MarkdownContextValue {
  theme: Theme
  fontScale: number
  passageRanges: PassageRanges | null
  onHighlightLayout?: (view: View) => void
  onShareCode?: (code: string) => void
}

export const MarkdownContext = createContext<MarkdownContextValue>({
  theme: lightTheme,
  fontScale: 1,
  passageRanges: null,
})

/** Separate from `MarkdownContext`, so that the end of a stream renders no finished node again. */
export const CursorColorContext = createContext<string | undefined>(undefined)
