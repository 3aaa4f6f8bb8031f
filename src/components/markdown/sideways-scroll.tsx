import type { ReactElement } from 'react'
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native'

/**
 * Keeps a horizontal drag from the column pager around it. On Android the pager yields to a
 * scroll view under the touch that has `nestedScrollEnabled`; on iOS the innermost one wins.
 */
export function SidewaysScroll(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      nestedScrollEnabled
      directionalLockEnabled
      alwaysBounceHorizontal={false}
      tabIndex={0}
      style={styles.scroll}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
})
