import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

import { useTheme } from '@/theme/use-theme'

export function Separator({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const { colors } = useTheme()
  return <View style={[{ backgroundColor: colors.separator, height: 1 }, style]} />
}
