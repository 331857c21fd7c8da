import { decodeNote } from '../../notes/encoding';
import {
  formatOf,
  mediaKindOf,
  withoutNoteExtension,
} from '../../notes/formats';
import { LIMITS } from '../../notes/limits';
import { linkKey } from '../../notes/links/resolve';
import { nameKey } from '../../notes/names';
import { parseNote } from '../../notes/parse';
import type { SourceFile } from '../../platform/ports/files';
import { readAll } from '../../platform/ports/fileStreams';
import { pause } from '../../utils/pause';
import { Refusal } from '../../utils/refusal';
import { depthOf } from '../folderRows';
import { LIST, list } from '../sql';
import { fileTaker, type NoteFile } from '../takeFiles';
import type { Reader, WorkspaceStore } from '../types';
import { type Entry, gather } from './gather';
import { bytesOf, mediaImporter, type MediaImporter } from './importMedia';
import { BATCH_BYTES, withinBytes } from './batches';
import { type ImportReport, orSkip, Skip, type Watch } from './report';

const READ_AT_ONCE = 25;
// Batches start small, so that progress shows at once, and grow, since each commit rewrites the same index pages.
const FIRST_BATCH = 100;
const LARGEST_BATCH = 1000;
const BREATHE_AFTER_MS = 50;

interface Run extends Watch {
  ws: WorkspaceStore;
  report: ImportReport;
  media: MediaImporter;
  take: ReturnType<typeof fileTaker>;
  /** Notes and documents in all. */
  total: number;
}

async function readNoteFile(
  { media }: Run,
  { path, file }: Entry,
): Promise<NoteFile> {
  if (file.size > LIMITS.noteBytes) throw new Skip('noteTooLarge');
  media.weigh(file);
  const bytes = await readAll(bytesOf(file));
  try {
    return { path, text: decodeNote(bytes), modifiedAt: file.modifiedAt };
  } catch {
    throw new Skip('notUtf8');
  }
}

/** Parses a note and brings its media along. */
async function prepare({ media }: Run, file: NoteFile): Promise<NoteFile> {
  if (depthOf(file.path) > LIMITS.nesting) throw new Skip('tooDeep');
  const format = formatOf(file.path)!;
  const parsed = parseNote({ format, text: file.text });
  if (parsed.warning?.reason === 'notes.warning.brokenRich') {
    throw new Skip(
      'brokenRich',
      new Refusal(parsed.warning.reason, parsed.warning.values),
    );
  }
  const text = await media.bringFor({ ...file, format, parsed });
  return text === file.text ? { ...file, parsed } : { ...file, text };
}

/** Without those that an earlier import left at their path, or beside it with a number because it was taken. */
async function newAmong(
  db: Reader,
  ws: WorkspaceStore,
  files: readonly NoteFile[],
): Promise<readonly NoteFile[]> {
  const notesAt = (condition: string, keys: string[]) =>
    db.all<NoteFile & { asked: string }>(
      `SELECT k.value AS asked, n.path, t.text FROM ${LIST} k CROSS JOIN notes n CROSS JOIN note_texts t ON t.note = n.key
       WHERE n.workspace = ? AND n.deleted_at IS NULL AND n.path_key ${condition}`,
      [list(keys), ws.key],
    );
  const stemOf = (file: NoteFile) => nameKey(withoutNoteExtension(file.path));

  const holders = await notesAt(
    '= k.value',
    files.map(file => nameKey(file.path)),
  );
  if (holders.length === 0) return files;
  const textAt = new Map(holders.map(note => [note.path, note.text]));
  const others = files.filter(file => textAt.get(file.path) !== file.text);
  const numbered = await notesAt(
    `BETWEEN k.value || ' (' AND k.value || ' )'`,
    others.filter(file => textAt.has(file.path)).map(stemOf),
  );
  const copies = new Set(numbered.map(note => `${note.asked}/${note.text}`));
  return others.filter(
    file =>
      !textAt.has(file.path) || !copies.has(`${stemOf(file)}/${file.text}`),
  );
}

/** `covered` is the number of entries that the batch stands for, skipped ones included. */
async function commit(
  run: Run,
  batch: readonly NoteFile[],
  covered: number,
): Promise<void> {
  const { ws, report, total } = run;
  const added = await ws.store.transaction(async tx =>
    run.take(tx, await newAmong(tx, ws, batch)),
  );
  report.notes += added.length;
  report.unchanged += batch.length - added.length;
  report.left -= covered;
  run.onProgress?.({ done: total - report.left, total });
}

/** Reads, parses and writes side by side: the disk, this thread and the database's each work on a different batch. */
async function takeAll(
  run: Run,
  entries: readonly Entry[],
  read: (run: Run, entry: Entry) => Promise<NoteFile>,
  atOnce: number,
): Promise<void> {
  const { skipped } = run.report;
  const readFrom = (start: number) =>
    Promise.all(
      withinBytes(
        entries.slice(start, start + atOnce),
        ({ file }) => file.size,
      ).map(entry => orSkip(skipped, entry.path, () => read(run, entry))),
    );

  let reading = readFrom(0);
  let writing = Promise.resolve();
  let breathedAt = Date.now();
  try {
    for (let next = 0; next < entries.length && !run.signal?.aborted;) {
      const start = next;
      const end = Math.min(
        entries.length,
        start + Math.min(LARGEST_BATCH, FIRST_BATCH + start),
      );
      const batch: NoteFile[] = [];
      for (
        let length = 0;
        next < end && length < BATCH_BYTES && !run.signal?.aborted;
      ) {
        const files = await reading;
        reading = readFrom((next += files.length));
        void Promise.allSettled([reading]);
        for (const file of files) {
          const prepared =
            file &&
            (await orSkip(skipped, file.path, () => prepare(run, file)));
          if (prepared) batch.push(prepared);
          length += prepared?.text.length ?? 0;
        }
        if (Date.now() - breathedAt > BREATHE_AFTER_MS) {
          // Timers alone would crawl in a background tab.
          await Promise.race([pause(), run.ws.store.first('SELECT 1')]);
          breathedAt = Date.now();
        }
      }
      await writing;
      writing = commit(run, batch, next - start);
      void Promise.allSettled([writing]);
    }
  } finally {
    await writing;
  }
}

/** Of the files that no imported note refers to: a vault's pictures, and whatever an earlier note was missing. */
async function takeLeftovers(
  { ws, report, media, signal, total }: Run,
  entries: readonly Entry[],
): Promise<void> {
  const rows = await ws.store.all<{ leaf: string }>(
    `SELECT DISTINCT leaf FROM media_uses WHERE workspace = ? AND leaf IN ${LIST}`,
    [ws.key, list(entries.map(entry => linkKey(entry.path)))],
  );
  const missed = new Set(rows.map(row => row.leaf));
  for (const entry of entries) {
    if (signal?.aborted) return;
    const { path, file } = entry;
    if (
      missed.has(linkKey(path)) ||
      (total > 0 && mediaKindOf(path) === 'image')
    ) {
      await orSkip(report.skipped, path, () => media.store(entry));
    } else {
      report.skipped.push({
        path,
        kind: file.size < 0 ? 'unreadable' : 'unused',
      });
    }
  }
}

const isDocument = ({ path }: Entry) => /[^/]\.docx$/i.test(path);

/** A Word document that no note refers to becomes a rich note. */
async function takeDocuments(run: Run, entries: readonly Entry[]) {
  if (entries.length === 0) return;
  const { readDocumentFile } = await import('./importDocument');
  run.total += entries.length;
  run.report.left += entries.length;
  await takeAll(run, entries, readDocumentFile, 1);
}

/**
 * Imports picked files, a folder or ZIPs. A bad file is named in the report and the rest go on. What has arrived stays
 * if it is cancelled or fails, and importing the same files again adds only what is missing.
 */
export async function importFiles(
  ws: WorkspaceStore,
  picked: readonly SourceFile[],
  watch: Watch = {},
): Promise<ImportReport> {
  const report: ImportReport = {
    notes: 0,
    attachments: 0,
    unchanged: 0,
    skipped: [],
    left: 0,
  };
  const entries = await gather(picked, report.skipped);
  const notes = entries.filter(entry => formatOf(entry.path));
  const others = entries.filter(entry => !formatOf(entry.path));
  const media = mediaImporter(ws, others, report);
  const run: Run = {
    ...watch,
    ws,
    report,
    media,
    take: fileTaker(ws),
    total: notes.length,
  };
  report.left = notes.length;
  watch.onProgress?.({ done: 0, total: run.total });

  try {
    await takeAll(run, notes, readNoteFile, READ_AT_ONCE);
    const unused = others.filter(entry => !media.isUsed(entry));
    await takeDocuments(run, unused.filter(isDocument));
    await takeLeftovers(
      run,
      unused.filter(entry => !isDocument(entry)),
    );
    return report;
  } catch (failure) {
    return { ...report, failure };
  }
}
