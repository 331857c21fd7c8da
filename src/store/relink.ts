import { withoutNoteExtension } from '../notes/formats';
import {
  type PathChange,
  retargetLinks,
  targetAfter,
  targetsIn,
} from '../notes/links/edit';
import { meansNote } from '../notes/links/references';
import { candidateKeys } from '../notes/links/resolve';
import { fileNameOf, folderOf, resolvePath } from '../notes/paths';
import type { LinkTarget } from '../notes/types';
import { attachmentsFor } from './attachments';
import { loadNotes } from './noteRows';
import { candidatesFor, leavesOf, resolverOver } from './resolver';
import { inBatches, LIST, list } from './sql';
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

const AT_ONCE = 100;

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
const carriedAlong = (
  { kind, target }: LinkTarget,
  { from, to }: PathChange,
) => {
  if (kind === 'wiki' || from === to) return null;
  const [before, after] = [from, to].map(path =>
    resolvePath(folderOf(path), target),
  );
  return before && after
    ? { before: { path: before }, after: { path: after } }
    : null;
};

/** The links that lead to these notes, or to a namesake which they might draw to themselves from their new places. */
const linksNear = (
  db: Reader,
  ws: WorkspaceStore,
  moves: readonly (Spot & { key: number })[],
) =>
  db.all<LinkTarget & { id: string; path: string }>(
    `SELECT n.id, n.path, l.kind, l.target_title AS target FROM (
       SELECT source, kind, target_title FROM links WHERE target IN ${LIST}
       UNION SELECT source, kind, target_title FROM links WHERE workspace = ? AND leaf IN ${LIST} AND +target IS NOT NULL
     ) l CROSS JOIN notes n ON n.key = l.source`,
    [
      list(moves.map(note => note.key)),
      ws.key,
      list(moves.flatMap(candidateKeys)),
    ],
  );

const usersOf = (db: Reader, ws: WorkspaceStore, files: readonly Spot[]) =>
  db.all<{ id: string }>(
    `SELECT id FROM notes WHERE key IN (SELECT note FROM media_uses WHERE workspace = ? AND leaf IN ${LIST})`,
    [ws.key, leavesOf(namesOf(files))],
  );

const untouched = (write: NoteWrite) => ({ write, relinked: false });

/** A trip to the database lets input and drawing have their turn. */
const eachInTurn = <Item, Result>(
  db: Reader,
  items: readonly Item[],
  work: (item: Item) => Result,
) =>
  inBatches(items, batch => db.batch([]).then(() => batch.map(work)), AT_ONCE);

const namesOf = (spots: readonly Spot[]) =>
  spots.flatMap(({ path, title = path }) => [
    { target: path },
    { target: title },
  ]);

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
  if (moves.length + files.length === 0) return writes.map(untouched);

  const outgoing = await eachInTurn(db, writes, targetsIn);
  const incoming = await linksNear(db, ws, moves);
  const links = outgoing.flat().concat(incoming);
  const fileLinks = links.filter(link => !meansNote(link));
  const trackNote = tracker(
    await candidatesFor(db, ws, [
      ...links.filter(meansNote),
      ...namesOf(moves),
    ]),
    moves.filter(note => note.deletedAt === null),
    rewriteLinks,
  );
  const trackFile = tracker(
    await attachmentsFor(db, ws, [...fileLinks, ...namesOf(files)]),
    files,
    true,
  );
  const changeOf = (link: LinkTarget, way: PathChange) =>
    (meansNote(link) ? trackNote : trackFile)(link, way) ??
    (leaveUnresolved ? carriedAlong(link, way) : null);
  const mustChange = (link: LinkTarget, way: PathChange) =>
    targetAfter(link, way, changeOf(link, way)) !== link.target;

  function relink(write: NoteWrite, targets?: LinkTarget[]) {
    const way = { from: write.before?.path ?? write.path, to: write.path };
    if (targets && !targets.some(link => mustChange(link, way)))
      return untouched(write);
    const text = retargetLinks(write, way, link => changeOf(link, way));
    return text === write.text
      ? untouched(write)
      : { write: { ...write, text, parsed: undefined }, relinked: true };
  }

  const sources = new Set(
    [
      ...incoming.filter(link =>
        mustChange(link, { from: link.path, to: link.path }),
      ),
      ...(await usersOf(db, ws, files)),
    ].map(note => note.id),
  );
  for (const { before } of writes) sources.delete(before?.id ?? '');
  const others = await inBatches(
    [...sources],
    async ids =>
      (await loadNotes(db, ws, ids))
        .map(note => relink(rewriteOf(note, {})))
        .filter(({ relinked }) => relinked),
    AT_ONCE,
  );
  const own = await eachInTurn(db, [...writes.keys()], n =>
    relink(writes[n], outgoing[n]),
  );
  return own.concat(others);
}
