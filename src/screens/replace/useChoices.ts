import { useMemo, useState } from 'react';
import type { MatchedNote, Survey } from '../../store/replace';
import { toggled } from '../../utils/toggled';

const untouched = {
  skipped: [] as string[],
  allLinks: false,
  flipped: [] as string[],
};

/** A note that gains or loses a match in a link loses its ticks, which might otherwise pass to other links. */
const linkKey = (note: MatchedNote, nth: number | '') =>
  `${note.id} ${note.inLinks} ${nth}`;

/** What Replace all is to change: each match outside links in the notes left ticked, and the links that were ticked. */
export function useChoices(survey: Survey | undefined) {
  const searched = JSON.stringify(survey?.search);
  const [made, setMade] = useState({ searched, ...untouched });

  return useMemo(() => {
    const { skipped, allLinks, flipped } =
      made.searched === searched ? made : untouched;
    const change = (changes: Partial<typeof untouched>) =>
      setMade({ searched, skipped, allLinks, flipped, ...changes });
    const includes = (note: MatchedNote) => !skipped.includes(note.id);
    function countIn(note: MatchedNote) {
      const flips = flipped.filter(key =>
        key.startsWith(linkKey(note, '')),
      ).length;
      return note.inText + (allLinks ? note.inLinks - flips : flips);
    }
    const notes =
      survey?.notes.filter(note => includes(note) && countIn(note) > 0) ?? [];
    return {
      notes,
      count: notes.reduce((sum, note) => sum + countIn(note), 0),
      allLinks,
      includes,
      isTicked: (note: MatchedNote, nth: number) =>
        allLinks !== flipped.includes(linkKey(note, nth)),
      toggleNote: (note: MatchedNote) =>
        change({ skipped: toggled(skipped, note.id) }),
      toggleLink: (note: MatchedNote, nth: number) =>
        change({ flipped: toggled(flipped, linkKey(note, nth)) }),
      tickLinks: (all: boolean) => change({ allLinks: all, flipped: [] }),
    };
  }, [made, searched, survey]);
}

export type Choices = ReturnType<typeof useChoices>;
