import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ComponentProps, ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

type ButtonProps = Pick<ComponentProps<typeof IconButton>, 'label' | 'size' | 'color' | 'onPress'>

/** An overflow button that shows a spinner during its menu's export, and still opens the menu. */
export function ExportMenuButton({
  isExporting,
  ...props
}: ButtonProps & { isExporting: boolean }): ReactElement {
  const { colors } = useTheme()
  if (!isExporting) return <IconButton icon={Ellipsis} {...props} />
  return (
    <Touchable
      aria-label={`${props.label}, exporting`}
      onPress={props.onPress}
      style={styles.button}
    >
      <ActivityIndicator aria-hidden color={colors.secondary} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { height: MIN_TOUCH_SIZE, justifyContent: 'center', width: MIN_TOUCH_SIZE },
})
