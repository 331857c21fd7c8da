import { randomBytes } from 'node:crypto';
import { fileNameOf, folderOf, joinPath } from '../../src/notes/paths';

export interface Revision {
  id: string;
  bytes: Buffer;
}

export interface Item {
  id: string;
  parent: string;
  name: string;
  /** Oldest first. A folder has none. */
  revisions: Revision[];
  trashed: boolean;
}

/** One line of the change log: an item as it became, and the path that it had before. */
export interface Change {
  item: Item;
  formerPath: string | null;
}

export const ROOT = 'top';
export const token = () => randomBytes(9).toString('hex');
export const headOf = (item: Item) => item.revisions.at(-1);

/** One account's files, which each stand-in shows through its own API. `history` brings an earlier tree back. */
export function createTree(
  ignoresCase: boolean,
  history: Item[] = [],
  onChange?: (item: Item) => void,
) {
  const root = {
    id: ROOT,
    parent: '',
    name: '',
    revisions: [],
    trashed: false,
  };
  const items = new Map<string, Item>([[ROOT, root]]);
  const named = new Map<string, Map<string, string[]>>();
  const log: Change[] = [];

  const keyOf = (name: string) =>
    ignoresCase ? name.normalize('NFC').toLowerCase() : name;
  const itemWith = (id: string) => items.get(id)!;
  const pathOf = (item: Item): string =>
    item.id === ROOT ? '' : joinPath(pathOf(itemWith(item.parent)), item.name);
  const isLive = (item: Item): boolean =>
    item.id === ROOT || (!item.trashed && isLive(itemWith(item.parent)));
  const childrenOf = (id: string) =>
    [...(named.get(id)?.values() ?? [])].flat().map(itemWith);
  const childrenNamed = (id: string, name: string) =>
    named.get(id)?.get(keyOf(name))?.map(itemWith) ?? [];
  const below = (id: string): Item[] =>
    childrenOf(id).flatMap(child => [child, ...below(child.id)]);

  function index({ id, parent, name }: Item, present: boolean) {
    const names = named.get(parent) ?? new Map<string, string[]>();
    const others = names.get(keyOf(name))?.filter(each => each !== id) ?? [];
    named.set(
      parent,
      names.set(keyOf(name), present ? [...others, id] : others),
    );
  }

  function apply(item: Item) {
    const before = items.get(item.id);
    log.push({ item, formerPath: before ? pathOf(before) : null });
    if (before) index(before, false);
    items.set(item.id, item);
    index(item, !item.trashed);
  }
  history.forEach(apply);

  function change(item: Item, fields: Partial<Item> = {}): Item {
    const next = { ...item, ...fields };
    apply(next);
    onChange?.(next);
    return next;
  }

  const add = (parent: string, name: string, bytes?: Buffer, id = token()) =>
    change({
      id,
      parent,
      name,
      revisions: bytes ? [{ id: token(), bytes }] : [],
      trashed: false,
    });

  const rewrite = (item: Item, bytes: Buffer) =>
    change(item, {
      revisions: [...item.revisions.slice(-9), { id: token(), bytes }],
    });

  const at = (path: string, from = ROOT) =>
    (path ? path.split('/') : []).reduce<Item | undefined>(
      (folder, name) => folder && childrenNamed(folder.id, name)[0],
      items.get(from),
    );

  const makeFolders = (path: string): Item =>
    at(path) ?? add(makeFolders(folderOf(path)).id, fileNameOf(path));

  return {
    log,
    /** Part of every cursor, so that raising it makes them all void. */
    era: 0,
    find: (id: string) => items.get(id),
    at,
    pathOf,
    isLive,
    childrenOf,
    childrenNamed,
    below,
    add,
    change,
    rewrite,
    makeFolders,
  };
}

export type Tree = ReturnType<typeof createTree>;

/** What another program, such as the drive's own app, can do to an account's files. */
export function outsiderOf(tree: Tree) {
  const bytes = (path: string) => tree.at(path)?.revisions.at(-1)?.bytes;
  return {
    bytes,
    text: (path: string) => bytes(path)?.toString(),
    /** The files below a folder, from that folder, sorted. */
    paths(folder = '') {
      const top = tree.at(folder);
      return (top ? tree.below(top.id) : [])
        .filter(headOf)
        .map(item => tree.pathOf(item).slice(folder ? folder.length + 1 : 0))
        .sort();
    },
    makeFolder: (path: string) => void tree.makeFolders(path),
    put(path: string, content: string | Uint8Array) {
      const file = tree.at(path);
      const data = Buffer.from(content);
      if (file) tree.rewrite(file, data);
      else
        tree.add(tree.makeFolders(folderOf(path)).id, fileNameOf(path), data);
    },
    move(from: string, to: string) {
      const parent = tree.makeFolders(folderOf(to)).id;
      tree.change(tree.at(from)!, { parent, name: fileNameOf(to) });
    },
    remove: (path: string): void =>
      void tree.change(tree.at(path)!, { trashed: true }),
  };
}

export type Outsider = ReturnType<typeof outsiderOf>;
