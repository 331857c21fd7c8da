import fuzzysort from 'fuzzysort';
import { useTranslation } from 'react-i18next';
import { useCommands } from '../../context/CommandContext';
import type { MenuItem } from '../../context/OverlayContext';
import { useNewNote } from '../../hooks/useNewNote';
import { usePreference } from '../../hooks/usePreference';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { goTo, showNote } from '../../navigation/go';
import { nameKey } from '../../notes/names';
import { folderOf } from '../../notes/paths';
import { matchTitles } from '../../store/completion';

export interface PaletteRow extends MenuItem {
  /** The indexes of the label's characters that matched. */
  matched?: readonly number[];
}

const RECENT_NOTES = 4;
const RECENT_COMMANDS = 8;
const BEST = 10;
const RECENT_BONUS = 0.15;
const none: readonly string[] = [];

/** What to offer for the typed text. `settled` is false while the rows are still those of earlier text. */
export function usePaletteRows(typed: string) {
  const { t } = useTranslation();
  const newNote = useNewNote();
  const offered = useCommands();
  const [recent, setRecent] = usePreference('palette.recent', none);
  const wanted = typed.trim();
  const { data, isError } = useStoreQuery(
    ['palette', wanted],
    async ws => ({
      query: wanted,
      found: await matchTitles(ws, wanted, wanted ? BEST : RECENT_NOTES),
    }),
    { keepPrevious: true, structuralSharing: false, gcTime: 0 },
  );
  if (!data && !isError) return { rows: [], settled: false };
  const { query, found } = data ?? { query: wanted, found: [] };

  const notes = found.map(({ id, label, title, path, matched, score }) => ({
    icon: 'file-text' as const,
    label,
    detail: label === title ? folderOf(path) : title,
    matched,
    score,
    run: () => showNote(id),
  }));

  const commands = offered.flatMap(command => {
    const match = query
      ? fuzzysort.single(query, command.label)
      : { indexes: [], score: 0 };
    if (!match || command.disabled || command.id === 'palette') return [];
    const age = recent.indexOf(command.id);
    const bonus = age < 0 ? 0 : RECENT_BONUS * (1 - age / RECENT_COMMANDS);
    return {
      ...command,
      matched: [...match.indexes],
      score: match.score + bonus,
      run: () => {
        const latest = new Set([command.id, ...recent]);
        setRecent([...latest].slice(0, RECENT_COMMANDS));
        return command.run();
      },
    };
  });

  const bestFirst = (a: { score: number }, b: { score: number }) =>
    b.score - a.score;
  const rows: PaletteRow[] = query
    ? [...notes, ...commands].sort(bestFirst).slice(0, BEST)
    : [...notes, ...commands.sort(bestFirst)];

  if (query) {
    rows.push({
      icon: 'search',
      label: t('library.palette.search', { query }),
      run: () => goTo('Search', { query }),
    });
  }
  if (query && !found.some(note => nameKey(note.title) === nameKey(query))) {
    rows.push({
      icon: 'plus',
      label: t('library.palette.create', { query }),
      run: () => newNote({ title: query }),
    });
  }
  return { rows, settled: query === wanted };
}
