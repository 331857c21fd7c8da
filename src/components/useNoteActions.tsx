import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { useOverlay, type MenuItem } from '../context/OverlayContext';
import { useAction } from '../hooks/useAction';
import { moveNotes, setFavorite } from '../store/edits';
import { requireNote } from '../store/noteRows';
import { tagNotes } from '../store/tags';
import { trashNotes } from '../store/trash';
import type { NoteSummary } from '../store/types';
import ExportSheet from './export/ExportSheet';
import FolderPicker from './FolderPicker';
import TagPicker from './TagPicker';

/** Gives what can be done to some notes, as items for a menu or rows for the command table. */
export function useNoteActions() {
  const { t } = useTranslation();
  const { present } = useOverlay();
  const act = useAction();

  return useCallback(
    (ids: string[], favorite: boolean) => {
      const count = ids.length;
      return {
        favorite: {
          icon: favorite ? 'star-off' : 'star',
          label: t(`library.note.${favorite ? 'unfavorite' : 'favorite'}`),
          run: () => act(ws => setFavorite(ws, ids, !favorite)),
        },
        tag: {
          icon: 'tag',
          label: t('library.note.tag'),
          run: () =>
            present(close => (
              <TagPicker
                canCreate
                title={t('library.note.tag')}
                onClose={close}
                onPick={tag =>
                  void act(
                    ws => tagNotes(ws, ids, tag),
                    t('library.note.tagged', { count, tag }),
                  )
                }
              />
            )),
        },
        move: {
          icon: 'folder-input',
          label: t('library.note.move'),
          run: () =>
            present(close => (
              <FolderPicker
                canCreate
                title={t('library.note.move')}
                rootLabel={t('library.folder.none')}
                onClose={close}
                onPick={folderId =>
                  void act(
                    ws => moveNotes(ws, ids, folderId),
                    t('library.note.moved', { count }),
                  )
                }
              />
            )),
        },
        trash: {
          icon: 'trash-2',
          label: t('library.note.trash'),
          danger: true,
          divided: true,
          run: () =>
            act(
              ws => trashNotes(ws, ids),
              t('library.note.trashed', { count }),
            ),
        },
      } satisfies Record<string, MenuItem>;
    },
    [act, present, t],
  );
}

/** Opens a note's context menu, with the caller's own items first. */
export function useNoteMenu() {
  const { t } = useTranslation();
  const { menu, present } = useOverlay();
  const act = useAction();
  const actionsFor = useNoteActions();
  return useCallback(
    (
      { id, title, favorite }: NoteSummary,
      from?: GestureResponderEvent,
      own: MenuItem[] = [],
    ) => {
      const { trash, ...actions } = actionsFor([id], favorite);
      const send: MenuItem = {
        icon: 'share',
        label: t('export.command'),
        run: () =>
          act(async ws => {
            const note = await requireNote(ws.store, ws, id);
            present(close => (
              <ExportSheet visible note={note} onClose={close} />
            ));
          }),
      };
      menu({
        title,
        from,
        items: [...own, ...Object.values(actions), send, trash],
      });
    },
    [act, actionsFor, menu, present, t],
  );
}
