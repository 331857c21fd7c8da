import { withoutNoteExtension } from '../notes/formats';
import { type PathChange, retargetLinks } from '../notes/links/edit';
import { candidateKeys } from '../notes/links/resolve';
import { parseNote } from '../notes/parse';
import { fileNameOf, folderOf, resolvePath } from '../notes/paths';
import type { LinkTarget } from '../notes/types';
import { attachmentsFor } from './attachments';
import { loadNotes } from './noteRows';
import { candidatesFor, leavesOf, resolverOver } from './resolver';
import { LIST, list } from './sql';
import type { Reader, WorkspaceStore } from './types';
import { type NoteWrite, rewriteOf } from './write';

export interface Spot {
  id: string;
  path: string;
  title?: string;
  /** A note's place in the order of taking, which settles a tie between namesakes. */
  key?: number;
}

export interface RelinkOptions {
  /** Attachments that are about to move, with their new paths. */
  files?: readonly Spot[];
  /** False leaves links to a renamed note as they are. */
  rewriteLinks?: boolean;
  /** Leaves paths that lead nowhere as they are, rather than pointing at the same place. */
  leaveUnresolved?: boolean;
}

/** Tells, for a link in a note that goes `from` one path `to` another, where its target was and where it will be. */
function tracker(
  present: readonly Spot[],
  moves: readonly Spot[],
  followTitles: boolean,
) {
  const future = new Map([...present, ...moves].map(spot => [spot.id, spot]));
  const resolveNow = resolverOver(present);
  const resolveThen = resolverOver(
    [...future.values()].sort((a, b) => (a.key ?? 0) - (b.key ?? 0)),
  );
  return (link: LinkTarget, { from, to }: PathChange) => {
    const before = resolveNow(link, from);
    const after = before && future.get(before.id);
    if (!after || (!followTitles && after.title !== before.title)) return null;
    const bare = withoutNoteExtension(after.path);
    const rivals = [
      link.target,
      after.title ?? '',
      fileNameOf(bare),
      fileNameOf(after.path),
      bare,
      `/${bare}`,
    ]
      .flatMap(target => resolveThen({ kind: link.kind, target }, to) ?? [])
      .filter(winner => winner !== after);
    return { before, after, rivals };
  };
}

/** As if what the link points at had moved along with the note. */
const carriedAlong = ({ target }: LinkTarget, { from, to }: PathChange) => {
  const [before, after] = [from, to].map(path =>
    resolvePath(folderOf(path), target),
  );
  return before && after
    ? { before: { path: before }, after: { path: after } }
    : null;
};

/** Adds to the writes of notes that move or are renamed whatever keeps links working, into them and out of them. */
export async function withLinksKept(
  db: Reader,
  ws: WorkspaceStore,
  writes: readonly NoteWrite[],
  { files = [], rewriteLinks = true, leaveUnresolved = false }: RelinkOptions,
): Promise<{ write: NoteWrite; relinked: boolean }[]> {
  const moves = writes.flatMap(({ before, path, title }) =>
    before && (before.path !== path || before.title !== title)
      ? { ...before, path, title }
      : [],
  );
  if (moves.length + files.length === 0)
    return writes.map(write => ({ write, relinked: false }));

  const sources = await db.all<{ id: string }>(
    `SELECT id FROM notes WHERE key IN (
       SELECT source FROM links WHERE target IN ${LIST}
       UNION SELECT source FROM links WHERE workspace = ? AND leaf IN ${LIST} AND +target IS NOT NULL
       UNION SELECT note FROM media_uses WHERE workspace = ? AND leaf IN ${LIST})`,
    [
      list(moves.map(note => note.key)),
      ws.key,
      // Links to a namesake, which the note might draw to itself from its new place.
      list(moves.flatMap(candidateKeys)),
      ws.key,
      leavesOf(files.map(file => ({ target: file.path }))),
    ],
  );
  const own = new Set(writes.map(write => write.before?.id));
  const others = await loadNotes(
    db,
    ws,
    sources.map(({ id }) => id).filter(id => !own.has(id)),
  );
  const all = [...writes, ...others.map(note => rewriteOf(note, {}))].map(
    write => ({
      ...write,
      parsed: parseNote(write),
    }),
  );

  const trackNote = tracker(
    await candidatesFor(
      db,
      ws,
      all.flatMap(({ parsed }) => parsed.links),
    ),
    moves.filter(note => note.deletedAt === null),
    rewriteLinks,
  );
  const trackFile = tracker(
    await attachmentsFor(
      db,
      ws,
      all.flatMap(({ parsed }) => parsed.files),
    ),
    files,
    true,
  );

  return all.flatMap(write => {
    const { before, parsed } = write;
    const way = { from: before?.path ?? write.path, to: write.path };
    const fileLinks = new Set(
      parsed.files.map(file => file.kind + file.target),
    );
    const text = parsed.readOnly
      ? write.text
      : retargetLinks(
          write,
          way,
          link =>
            (fileLinks.has(link.kind + link.target) ? trackFile : trackNote)(
              link,
              way,
            ) ??
            (leaveUnresolved && link.kind === 'path'
              ? carriedAlong(link, way)
              : null),
        );
    if (text !== write.text)
      return { write: { ...write, text, parsed: undefined }, relinked: true };
    return own.has(before?.id) ? { write, relinked: false } : [];
  });
}
