import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'

import { type ColorName, fontFamilies, typography } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography
  color?: ColorName
  font?: keyof typeof fontFamilies
}

export function AppText({
  variant = 'body',
  color = 'primary',
  font,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Text
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        font && { fontFamily: fontFamilies[font] },
        style,
      ]}
    />
  )
}
