import type { ReactElement } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'

import { useTheme } from '@/theme/use-theme'

/** Decorative: the text beside it names the app. The shape is that of `assets/mark.svg`. */
export function AppMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme()
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.primary} />
      <Path
        d="M30 31v22M50 31v38M70 31v12"
        stroke={colors.inverse}
        strokeWidth={13}
        strokeLinecap="round"
      />
    </Svg>
  )
}
