import { contentOf } from '../editing/content';
import {
  headerParts,
  mediaOf,
  titled,
  type DocumentFile,
  type NoteDocument,
} from '../export/document';
import { noteTree } from '../export/tree/noteTree';
import type { NoteContent, NoteTree, Reference } from '../export/tree/parts';
import { headerTags } from '../notes/header/fields';
import { readHeader } from '../notes/header/read';
import { headerOf } from '../notes/parts';
import type { LinkTarget } from '../notes/types';
import { Refusal } from '../utils/refusal';
import { openAttachment, resolveAttachments } from './attachments';
import { resolveLinks } from './links';
import { readNote } from './notes';
import { grouped } from './resolver';
import type { Note, WorkspaceStore } from './types';

const keyOf = (from: string, { kind, target }: LinkTarget) =>
  `${from} ${kind} ${target}`;

/** What each link leads to, under its key. Those of one note are asked for together. */
async function resolveAll<Found>(
  ws: WorkspaceStore,
  links: readonly Reference[],
  resolve: (
    ws: WorkspaceStore,
    from: string,
    links: Reference[],
  ) => Promise<Found[]>,
) {
  const results = new Map<string, Found>();
  for (const [from, own] of grouped(links, link => [link.from])) {
    const found = await resolve(ws, from, own);
    own.forEach((link, n) => results.set(keyOf(from, link), found[n]));
  }
  return results;
}

/** The note as it is now, with what was typed a moment ago. */
export async function currentNote(
  ws: WorkspaceStore,
  id: string,
): Promise<Note> {
  await ws.store.flush();
  const note = await readNote(ws, id);
  if (!note) throw new Refusal('export.refused.gone');
  return note;
}

/** A note with those that it embeds. Each round of reading brings to light the next level of them. */
export async function readTree(
  ws: WorkspaceStore,
  note: Note,
): Promise<NoteTree> {
  const own = { id: note.id, ...contentOf(note) };
  const ids = new Map<string, string | null>();
  const contents = new Map<string, NoteContent | null>();
  for (;;) {
    const unknown: Reference[] = [];
    const tree = noteTree(own, {
      noteBehind(from, link) {
        const key = keyOf(from, link);
        if (!ids.has(key)) unknown.push({ ...link, from });
        return ids.get(key);
      },
      embeddedNote: id => contents.get(id),
    });
    if (unknown.length === 0) return tree;
    for (const [key, found] of await resolveAll(ws, unknown, resolveLinks)) {
      ids.set(key, found?.id ?? null);
      if (!found || contents.has(found.id)) continue;
      const embedded = await readNote(ws, found.id);
      contents.set(found.id, embedded && contentOf(embedded));
    }
  }
}

async function openFiles(ws: WorkspaceStore, tree: NoteTree) {
  const links = mediaOf(tree).flatMap(({ place, to }) =>
    place === 'workspace' ? to : [],
  );
  const byLink = new Map<string, DocumentFile | undefined>();
  const byId = new Map<string, DocumentFile>();
  for (const [key, found] of await resolveAll(ws, links, resolveAttachments)) {
    if (!found) continue;
    const file = !byId.has(found.id) && (await openAttachment(ws, found));
    if (file) byId.set(found.id, { ...file, mime: found.mime });
    byLink.set(key, byId.get(found.id));
  }
  return byLink;
}

/** Gathers all that a note shows. Its media files are found, but not read. */
export async function readDocument(
  ws: WorkspaceStore,
  note: Note,
  { withProperties = true } = {},
): Promise<NoteDocument> {
  const tree = await readTree(ws, note);
  const files = await openFiles(ws, tree);
  const header = readHeader(withProperties ? headerOf(note) : null);
  return {
    title: note.title,
    tree: titled(
      tree,
      note.title,
      headerParts(headerTags(header), header.properties),
    ),
    fileOf: (from, link) => files.get(keyOf(from, link)),
  };
}
