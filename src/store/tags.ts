import { addTag, removeTag, renameTag } from '../notes/tags';
import { editNotes } from './edits';
import { noteIdsIn } from './lists';
import type { Note, WorkspaceStore } from './types';

export interface TagCount {
  name: string;
  /** Notes with this tag or one below it. */
  noteCount: number;
}

/** Every tag and every parent of one, each followed by those below it. */
export const tagCounts = (ws: WorkspaceStore) =>
  ws.store.all<TagCount>(
    `SELECT name, note_count AS noteCount FROM tags WHERE workspace = ? ORDER BY replace(name, '/', ' ')`,
    [ws.key],
  );

export const tagNotes = (
  ws: WorkspaceStore,
  ids: readonly string[],
  tag: string,
) => editNotes(ws, ids, note => addTag(note, tag));

async function editTagged(
  ws: WorkspaceStore,
  tag: string,
  edit: (note: Note) => string,
) {
  await ws.store.flush();
  const ids = await noteIdsIn(ws, { tags: [tag] });
  return editNotes(ws, ids, edit, { snapshot: true, keepTime: true });
}

/** Tags below it go along. Renaming it to a tag that exists merges the two. */
export const renameTagEverywhere = (
  ws: WorkspaceStore,
  from: string,
  to: string,
) => editTagged(ws, from, note => renameTag(note, from, to));

/** With the tags below it. */
export const removeTagEverywhere = (ws: WorkspaceStore, tag: string) =>
  editTagged(ws, tag, note => removeTag(note, tag, { nested: true }));
