import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/appContext';
import type { RoutingService } from '../../services/types';

const DEBOUNCE_DELAY_MS = 300;

async function fetchPlaces(routing: RoutingService, query: string, signal: AbortSignal) {
  const result = await routing.searchPlaces(query, signal);
  if (result.status === 'failed') {
    throw new Error(`searchPlaces failed: ${result.failure}`);
  }
  return result.value;
}

/**
 * Searches once `query` has been unchanged for `DEBOUNCE_DELAY_MS`. Responses are keyed by query,
 * so a late one never replaces a newer one. `places` keeps the previous matches while searching.
 */
export function usePlaceSearch(query: string) {
  const { routing } = useServices();
  const [debouncedQuery, setDebouncedQuery] = useState<string | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [query]);

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['places', debouncedQuery],
    queryFn: debouncedQuery
      ? ({ signal }) => fetchPlaces(routing, debouncedQuery, signal)
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  return {
    places: data ?? [],
    isSearching: isFetching || query !== debouncedQuery,
    hasFailed: isError,
    retry: () => refetch(),
  };
}
