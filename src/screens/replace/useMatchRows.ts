import { useMemo, useState } from 'react';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import {
  previewMatches,
  type MatchedNote,
  type MatchPreview,
  type Survey,
} from '../../store/replace';

/** A note's card is several rows of the list, since one note may have thousands of matches. */
export type MatchRow = { note: MatchedNote } & (
  | { kind: 'title' | 'links' }
  | { kind: 'match' | 'link'; match: MatchPreview }
  | { kind: 'end'; unshown: number }
);

const FIRST_NOTES = 20;
const FIRST_MATCHES = 3;
const MORE_MATCHES = 200;

function rowsOf(note: MatchedNote, matches: MatchPreview[]): MatchRow[] {
  return [
    { kind: 'title', note },
    ...matches.flatMap((match): MatchRow[] => [
      ...(match.inLink && match.nth === 0
        ? [{ kind: 'links' as const, note }]
        : []),
      { kind: match.inLink ? 'link' : 'match', note, match },
    ]),
    { kind: 'end', note, unshown: note.inText + note.inLinks - matches.length },
  ];
}

/** Previews of a survey's matches, read as the list is scrolled. */
export function useMatchRows({ search, notes }: Survey) {
  const [length, setLength] = useState(FIRST_NOTES);
  const [more, setMore] = useState<Record<string, number | undefined>>({});
  const shown = useMemo(() => notes.slice(0, length), [length, notes]);
  const least = search.noteId ? MORE_MATCHES : FIRST_MATCHES;
  const query = useStoreQuery(
    [
      'replace.previews',
      search,
      more,
      shown.map(note => `${note.key} ${note.revision}`).join(),
    ],
    async ws => {
      const previews = await previewMatches(
        ws,
        search,
        shown.map(note => note.id),
        id => least + (more[id] ?? 0),
      );
      return {
        search,
        rows: shown.flatMap(note => rowsOf(note, previews.get(note.id) ?? [])),
      };
    },
    // A change comes here through the survey, as another key.
    {
      keepPrevious: true,
      structuralSharing: false,
      staleAfter: () => false,
      gcTime: 0,
    },
  );
  return {
    query,
    loadMore: () =>
      setLength(Math.max(FIRST_NOTES, Math.min(notes.length, length * 2))),
    showMore: ({ id }: MatchedNote) =>
      setMore({ ...more, [id]: (more[id] ?? 0) + MORE_MATCHES }),
  };
}
