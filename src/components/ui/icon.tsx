import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import type { ColorName } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

interface IconProps {
  glyph: LucideIcon
  size?: number
  color?: ColorName
  isFilled?: boolean
}

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({
  glyph: Glyph,
  size = 18,
  color = 'primary',
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Glyph aria-hidden size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
  )
}
