import { FlashList, type FlashListRef } from '@shopify/flash-list'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { DeleteConversationSheet } from '@/components/conversation/delete-conversation-sheet'
import { AppText } from '@/components/ui/app-text'
import { TextButton } from '@/components/ui/text-button'
import type { ConversationSummary } from '@/domain/conversation-summary'
import type { SearchResult } from '@/services/conversation-search'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { ConversationRow } from './conversation-row'
import { useToday } from './use-today'

/** A string is the heading of a group. */
type ListItem = string | SearchResult

const NO_POSITION_ANCHOR = { disabled: true }

interface GroupedListProps {
  rows: SearchResult[]
  /** Consecutive rows with the same heading form a group. */
  getHeading(row: SearchResult, today: number): string
  paging: Pick<
    UseInfiniteQueryResult,
    'hasNextPage' | 'isError' | 'isFetching' | 'refetch' | 'fetchNextPage'
  >
  header?: ReactElement | null
  /** A change of this value scrolls to the top. */
  scrollResetKey?: string
}

function insertHeadings(
  rows: SearchResult[],
  getHeading: (row: SearchResult) => string,
): ListItem[] {
  const headings = rows.map(getHeading)
  return rows.flatMap((row, index) => {
    const heading = headings[index]
    return heading && heading !== headings[index - 1] ? [heading, row] : [row]
  })
}

export function GroupedList({
  rows,
  getHeading,
  paging,
  header,
  scrollResetKey,
}: GroupedListProps): ReactElement {
  const { colors } = useTheme()
  const today = useToday()
  const listRef = useRef<FlashListRef<ListItem>>(null)
  const [deletionTarget, setDeletionTarget] = useState<ConversationSummary | null>(null)
  const { hasNextPage, isError, isFetching, refetch, fetchNextPage } = paging
  // FlashList reports the end once for each `data`, also during a fetch, so the request is kept.
  const [rowCountAtEnd, setRowCountAtEnd] = useState<number | null>(null)
  const needsNextPage = rowCountAtEnd === rows.length && hasNextPage && !isFetching && !isError

  useEffect(() => {
    if (needsNextPage) void fetchNextPage()
  }, [needsNextPage, fetchNextPage])

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false })
  }, [scrollResetKey])

  return (
    <>
      <FlashList
        ref={listRef}
        data={insertHeadings(rows, (row) => getHeading(row, today))}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.conversation.id)}
        getItemType={(item) => typeof item}
        // The default anchor would leave a new conversation hidden above the first visible row.
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReachedThreshold={1}
        onEndReached={() => setRowCountAtEnd(rows.length)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <AppText variant="caption" color="secondary" role="heading" style={styles.heading}>
              {item}
            </AppText>
          ) : (
            <ConversationRow {...item} today={today} onDelete={setDeletionTarget} />
          )
        }
        ListHeaderComponent={header}
        ListFooterComponent={
          <View style={styles.footer}>
            {isError && (
              <TextButton
                label="This list couldn't be updated. Try again"
                onPress={() => void refetch()}
              />
            )}
            {hasNextPage && !isError && (
              <ActivityIndicator
                accessible
                accessibilityLabel="Loading more"
                color={colors.secondary}
              />
            )}
          </View>
        }
      />
      {deletionTarget && (
        <DeleteConversationSheet
          conversation={deletionTarget}
          onClose={() => setDeletionTarget(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  footer: { alignItems: 'center', padding: spacing.lg },
})
