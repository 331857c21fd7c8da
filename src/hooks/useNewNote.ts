import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilter } from '../context/FilterContext';
import { useSettings } from '../context/SettingsContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { showNote } from '../navigation/go';
import { setProperty } from '../notes/header/edit';
import { emptyText } from '../notes/parts';
import type { NoteFormat, Properties } from '../notes/types';
import { addNote } from '../store/notes';
import { useAction } from './useAction';

export interface NoteStart {
  format?: NoteFormat;
  title?: string;
  properties?: Properties;
  tags?: readonly string[];
}

/** Creates a note. It takes the shared filter's folder, tags and star, so it shows where it was made. */
export function useAddNote() {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const { filter } = useFilter();
  const { defaultFormat } = useSettings().settings;
  return useCallback(
    ({
      format = defaultFormat,
      title = t('editor.untitled'),
      properties,
      tags = [],
    }: NoteStart = {}) => {
      const header = {
        ...properties,
        ...(filter.favorite && { favorite: true }),
      };
      return addNote(ws, {
        format,
        title,
        folderId: filter.folderId,
        tags: [...filter.tags, ...tags],
        text: Object.entries(header).reduce(
          (text, [key, value]) => setProperty({ format, text }, key, value),
          emptyText(format),
        ),
      });
    },
    [defaultFormat, filter, t, ws],
  );
}

/** Creates such a note and opens it. */
export function useNewNote() {
  const act = useAction();
  const add = useAddNote();
  return useCallback(
    (start?: NoteStart) =>
      void act(async () => showNote((await add(start)).id)),
    [act, add],
  );
}
