import moment from 'moment';
import { dayInName } from '../notes/days';
import { formatOf, withoutNoteExtension } from '../notes/formats';
import { nameKey, noteTitle } from '../notes/names';
import { parseNote } from '../notes/parse';
import { extensionOf, fileNameOf, folderOf } from '../notes/paths';
import type { ParsedNote } from '../notes/types';
import { placesIn } from './places';
import { inBatches } from './sql';
import type { Note, Transaction, WorkspaceStore } from './types';
import { type NoteWrite, writeNotes } from './write';

export interface NoteFile {
  /** Ends in the extension of a note. */
  path: string;
  text: string;
  modifiedAt?: number | null;
  /** Saves parsing `text` again. */
  parsed?: ParsedNote;
}

export function writeForFile({
  path,
  text,
  modifiedAt,
  ...file
}: NoteFile): NoteWrite {
  const format = formatOf(path)!;
  const parsed = file.parsed ?? parseNote({ format, text });
  const updatedAt = modifiedAt ?? Date.now();
  const day = dayInName(path) ?? parsed.createdDay;
  // Noon is on that day still after a journey across many time zones.
  const createdAt = day ? moment(day).hour(12).valueOf() : updatedAt;
  const title = noteTitle(path, parsed.headerTitle);
  return {
    before: null,
    path,
    title,
    format,
    text,
    parsed,
    createdAt,
    updatedAt,
    deletedAt: null,
  };
}

/** Joplin dates every file by the export, and writes a note's own last change in its header. */
function withOwnTime(file: NoteFile): NoteFile {
  const { path, text } = file;
  const parsed = file.parsed ?? parseNote({ format: formatOf(path)!, text });
  const { updated } = parsed.properties;
  const stated =
    typeof updated === 'string' && /^[\d-]{10} [\d:]{8}Z$/.test(updated)
      ? Date.parse(updated.replace(' ', 'T'))
      : NaN;
  return { ...file, parsed, modifiedAt: stated || file.modifiedAt };
}

/**
 * Gives the function that makes notes of one source's files, a batch at a time and in order. A later namesake gets a
 * number in its title. A file keeps its name, unless a note from elsewhere has that path.
 */
export function fileTaker(ws: WorkspaceStore) {
  const taken = new Set<string>();
  const takenKeys = new Set<string>();
  const titleNumbers = new Map<string, number>();

  return async (
    tx: Transaction,
    files: readonly NoteFile[],
  ): Promise<Note[]> => {
    const writes = files.map(withOwnTime).map(writeForFile);
    const places = placesIn(tx, ws, titleNumbers);
    await places.expect(writes);
    for (const write of writes) {
      const { path } = write;
      write.title = await places.takeTitle(write.title);
      // Moss.md and moss.md from one source are two files, and stay so.
      const twin = takenKeys.has(nameKey(path)) && !taken.has(path);
      if (!twin && !(await places.takePath(path))) {
        const stem = withoutNoteExtension(fileNameOf(path));
        write.path = await places.takePathFor(
          folderOf(path),
          stem,
          extensionOf(path),
        );
      }
      taken.add(write.path);
      takenKeys.add(nameKey(write.path));
    }
    return writeNotes(tx, ws, writes);
  };
}

/** Makes a note of each file, and gives their ids. */
export function addFiles(
  ws: WorkspaceStore,
  files: readonly NoteFile[],
): Promise<string[]> {
  const take = fileTaker(ws);
  return inBatches(files, async batch =>
    (await ws.store.transaction(tx => take(tx, batch))).map(note => note.id),
  );
}
