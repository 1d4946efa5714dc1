import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { searchLocalities, type LocalityResponse } from '../api/generated';

const DEBOUNCE_DELAY_MS = 350;
const MIN_QUERY_LENGTH = 2;

export interface PlaceSearch {
  text: string;
  /** The chosen place; null while the search is from the device's location. */
  place: LocalityResponse | null;
  /** True while `text` is a query that has not been resolved to a place. */
  isChoosing: boolean;
  /** Undefined until the server has answered. */
  suggestions: LocalityResponse[] | undefined;
  error: unknown;
  changeText: (text: string) => void;
  submitQuery: () => void;
  choosePlace: (place: LocalityResponse | null) => void;
}

function buildQueryOptions(query: string): UseQueryOptions<LocalityResponse[]> {
  return {
    queryKey: ['localities', query],
    staleTime: Infinity,
    queryFn: async ({ signal }) => (await searchLocalities({ query: { query }, signal })).data,
  };
}

/** Returns the place that a query denotes, or undefined if the user has to choose. */
function findUnambiguousPlace(matches: LocalityResponse[]): LocalityResponse | undefined {
  const exactMatches = matches.filter((match) => match.isExactMatch);
  const candidates = exactMatches.length > 0 ? exactMatches : matches;
  return candidates.length === 1 ? candidates[0] : undefined;
}

export function usePlaceSearch(): PlaceSearch {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [place, setPlace] = useState<LocalityResponse | null>(null);
  const submittedText = useRef<string | null>(null);
  const queryClient = useQueryClient();
  const typedQuery = text.trim();
  const isChoosing = place === null && typedQuery.length >= MIN_QUERY_LENGTH;

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typedQuery), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);

  const matches = useQuery({ ...buildQueryOptions(typedQuery), enabled: isChoosing && query === typedQuery });

  const choosePlace = (chosenPlace: LocalityResponse | null): void => {
    submittedText.current = null;
    setPlace(chosenPlace);
    setText(chosenPlace?.name ?? '');
  };
  const changeText = (nextText: string): void => {
    submittedText.current = null;
    setPlace(null);
    setText(nextText);
  };
  const submitQuery = (): void => {
    if (!isChoosing) return;
    submittedText.current = text;
    const options = buildQueryOptions(typedQuery);
    // A failure reaches the screen through `matches.error`.
    void queryClient.prefetchQuery(options).then(() => {
      const match = findUnambiguousPlace(queryClient.getQueryData(options.queryKey) ?? []);
      if (match && submittedText.current === text) choosePlace(match);
    });
  };

  return {
    text,
    place,
    isChoosing,
    suggestions: matches.data,
    error: matches.error,
    changeText,
    submitQuery,
    choosePlace,
  };
}
