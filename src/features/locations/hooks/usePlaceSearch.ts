import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getErrorMessage } from '../../../api/errors';
import { searchPlaces, type PlaceSearchResults } from '../../../api/generated';
import { parsePlaceQuery, type PlaceQuery } from '../../../domain/coordinates';
import { truncateText } from '../../../domain/text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { resolvePosition } from '../resolvePosition';

export type SearchState =
  | { status: 'idle' | 'loading' | 'offline' }
  | { status: 'invalid' | 'failed'; message: string }
  | ({ status: 'loaded' } & PlaceSearchResults);

const DEBOUNCE_MS = 300;
const NAME_MIN_LENGTH = 2;
const NAME_MAX_LENGTH = 200;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), text ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

function getQueryFunction(query: PlaceQuery) {
  if (query.kind === 'position') {
    return async (): Promise<PlaceSearchResults> => {
      const match = await resolvePosition(query.position, query.name);
      return { results: [match], attributions: match.attributions };
    };
  }
  if (query.kind === 'name' && query.name.length >= NAME_MIN_LENGTH) {
    return ({ signal }: { signal: AbortSignal }) =>
      searchPlaces({ q: truncateText(query.name, NAME_MAX_LENGTH) }, { signal });
  }
  return skipToken;
}

/** Searches for `text`, which is a name, coordinates or a map link. */
export function usePlaceSearch(text: string): { state: SearchState; retry: () => void } {
  const isOnline = useIsOnline();
  const searchText = useDebouncedText(text.trim());
  const query = parsePlaceQuery(searchText);
  const { data, error, refetch } = useQuery({
    queryKey: ['placeSearch', searchText] as const,
    queryFn: getQueryFunction(query),
    meta: { persist: false },
    // The earlier results stay on screen while the user keeps typing a name.
    placeholderData: (previousData, previousQuery) =>
      query.kind === 'name' && previousQuery && searchText.startsWith(previousQuery.queryKey[1])
        ? previousData
        : undefined,
  });

  function getState(): SearchState {
    if (query.kind === 'invalid') {
      return { status: 'invalid', message: query.message };
    }
    if (query.kind === 'name' && query.name.length < NAME_MIN_LENGTH) {
      return { status: 'idle' };
    }
    if (data) {
      return { status: 'loaded', ...data };
    }
    if (error) {
      return isOnline
        ? { status: 'failed', message: getErrorMessage(error) }
        : { status: 'offline' };
    }
    return { status: 'loading' };
  }

  return { state: getState(), retry: () => refetch() };
}
