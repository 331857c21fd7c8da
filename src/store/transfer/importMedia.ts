import { LIMITS } from '../../notes/limits';
import { retargetLinks } from '../../notes/links/edit';
import { linkKey } from '../../notes/links/resolve';
import { nameKey, safeFileName } from '../../notes/names';
import { fileNameOf, folderOf, joinPath } from '../../notes/paths';
import type { NoteText, ParsedNote } from '../../notes/types';
import { type Chunks, chunksOf } from '../../platform/ports/fileStreams';
import {
  type Attachment,
  attachmentsFor,
  type Incoming,
  keepAttachment,
  openAttachment,
} from '../attachments';
import { resolverOver } from '../resolver';
import type { WorkspaceStore } from '../types';
import { checkTotalSize, type Entry } from './gather';
import { type ImportReport, orSkip, Skip } from './report';

export const bytesOf = (file: Incoming): Chunks =>
  'read' in file ? chunksOf(file) : file.chunks;

async function hasSameBytes(
  ws: WorkspaceStore,
  attachment: Attachment,
  file: Incoming,
): Promise<boolean> {
  const stored =
    attachment.bytes === file.size && (await openAttachment(ws, attachment));
  if (!stored) return false;
  let offset = 0;
  let same = true;
  await bytesOf(file)(async bytes => {
    const own = same && (await stored.read(offset, bytes.length));
    same = own && bytes.every((byte, at) => byte === own[at]);
    offset += bytes.length;
  });
  return same;
}

/** Brings along, each once, those of an import's other files that its notes refer to. */
export function mediaImporter(
  ws: WorkspaceStore,
  others: readonly Entry[],
  report: ImportReport,
) {
  const createdAt = Date.now();
  const resolveInSource = resolverOver(others);
  const brought = new Map<Entry, Attachment | undefined>();
  const added = new Map<string, Attachment>();
  const earlier = new Map<string, Attachment>();
  const leavesSeen = new Set<string>();
  let totalBytes = 0;

  /** Counts a file towards the limit of one import. */
  const weigh = (file: Incoming) => checkTotalSize((totalBytes += file.size));

  /** The attachment that the workspace had at this path, in any letter case, before the import. */
  async function earlierAt(path: string): Promise<Attachment | undefined> {
    if (!leavesSeen.has(linkKey(path))) {
      leavesSeen.add(linkKey(path));
      const namesakes = await attachmentsFor(ws.store, ws, [{ target: path }]);
      for (const one of namesakes) earlier.set(nameKey(one.path), one);
      for (const one of namesakes) earlier.set(one.path, one);
    }
    return earlier.get(path) ?? earlier.get(nameKey(path));
  }

  /** A different file that was at that path before keeps it, and this one gets a number. */
  async function store({ path, file }: Entry): Promise<Attachment> {
    if (file.size > LIMITS.attachmentBytes) throw new Skip('fileTooLarge');
    weigh(file);
    for (let n = 1; ; n++) {
      const wanted =
        n === 1
          ? path
          : joinPath(folderOf(path), safeFileName(fileNameOf(path), n));
      const holder = added.get(wanted) ?? (await earlierAt(wanted));
      if (holder && (await hasSameBytes(ws, holder, file))) return holder;
      if (holder) continue;
      const attachment = await keepAttachment(ws, file, () => wanted, {
        createdAt,
      });
      added.set(wanted, attachment);
      report.attachments++;
      return attachment;
    }
  }

  /** Gives the note's text, changed only if a link would otherwise show a file that the workspace had before. */
  async function bringFor(
    note: NoteText & { path: string; parsed: ParsedNote },
  ): Promise<string> {
    const { path, parsed } = note;
    // A link to a file of no known kind, such as [[script.py]], reads like one to a note.
    for (const link of others.length ? parsed.files.concat(parsed.links) : []) {
      const entry = resolveInSource(link, path);
      if (entry && !brought.has(entry)) {
        brought.set(
          entry,
          await orSkip(report.skipped, entry.path, () => store(entry)),
        );
      }
    }
    if (earlier.size === 0 || parsed.files.length === 0) return note.text;

    const namesakes = await attachmentsFor(ws.store, ws, parsed.files);
    const resolveHere = resolverOver(namesakes);
    return retargetLinks(note, { from: path, to: path }, link => {
      const before = resolveInSource(link, path);
      const after = before && brought.get(before);
      if (!after || resolveHere(link, path)?.id === after.id) return null;
      return {
        before,
        after,
        rivals: namesakes.filter(other => other.id !== after.id),
      };
    });
  }

  return {
    weigh,
    store,
    bringFor,
    isUsed: (entry: Entry) => brought.has(entry),
  };
}

export type MediaImporter = ReturnType<typeof mediaImporter>;
