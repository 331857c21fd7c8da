import { Zip, ZipDeflate } from 'fflate';
import { encodeText } from '../../notes/encoding';
import { MEGABYTE } from '../../notes/limits';
import { safeName } from '../../notes/names';
import { joinPath } from '../../notes/paths';
import type { FileWriter } from '../../platform/ports/files';
import {
  type Chunks,
  chunksOf,
  joinBytes,
  writeAll,
} from '../../platform/ports/fileStreams';
import { ATTACHMENT, type Attachment, openAttachment } from '../attachments';
import { LIST, list } from '../sql';
import type { WorkspaceStore } from '../types';
import { readWorkspace } from '../workspaces';
import { withinBytes } from './batches';
import type { Watch } from './report';

export interface WorkspaceFile {
  path: string;
  modifiedAt: number;
  chunks: Chunks;
}

export interface ExportReport {
  notes: number;
  attachments: number;
  /** The paths of attachments whose bytes are not on this device. */
  missing: string[];
}

const PAGE = 100;
const [EARLIEST_IN_ZIP, LATEST_IN_ZIP] = [
  new Date(1980, 0, 2).getTime(),
  new Date(2099, 0, 1).getTime(),
];

async function notesAfter({ store, key }: WorkspaceStore, after: number) {
  const joined = 'notes n CROSS JOIN note_texts t ON t.note = n.key';
  const next = await store.all<{ key: number; bytes: number }>(
    `SELECT n.key, octet_length(t.text) AS bytes FROM ${joined}
     WHERE +n.workspace = ? AND n.deleted_at IS NULL AND n.key > ? ORDER BY n.key LIMIT ${PAGE}`,
    [key, after],
  );
  return store.all<{
    key: number;
    path: string;
    modifiedAt: number;
    text: string;
  }>(
    `SELECT n.key, n.path, n.updated_at AS modifiedAt, t.text FROM ${joined} WHERE n.key IN ${LIST} ORDER BY n.key`,
    [list(withinBytes(next, note => note.bytes).map(note => note.key))],
  );
}

/** Hands over each of the workspace's files in turn, with the bytes that it came with or was last saved with. */
export async function eachFile(
  ws: WorkspaceStore,
  take: (file: WorkspaceFile) => Promise<void>,
  { onProgress, signal }: Watch = {},
): Promise<ExportReport> {
  await ws.store.flush();
  // Without those that only the Trash or the history still uses.
  const attachments = await ws.store.all<Attachment>(
    `SELECT ${ATTACHMENT} FROM attachments a WHERE workspace = ? AND (
       SELECT max(u.dropped_at IS NULL AND n.deleted_at IS NULL) FROM media_uses u CROSS JOIN notes n ON n.key = u.note
       WHERE u.workspace = a.workspace AND u.leaf = a.leaf) IS NOT 0`,
    [ws.key],
  );
  const total = (await readWorkspace(ws)).noteCount + attachments.length;
  const report: ExportReport = { notes: 0, attachments: 0, missing: [] };
  const tell = () =>
    onProgress?.({ done: report.notes + report.attachments, total });

  for (let after = 0; !signal?.aborted;) {
    const notes = await notesAfter(ws, after);
    if (notes.length === 0) break;
    for (const { key, path, modifiedAt, text } of notes) {
      await take({
        path,
        modifiedAt,
        chunks: async give => give(encodeText(text)),
      });
      report.notes++;
      after = key;
    }
    tell();
  }

  for (const attachment of attachments) {
    if (signal?.aborted) break;
    const { path, createdAt } = attachment;
    const stored = await openAttachment(ws, attachment);
    if (!stored) {
      report.missing.push(path);
      continue;
    }
    await take({
      path,
      modifiedAt: createdAt,
      chunks: chunksOf(stored),
    });
    report.attachments++;
    tell();
  }
  return report;
}

/** Writes the workspace as a ZIP and closes it. Null, with nothing left behind, if it was cancelled. */
export async function exportZip(
  ws: WorkspaceStore,
  writer: FileWriter,
  watch: Watch = {},
): Promise<ExportReport | null> {
  const [{ name }, tops] = await Promise.all([
    readWorkspace(ws),
    ws.store.all<{ top: string }>(
      `SELECT DISTINCT substr(path, 1, instr(path, '/')) AS top FROM notes WHERE workspace = ? AND deleted_at IS NULL LIMIT 2`,
      [ws.key],
    ),
  ]);
  // An import drops a ZIP's single top folder, so notes that are all in one get another around it.
  const wrapper = tops.length === 1 && tops[0].top ? safeName(name) : '';
  let report: ExportReport | null = null;

  const chunks: Chunks = async give => {
    const packed: Uint8Array[] = [];
    let waiting = 0;
    const zip = new Zip((error, bytes) => {
      if (error) throw error;
      packed.push(bytes);
      waiting += bytes.length;
    });
    async function drain(atLeast: number) {
      if (waiting < atLeast) return;
      waiting = 0;
      await give(joinBytes(packed.splice(0)));
    }

    async function add({ path, modifiedAt, chunks: content }: WorkspaceFile) {
      // Media is packed already, and packing notes takes six times as long without a JIT. Entries that are not
      // deflated at all, and have their size at their end, cannot be unpacked as a stream.
      const entry = new ZipDeflate(joinPath(wrapper, path), { level: 0 });
      entry.mtime = Math.min(
        LATEST_IN_ZIP,
        Math.max(EARLIEST_IN_ZIP, modifiedAt),
      );
      zip.add(entry);
      await content(bytes => {
        entry.push(bytes);
        return drain(MEGABYTE);
      });
      entry.push(new Uint8Array(), true);
    }

    report = await eachFile(ws, add, watch);
    if (watch.signal?.aborted) throw new Error('Cancelled');
    zip.end();
    await drain(0);
  };

  try {
    await writeAll(writer, chunks);
    return report;
  } catch (error) {
    if (watch.signal?.aborted) return null;
    throw error;
  }
}
