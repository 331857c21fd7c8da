import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { expect } from 'expect';
import type { Outsider } from '../../dev/remotes/tree';
import type {
  Connector,
  KnownFile,
  Remote,
  RemoteErrorKind,
} from '../../server/connectors/connector';
import { contentOf } from './remotes';

/** A fresh remote with an empty folder named Notes. */
export interface Subject {
  open(folder: string): Promise<Remote>;
  files: Outsider;
}

export const failsWith = (work: Promise<unknown>, code: RemoteErrorKind) =>
  expect(work).rejects.toMatchObject({ name: 'RemoteError', code });

export async function written(
  remote: Connector,
  path: string,
  data: string | Buffer,
): Promise<KnownFile> {
  const content = contentOf(data);
  return { ...(await remote.create(path, content)), sha256: content.sha256 };
}

/** Follows a remote as sync does, from cursor to cursor, and gives its files' paths each time. */
export function follower(remote: Connector) {
  let cursor: string | null = null;
  let paths: string[] = [];
  return async () => {
    const next = await remote.list(cursor);
    cursor = next.cursor;
    return (paths =
      next.listing?.files.map(({ path }) => path).sort() ?? paths);
  };
}

const ODD_NAMES = [
  '!ls; echo $HOME `id`.md',
  '-f',
  "It's 100% #1 & more + (a=b), [c].md",
  'NT_STATUS_ACCESS_DENIED listing.md',
  'a      D        0  Fri Jan  8.md',
  `${'long '.repeat(38)}x.md`,
  'Ünï 結び 🧶 مرحبا.md',
];

/** What every connector has to do alike. */
export function connectorSuite(label: string, fresh: () => Promise<Subject>) {
  const it = (
    name: string,
    check: (
      remote: Remote,
      files: Outsider,
      subject: Subject,
    ) => Promise<unknown>,
  ) =>
    void test(`${label}: ${name}`, async () => {
      const subject = await fresh();
      const remote = await subject.open('Notes');
      await check(remote, subject.files, subject).finally(() => remote.close());
    });

  it('lists its folder whole, without hidden files or its neighbours', async (remote, files) => {
    const many = Array.from({ length: 12 }, (_, n) => `Daily Log/${10 + n}.md`);
    for (const path of [
      ...many,
      'Deep/Er/A.md',
      '.obsidian/app.json',
      'Deep/.hidden.md',
    ]) {
      files.put(`Notes/${path}`, path);
    }
    files.put('Notes 2/Other.md', '');
    files.makeFolder('Notes/Empty');
    const { listing } = await remote.list(null);
    expect(listing?.files.map(({ path, size }) => [path, size]).sort()).toEqual(
      [...many, 'Deep/Er/A.md'].map(path => [path, path.length]),
    );
    expect(listing?.folders.sort()).toEqual([
      'Daily Log',
      'Deep',
      'Deep/Er',
      'Empty',
    ]);
  });

  it('follows what other programs add, move and delete', async (remote, files) => {
    const paths = follower(remote);
    files.put('Notes/Old/A.md', 'a');
    files.put('Elsewhere/Inner/B.md', 'b');
    expect(await paths()).toEqual(['Old/A.md']);
    files.move('Notes/Old', 'Notes/New');
    files.move('Elsewhere', 'Notes/Came');
    expect(await paths()).toEqual(['Came/Inner/B.md', 'New/A.md']);
    files.remove('Notes/New');
    files.put('Notes/New/C.md', 'c');
    files.move('Notes/Came/Inner', 'Went');
    expect(await paths()).toEqual(['New/C.md']);
    files.move('Notes/New', 'Notes/.trash');
    expect(await paths()).toEqual([]);
    files.move('Notes/.trash', 'Notes/Back');
    expect(await paths()).toEqual(['Back/C.md']);
  });

  it('gives a listing after a file of ours has come and gone', async (remote, files) => {
    const { cursor } = await remote.list(null);
    await written(remote, 'A.md', 'a');
    files.remove('Notes/A.md');
    expect((await remote.list(cursor)).listing?.files).toEqual([]);
  });

  it('gives one version for a file, however it is asked, until the file changes', async (remote, files) => {
    const { cursor } = await remote.list(null);
    const { id, path, version } = await written(
      remote,
      'Mixed Case/Sub/A.md',
      'one',
    );
    const facts = { id, path, version, size: 3 };
    expect((await remote.list(cursor)).listing?.files).toMatchObject([facts]);
    expect(await remote.find({ id, path })).toMatchObject(facts);
    expect(await remote.find({ id: null, path })).toMatchObject(facts);
    files.put(`Notes/${path}`, 'longer');
    const [changed] = (await remote.list(cursor)).listing!.files;
    expect(changed.version).not.toBe(version);
    expect(await text(await remote.read(changed))).toBe('longer');
  });

  it('does not find what is gone, has left the folder or is a folder', async (remote, files) => {
    const all = [];
    for (const name of ['A', 'B', 'C'])
      all.push(await written(remote, `In/${name}.md`, name));
    files.remove('Notes/In/A.md');
    files.move('Notes/In/B.md', 'Notes 2/B.md');
    files.move('Notes/In/C.md', 'Notes/.trash/C.md');
    for (const file of [
      ...all,
      { id: null, path: 'In' },
      { id: null, path: 'No/D.md' },
    ]) {
      expect(await remote.find(file)).toBeNull();
    }
    await failsWith(remote.replace(all[1], contentOf('ours')), 'notFound');
    await failsWith(remote.remove(all[1]), 'notFound');
    expect(files.text('Notes 2/B.md')).toBe('B');
  });

  it('keeps odd names as they are', async (remote, files) => {
    for (const name of ODD_NAMES) {
      const file = await written(remote, name, 'first');
      const { file: replaced } = await remote.replace(file, contentOf(name));
      expect(await text(await remote.read(replaced))).toBe(name);
      expect(await remote.find({ id: null, path: name })).toMatchObject({
        path: name,
      });
    }
    expect(files.paths('Notes')).toEqual(ODD_NAMES);
    expect(await follower(remote)()).toEqual(ODD_NAMES);
  });

  it('carries empty and large files intact', async (remote, files) => {
    const [first, second] = [
      randomBytes(11_000_001),
      randomBytes(16 * 1024 * 1024),
    ];
    const large = await written(remote, 'Film.mp4', first);
    expect(first.equals(files.bytes('Notes/Film.mp4')!)).toBe(true);
    const { file } = await remote.replace(large, contentOf(second));
    expect(second.equals(await buffer(await remote.read(file)))).toBe(true);
    expect(
      await text(await remote.read(await written(remote, 'Empty.md', ''))),
    ).toBe('');
    await remote.replace(
      await written(remote, 'Emptied.md', 'x'),
      contentOf(''),
    );
    expect(files.text('Notes/Emptied.md')).toBe('');
  });

  it('reads and replaces a hidden file that it does not list', async remote => {
    const marker = await written(remote, '.quipu-workspace', 'one');
    await remote.replace(marker, contentOf('two'));
    expect(await follower(remote)()).toEqual([]);
    const found = await remote.find({ id: null, path: marker.path });
    expect(await text(await remote.read(found!))).toBe('two');
  });

  it('never creates or moves over another file', async (remote, files) => {
    files.put('Notes/Theirs.md', 'theirs');
    await failsWith(remote.create('Theirs.md', contentOf('ours')), 'exists');
    await failsWith(
      remote.move(await written(remote, 'Ours.md', 'ours'), 'Theirs.md'),
      'exists',
    );
    expect(files.paths('Notes')).toEqual(['Ours.md', 'Theirs.md']);
    expect(files.text('Notes/Theirs.md')).toBe('theirs');
  });

  it('leaves a file alone that has changed, even to the same size in the same second', async (remote, files) => {
    const file = await written(remote, 'A.md', 'base');
    files.put('Notes/A.md', 'them');
    await failsWith(remote.replace(file, contentOf('ours')), 'changed');
    await failsWith(remote.move(file, 'B.md'), 'changed');
    await failsWith(remote.remove(file), 'changed');
    expect(files.paths('Notes')).toEqual(['A.md']);
    expect(files.text('Notes/A.md')).toBe('them');
  });

  it('does not bring a deleted file back', async (remote, files) => {
    const file = await written(remote, 'A.md', 'base');
    files.remove('Notes/A.md');
    await failsWith(remote.replace(file, contentOf('ours')), 'notFound');
    await failsWith(remote.move(file, 'B.md'), 'notFound');
    await failsWith(remote.remove(file), 'notFound');
    await failsWith(remote.read(file), 'notFound');
    expect(files.paths('Notes')).toEqual([]);
  });

  it('moves a file into new folders, changes only its case, and removes it', async (remote, files) => {
    const paths = follower(remote);
    let file = await written(remote, 'plan.md', 'plan');
    const { id } = file;
    for (const path of ['Work/2027/plan.md', 'Work/2027/PLAN.md']) {
      file = { ...file, ...(await remote.move(file, path)) };
      expect(files.paths('Notes')).toEqual([path]);
      expect(await paths()).toEqual([path]);
    }
    expect(file.id).toBe(id);
    await remote.remove(file);
    expect(files.paths('Notes')).toEqual([]);
  });

  it('shows nothing of an upload that breaks off or holds the wrong bytes', async (remote, files) => {
    const file = await written(remote, 'A.md', 'whole');
    const content = contentOf('new text');
    async function* breaking() {
      yield Buffer.from('new ');
      throw new Error('The source failed');
    }
    for (const chunks of [breaking, () => [Buffer.from('bad text')]]) {
      const flawed = { ...content, open: async () => Readable.from(chunks()) };
      await expect(remote.create('B.md', flawed)).rejects.toThrow(
        /failed|differ/,
      );
      await expect(remote.replace(file, flawed)).rejects.toThrow(
        /failed|differ/,
      );
    }
    expect(files.paths('Notes')).toEqual(['A.md']);
    expect(files.text('Notes/A.md')).toBe('whole');
  });

  it('removes a folder only if it holds nothing at all', async (remote, files) => {
    files.put('Notes/Kept/.hidden', '');
    for (const path of ['A/B', 'A/B', 'Kept']) await remote.makeFolder(path);
    for (const path of ['A', 'A/B', 'Kept', 'Never'])
      await remote.removeFolder(path);
    expect((await remote.list(null)).listing?.folders.sort()).toEqual([
      'A',
      'Kept',
    ]);
  });

  it('makes a folder again that was deleted since its last write', async (remote, files) => {
    await written(remote, 'Sub/A.md', 'a');
    files.remove('Notes/Sub');
    await written(remote, 'Sub/B.md', 'b');
    expect(files.paths('Notes')).toEqual(['Sub/B.md']);
  });

  it('neither takes a missing folder for an empty one nor makes it again', async (remote, files) => {
    await written(remote, 'A.md', 'a');
    const { cursor } = await remote.list(null);
    files.remove('Notes');
    await failsWith(remote.create('Sub/B.md', contentOf('b')), 'notFound');
    await failsWith(remote.makeFolder('Sub'), 'notFound');
    await failsWith(remote.list(cursor), 'notFound');
    await failsWith(remote.list(null), 'notFound');
    expect(await remote.find({ id: null, path: 'A.md' })).toBeNull();
  });

  it('works at the very top of the remote', async (_remote, files, {
    open,
  }) => {
    const top = await open('');
    try {
      await written(top, 'Top.md', 'top');
      files.put('Notes/A.md', 'a');
      expect(await follower(top)()).toEqual(['Notes/A.md', 'Top.md']);
      expect(
        (await top.browse()).map(each => [each.name, each.isFolder]).sort(),
      ).toEqual([
        ['Notes', true],
        ['Top.md', false],
      ]);
    } finally {
      await top.close();
    }
  });
}
