import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebouncedValue } from '../../services/useDebouncedValue';
import { useServices } from '../../services/Services';
import {
  findMatchingRowIds,
  getSearchResults,
  type SearchResult,
} from '../searchRepository';
import { LISTS_KEY } from './queryClient';

const DEBOUNCE_MS = 250;
const PAGE_SIZE = 20;

export interface SongSearch {
  /** The query that `results` answer; empty until a search has completed. */
  query: string;
  results: SearchResult[];
  matchCount: number;
  isError: boolean;
  retry: () => void;
  loadNextPage: () => void;
}

/** Searches the archive for `text` once typing pauses. */
export function useSongSearch(text: string): SongSearch {
  const { database } = useServices();
  const typedQuery = text.trim();
  // Clearing the field takes effect at once.
  const query = useDebouncedValue(typedQuery, typedQuery ? DEBOUNCE_MS : 0);
  const search = useInfiniteQuery({
    queryKey: [LISTS_KEY, 'search', query],
    queryFn: async ({ pageParam: startIndex }) => {
      const rowIds = await findMatchingRowIds(database, query);
      const pageRowIds = rowIds.slice(startIndex, startIndex + PAGE_SIZE);
      const results = await getSearchResults(database, query, pageRowIds);
      return { query, matchCount: rowIds.length, results };
    },
    initialPageParam: 0,
    getNextPageParam: (page, _pages, startIndex) =>
      startIndex + PAGE_SIZE < page.matchCount ? startIndex + PAGE_SIZE : null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const pages = search.data?.pages;
  const results = useMemo(
    () => pages?.flatMap(page => page.results) ?? [],
    [pages],
  );
  return {
    query: pages?.[0]?.query ?? '',
    results,
    matchCount: pages?.[0]?.matchCount ?? 0,
    isError: search.isError,
    retry: () => search.refetch(),
    loadNextPage: () => search.fetchNextPage({ cancelRefetch: false }),
  };
}
