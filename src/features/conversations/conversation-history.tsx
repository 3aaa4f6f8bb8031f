import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { type ReactElement, useDeferredValue, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { SearchField } from '@/components/ui/search-field'
import { ErrorState, LoadingState } from '@/components/ui/state-view'
import type { ConversationSummary } from '@/domain/conversation-summary'
import { normalizeSearchQuery, type SearchResult } from '@/services/conversation-search'
import { spacing } from '@/theme/tokens'

import { formatDateGroup } from './date-labels'
import { EmptyHistory } from './empty-history'
import { GroupedList } from './grouped-list'
import { SearchResults } from './search-results'

interface ConversationHistoryProps {
  pages: UseInfiniteQueryResult<ConversationSummary[]>
  listHeader: ReactElement | null
}

function getDateHeading({ conversation }: SearchResult, today: number): string {
  return formatDateGroup(conversation.updatedAt, today)
}

export function ConversationHistory({ pages, listHeader }: ConversationHistoryProps): ReactElement {
  const [typedQuery, setTypedQuery] = useState('')
  const normalizedQuery = useDeferredValue(normalizeSearchQuery(typedQuery))

  if (pages.isLoadingError) {
    return (
      <ErrorState
        title="Your conversations couldn't be loaded"
        error={pages.error}
        onRetry={() => void pages.refetch()}
      />
    )
  }
  if (!pages.data) return <LoadingState label="Loading conversations" />
  if (pages.data.length === 0 && typedQuery === '') return <EmptyHistory />
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search" value={typedQuery} onChangeText={setTypedQuery} />
      </View>
      {normalizedQuery === '' ? (
        <GroupedList
          rows={pages.data.map((conversation) => ({ conversation }))}
          getHeading={getDateHeading}
          paging={pages}
          header={listHeader}
        />
      ) : (
        <SearchResults normalizedQuery={normalizedQuery} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})
