import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilter } from '../context/FilterContext';
import { useSettings } from '../context/SettingsContext';
import { showNote } from '../navigation/go';
import { setProperty } from '../notes/header/edit';
import { emptyText } from '../notes/parts';
import type { NoteFormat } from '../notes/types';
import { addNote } from '../store/notes';
import { useAction } from './useAction';

interface Start {
  format?: NoteFormat;
  title?: string;
  properties?: Record<string, string>;
  tags?: readonly string[];
}

/** Creates a note and opens it. The note takes the shared filter's folder, tags and star, so it shows where it was made. */
export function useNewNote() {
  const { t } = useTranslation();
  const act = useAction();
  const { filter } = useFilter();
  const { defaultFormat } = useSettings().settings;
  return useCallback(
    ({
      format = defaultFormat,
      title = t('editor.untitled'),
      properties,
      tags = [],
    }: Start = {}) =>
      void act(async ws => {
        const header = {
          ...properties,
          ...(filter.favorite && { favorite: true }),
        };
        const { id } = await addNote(ws, {
          format,
          title,
          folderId: filter.folderId,
          tags: [...filter.tags, ...tags],
          text: Object.entries(header).reduce(
            (text, [key, value]) => setProperty({ format, text }, key, value),
            emptyText(format),
          ),
        });
        showNote(id);
      }),
    [act, defaultFormat, filter, t],
  );
}
