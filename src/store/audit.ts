import { EXTENSIONS, formatOf } from '../notes/formats';
import { appendLink, retargetLinks } from '../notes/links/edit';
import { folderOf, joinPath } from '../notes/paths';
import type { LinkTarget } from '../notes/types';
import { editNotes } from './edits';
import { type Condition, filterSql } from './filter';
import { placeOfNote } from './noteRows';
import { placeFor } from './notes';
import { candidatesFor } from './resolver';
import { pageOf } from './sql';
import { targetsFor } from './targets';
import type { Page, PageRequest, WorkspaceStore } from './types';

/** Each is the condition of the index `notes_${flaw}`. */
const FLAWS = {
  untagged: `n.tags = '[]'`,
  unlinked: 'n.unlinked',
  unfiled: 'n.folder_id IS NULL',
};

export type NoteFlaw = keyof typeof FLAWS;

export type AuditList = NoteFlaw | 'unresolved';

/** The filter for the notes that have this flaw. */
export const flawed = (flaw: NoteFlaw): { where: Condition } => ({
  where: { sql: FLAWS[flaw], params: [] },
});

const UNRESOLVED =
  'FROM links l INDEXED BY links_unresolved WHERE l.target IS NULL AND l.workspace = ?';

export async function auditCounts(ws: WorkspaceStore) {
  const live = filterSql(ws);
  const [counts] = await ws.store.all<Record<AuditList, number>>(
    `SELECT (SELECT count(DISTINCT leaf) ${UNRESOLVED}) AS unresolved,
       ${Object.entries(FLAWS)
         .map(
           ([flaw, sql]) =>
             `(SELECT count(*) FROM notes n INDEXED BY notes_${flaw} WHERE ${live.sql} AND ${sql}) AS ${flaw}`,
         )
         .join()}`,
    [ws.key, ...Object.keys(FLAWS).flatMap(() => live.params)],
  );
  return counts;
}

/** A name that links give and that no note has. */
export interface MissingNote extends LinkTarget {
  leaf: string;
  /** Of the notes that link to it. */
  noteCount: number;
  /** The first of them. */
  sourceId: string;
  sourceTitle: string;
}

/** The most wanted first. */
export async function pageMissing(
  ws: WorkspaceStore,
  { after, limit = 100 }: PageRequest = {},
): Promise<Page<MissingNote>> {
  const start = Number(after?.[0] ?? 0);
  const rows = await ws.store.all<MissingNote>(
    `SELECT page.leaf, own.kind, own.target_title AS target, noteCount, n.id AS sourceId, n.title AS sourceTitle FROM (
       SELECT leaf, min(source) AS source, position, count(DISTINCT source) AS noteCount
       ${UNRESOLVED} GROUP BY leaf ORDER BY noteCount DESC, leaf LIMIT ? OFFSET ?
     ) page CROSS JOIN links own USING (source, position) CROSS JOIN notes n ON n.key = source
     ORDER BY noteCount DESC, page.leaf`,
    [ws.key, limit + 1, start],
  );
  return pageOf(rows, limit, () => [start + limit]);
}

/** Adds a link to another note at the end of a note. */
export async function linkNotes(
  ws: WorkspaceStore,
  id: string,
  otherId: string,
) {
  const [note, other] = await Promise.all(
    [id, otherId].map(one => placeOfNote(ws.store, ws, one)),
  );
  const [target] = await targetsFor(ws, [other], note.path);
  return editNotes(ws, [id], current => appendLink(current, target));
}

/** Makes every link to a missing note lead to this note instead. */
export async function redirectMissing(
  ws: WorkspaceStore,
  leaf: string,
  id: string,
) {
  await ws.store.flush();
  const after = await placeOfNote(ws.store, ws, id);
  const links = await ws.store.all<LinkTarget & { id: string }>(
    `SELECT (SELECT id FROM notes WHERE key = source) AS id, kind, target_title AS target ${UNRESOLVED} AND leaf = ?`,
    [ws.key, leaf],
  );
  const broken = new Set(links.map(link => link.id + link.kind + link.target));
  const rivals = await candidatesFor(ws.store, ws, [
    { target: after.title },
    { target: after.path },
  ]);
  return editNotes(
    ws,
    links.map(link => link.id),
    note =>
      retargetLinks(note, { from: note.path, to: note.path }, link => {
        if (!broken.has(note.id + link.kind + link.target)) return null;
        // As if the missing note had been there, and had become the other.
        const { folder, title } = placeFor(link, folderOf(note.path));
        const path = joinPath(
          folder,
          title + EXTENSIONS[formatOf(link.target) ?? 'markdown'],
        );
        return {
          before: { path, title },
          after,
          rivals: rivals.filter(rival => rival.id !== id),
        };
      }),
    { snapshot: true },
  );
}
