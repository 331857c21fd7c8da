import { useEffect, useRef, useState } from 'react';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import {
  surveyMatches,
  type Survey,
  type TextSearch,
} from '../../store/replace';

/** A search reads every note, so it waits for a pause in the typing. */
const PAUSE_MS = 200;

/** The matches of what is typed. While `settled` is false, they are those of an earlier search or an earlier text. */
export function useSurvey(typed: TextSearch) {
  const [query, setQuery] = useState(typed.query);
  const [share, setShare] = useState(0);
  const last = useRef<Survey>(undefined);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.query), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed.query]);

  const search = { ...typed, query };
  const { data, error, refetch, isFetching, isPlaceholderData } = useStoreQuery(
    ['replace', search],
    async (ws, signal) => {
      const again =
        JSON.stringify(last.current?.search) === JSON.stringify(search);
      last.current = await surveyMatches(ws, search, {
        earlier: again ? last.current : undefined,
        signal,
        onProgress: setShare,
      });
      setShare(0);
      return last.current;
    },
    {
      enabled: query !== '',
      keepPrevious: query !== '',
      structuralSharing: false,
      gcTime: 0,
    },
  );
  const current =
    data !== undefined && query === typed.query && !isPlaceholderData;
  return {
    survey: data,
    error,
    refetch,
    share,
    current,
    settled: current && !isFetching,
  };
}
