import { EXTENSIONS } from '../notes/formats';
import { withTitle } from '../notes/header/edit';
import { extensionOf, fileNameOf, folderOf } from '../notes/paths';
import { placesIn } from './places';
import type { Reader, WorkspaceStore } from './types';
import type { NoteWrite } from './write';

/** The extension of a note's file, which it keeps for as long as it keeps its format. */
export const extensionFor = (
  note: Pick<NoteWrite, 'path' | 'format'>,
  format: NoteWrite['format'],
) => (format === note.format ? extensionOf(note.path) : EXTENSIONS[format]);

const needsPlace = ({ before, path, title, deletedAt }: NoteWrite) =>
  deletedAt === null &&
  (before?.deletedAt !== null ||
    path !== before.path ||
    title !== before.title);

/** Gives each note the title and path that it asks for or, where another note has them, the next free ones. */
export async function placeAgain(
  db: Reader,
  ws: WorkspaceStore,
  writes: readonly NoteWrite[],
): Promise<NoteWrite[]> {
  const places = placesIn(db, ws);
  await places.expect(writes.filter(needsPlace));

  async function place(write: NoteWrite): Promise<NoteWrite> {
    const id = write.before?.id;
    const title = await places.takeTitle(write.title, id);
    if (title === write.title && (await places.takePath(write.path, id)))
      return write;
    const path = await places.takePathFor(
      folderOf(write.path),
      title,
      extensionOf(write.path),
      id,
    );
    const text = withTitle(write, title, fileNameOf(path), write.title);
    return { ...write, title, path, text, parsed: undefined };
  }

  const placed = [];
  for (const write of writes)
    placed.push(needsPlace(write) ? await place(write) : write);
  return placed;
}
