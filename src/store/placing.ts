import { EXTENSIONS } from '../notes/formats';
import { withTitle } from '../notes/header/edit';
import { noteFileName, noteTitle, safeName } from '../notes/names';
import { extensionOf, fileNameOf, folderOf, joinPath } from '../notes/paths';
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
    let title = await places.takeTitle(write.title, id);
    if (title === write.title && (await places.takePath(write.path, id)))
      return write;
    const [folder, extension] = [folderOf(write.path), extensionOf(write.path)];
    const takeFile = () =>
      places.takePath(joinPath(folder, noteFileName(title, extension)), id);
    // A title that is its file's name takes a number that is free for both.
    for (let n = 2; safeName(title) === title && !(await takeFile()); n++) {
      title = await places.takeTitle(noteTitle(write.path, null), id, n);
    }
    const path = await places.takePathFor(folder, title, extension, id);
    const text = withTitle(write, title, fileNameOf(path), write.title);
    return { ...write, title, path, text, parsed: undefined };
  }

  const placed = [];
  for (const write of writes)
    placed.push(needsPlace(write) ? await place(write) : write);
  return placed;
}
