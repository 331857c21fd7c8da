import { useCallback } from 'react';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useObserved } from '../../hooks/useObserved';
import type { Note } from '../../store/types';
import { parsedOf } from './parsed';

/** A note's headings as rows of a table of contents, with the one being read marked. */
export function useContents(note: Note) {
  const session = useEditorSession();
  const reading = useObserved(session.heading);
  const { headings } = parsedOf(note);
  const top = headings.reduce((least, { level }) => Math.min(least, level), 6);
  return {
    rows: headings.map(({ text, level }, index) => ({
      text,
      index,
      depth: level - top,
      current: index === reading,
    })),
    jump: useCallback(
      (heading: number) => session.page.tell('jump', { heading }),
      [session],
    ),
  };
}
