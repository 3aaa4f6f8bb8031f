import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'

import { ErrorState, LoadingState, StateView } from '@/components/ui/state-view'
import { useServices } from '@/hooks/use-services'
import {
  FIRST_SEARCH_CURSOR,
  searchConversations,
  type SearchResult,
} from '@/services/conversation-search'
import { queryKeys } from '@/services/query-keys'

import { GroupedList } from './grouped-list'

function getResultHeading(result: SearchResult): string {
  return result.messageMatch ? 'In messages' : 'In titles'
}

export function SearchResults({ normalizedQuery }: { normalizedQuery: string }): ReactElement {
  const services = useServices()
  const isFocused = useIsFocused()
  // Reading `signal` makes the query abort when the text changes or this component unmounts.
  const search = useInfiniteQuery({
    queryKey: [...queryKeys.conversationList, 'search', normalizedQuery],
    queryFn: ({ pageParam, signal }) =>
      searchConversations(services, normalizedQuery, pageParam, signal),
    initialPageParam: FIRST_SEARCH_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
    placeholderData: keepPreviousData,
    enabled: isFocused,
  })

  if (search.data && search.data.length > 0) {
    return (
      <GroupedList
        rows={search.data}
        getHeading={getResultHeading}
        paging={search}
        scrollResetKey={normalizedQuery}
      />
    )
  }
  if (search.isError) {
    return (
      <ErrorState
        title="The search didn't finish"
        error={search.error}
        onRetry={() => void search.refetch()}
      />
    )
  }
  if (search.isPending || search.isPlaceholderData) return <LoadingState label="Searching" />
  return (
    <StateView icon={SearchX} title="No matches" message="Try fewer words, or another spelling." />
  )
}
