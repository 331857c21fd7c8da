import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useAction } from '../../hooks/useAction';
import { useRename } from '../../hooks/useRename';
import { acceptChoices, dismissTags } from '../../store/suggestAccept';
import type { Note } from '../../store/types';
import type { Suggestions } from '../../suggest/appraise';
import { firstChoice, keptInPlace, type Choice } from '../../suggest/choice';

const NONE: Suggestions = { tags: [], titles: [] };

/** The last part of the key of a sentence about a choice. */
export function extentOf({ title, tags }: Choice) {
  if (tags.length === 0) return title ? 'title' : 'nothing';
  return title ? 'both' : 'tags';
}

/** What is ticked in the sheet, and what can be done with it. */
export function useChoice(note: Note, latest = NONE) {
  const { t } = useTranslation();
  const session = useEditorSession();
  const act = useAction();
  const askAboutLinks = useRename();
  const [made, setMade] = useState<{ choice: Choice; from: Suggestions }>();
  const [dismissed, setDismissed] = useState<readonly string[]>([]);

  const all = made ? keptInPlace(made.from, latest, made.choice) : latest;
  const offers = {
    ...all,
    tags: all.tags.filter(({ tag }) => !dismissed.includes(tag)),
  };
  const ticked = made?.choice ?? firstChoice(all, note.title);
  const choice = {
    ...ticked,
    tags: ticked.tags.filter(tag => !dismissed.includes(tag)),
  };

  return {
    offers,
    choice,
    choose: (next: Choice) => setMade({ choice: next, from: all }),

    dismiss: (tags: readonly string[]) =>
      act(
        async ws => {
          const { undo } = await dismissTags(ws, note.id, tags);
          setDismissed(before => [...before, ...tags]);
          return {
            undo: () =>
              undo().then(() =>
                setDismissed(before =>
                  before.filter(tag => !tags.includes(tag)),
                ),
              ),
          };
        },
        t('suggest.dismissed', { count: tags.length, tag: tags[0] }),
      ),

    /** Resolves to whether the note was changed. */
    accept: async () => {
      const rewriteLinks =
        choice.title !== null && (await askAboutLinks(note, choice.title));
      if (rewriteLinks === null) return false;
      session.touch();
      const edited = await act(
        ws => acceptChoices(ws, new Map([[note.id, choice]]), { rewriteLinks }),
        t(`suggest.accepted.${extentOf(choice)}`, {
          count: choice.tags.length,
        }),
      );
      return edited !== undefined;
    },
  };
}
