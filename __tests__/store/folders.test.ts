import {
  addAttachment,
  openAttachment,
  resolveAttachments,
} from '../../src/store/attachments';
import { moveNotes } from '../../src/store/edits';
import {
  addFolder,
  listFolders,
  moveFolder,
  renameFolder,
  trashFolder,
} from '../../src/store/folders';
import { addNote, readNote, saveNote } from '../../src/store/notes';
import { searchNotes } from '../../src/store/search';
import { takeSnapshot } from '../../src/store/snapshots';
import { importFiles } from '../../src/store/transfer/importFiles';
import {
  emptyTrash,
  pageTrash,
  purgeExpired,
  restoreNotes,
  trashNotes,
} from '../../src/store/trash';
import type { WorkspaceStore } from '../../src/store/types';
import { readWorkspace } from '../../src/store/workspaces';
import { filesOf, pickedFolder, sourceFile } from '../support/sourceFiles';
import { freshWorkspace, noteTitled } from '../support/store';

const vault = {
  'Top.md': '[a](trips/A.md) [[trips/days/B]] [[B]] ![](trips/img/p.png)',
  'trips/A.md':
    '[t](../Top.md) [b](days/B.md) ![](img/p.png) ![](img/lost.png)',
  'trips/days/B.md': '![[p.png]]',
  'trips/img/p.png': 'picture',
};

async function withVault() {
  const ws = await freshWorkspace();
  await importFiles(ws, pickedFolder(vault));
  return { ws, trips: (await listFolders(ws))[0] };
}

const tree = async (ws: WorkspaceStore) =>
  (await listFolders(ws)).map(folder => `${folder.path} ${folder.noteCount}`);

async function daysLater(ws: WorkspaceStore, days: number) {
  const then = Date.now() + days * 86_400_000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(then);
  await purgeExpired(ws.store);
  clock.mockRestore();
}

describe('folders', () => {
  test('a moved note keeps its images and links, in and out', async () => {
    const { ws } = await withVault();
    const { undo } = await moveNotes(
      ws,
      [(await noteTitled(ws, 'A')).id],
      null,
    );
    expect(await filesOf(ws)).toMatchObject({
      'A.md':
        '[t](Top.md) [b](trips/days/B.md) ![](trips/img/p.png) ![](trips/img/lost.png)',
      'Top.md': '[a](A.md) [[trips/days/B]] [[B]] ![](trips/img/p.png)',
    });
    expect(await tree(ws)).toEqual(['trips 1', 'trips/days 1']);
    await undo();
    expect(await filesOf(ws)).toEqual(vault);
  });

  test('a moved folder takes its images along, and only links across its edge change', async () => {
    const { ws, trips } = await withVault();
    const { undo } = await moveFolder(
      ws,
      trips.id,
      (await addFolder(ws, 'old')).id,
    );
    expect(await filesOf(ws)).toEqual({
      'Top.md':
        '[a](old/trips/A.md) [[trips/days/B]] [[B]] ![](old/trips/img/p.png)',
      'old/trips/A.md':
        '[t](../../Top.md) [b](days/B.md) ![](img/p.png) ![](img/lost.png)',
      'old/trips/days/B.md': '![[p.png]]',
      'old/trips/img/p.png': 'picture',
    });
    expect(await tree(ws)).toEqual([
      'old 2',
      'old/trips 2',
      'old/trips/days 1',
    ]);
    await undo();
    expect(await filesOf(ws)).toEqual(vault);
  });

  test('a note that was in the Trash while its folder was renamed returns to it', async () => {
    const { ws, trips } = await withVault();
    const { undo } = await trashNotes(ws, [(await noteTitled(ws, 'A')).id]);
    await renameFolder(ws, trips.id, 'Travel');
    await undo();
    expect(await filesOf(ws)).toMatchObject({
      'Travel/A.md': vault['trips/A.md'],
      'Travel/img/p.png': 'picture',
    });
  });

  test('a name in use, an empty name and a move into itself are refused', async () => {
    const { ws, trips } = await withVault();
    await expect(addFolder(ws, 'TRIPS')).rejects.toThrow('folderExists');
    await expect(renameFolder(ws, trips.id, ' ')).rejects.toThrow('emptyName');
    await expect(
      moveFolder(ws, trips.id, (await listFolders(ws))[1].id),
    ).rejects.toThrow('folderIntoItself');
    await renameFolder(ws, trips.id, 'Trips');
    expect(await tree(ws)).toEqual(['Trips 2', 'Trips/days 1']);
  });

  test('a name of 80 characters is kept whole, and a longer one is refused', async () => {
    const ws = await freshWorkspace();
    expect((await addFolder(ws, '长'.repeat(80))).name).toHaveLength(80);
    for (const name of ['x'.repeat(81), '🎉'.repeat(64)])
      await expect(addFolder(ws, name)).rejects.toThrow('longName');
  });

  test('a deleted folder tells how many notes it held, and all can be restored', async () => {
    const { ws, trips } = await withVault();
    expect((await trashFolder(ws, trips.id)).count).toBe(2);
    expect(await tree(ws)).toEqual([]);
    expect(await readWorkspace(ws)).toMatchObject({
      noteCount: 1,
      trashCount: 2,
    });
    await restoreNotes(
      ws,
      (await pageTrash(ws)).items.map(note => note.id),
    );
    expect(await filesOf(ws)).toEqual(vault);
    expect(await tree(ws)).toEqual(['trips 2', 'trips/days 1']);
  });
});

describe('the Trash', () => {
  test('a note restored onto a name in use survives beside it', async () => {
    const ws = await freshWorkspace({ 'A.md': 'first' });
    const { undo } = await trashNotes(ws, [(await noteTitled(ws, 'A')).id]);
    expect((await searchNotes(ws, 'first')).items).toEqual([]);
    await addNote(ws, { format: 'markdown', title: 'A', text: 'second' });
    await undo();
    expect(await filesOf(ws)).toEqual({
      'A.md': 'second',
      'A (2).md': 'first',
    });
    expect((await searchNotes(ws, 'first')).items).toHaveLength(1);
  });

  test('a note is purged after 30 days', async () => {
    const ws = await freshWorkspace({ 'A.md': '' });
    const { id } = await noteTitled(ws, 'A');
    await trashNotes(ws, [id]);
    await daysLater(ws, 29);
    expect(await readNote(ws, id)).not.toBeNull();
    await daysLater(ws, 30);
    expect(await readNote(ws, id)).toBeNull();
  });
});

describe('attachments', () => {
  async function withPhoto() {
    const ws = await freshWorkspace({
      'a/A.md': '![[photo.png]]',
      'B.md': '![[photo.png]]',
    });
    const [a, b] = [await noteTitled(ws, 'A'), await noteTitled(ws, 'B')];
    const { attachment } = await addAttachment(
      ws,
      a.id,
      sourceFile('photo.png', 'one'),
    );
    return {
      ws,
      a,
      b,
      isKept: async () => (await openAttachment(ws, attachment)) !== null,
    };
  }

  test('two files of one name are both kept', async () => {
    const { ws, a } = await withPhoto();
    const { relativePath } = await addAttachment(
      ws,
      a.id,
      sourceFile('photo.png', 'second'),
    );
    expect(relativePath).toBe('attachments/photo (2).png');
    const found = await resolveAttachments(ws, a.id, [
      { kind: 'wiki', target: 'photo.png' },
      { kind: 'path', target: relativePath },
    ]);
    expect(found.map(file => file?.bytes)).toEqual([3, 6]);
  });

  test('one goes only with the last note that uses it', async () => {
    const { ws, a, b, isKept } = await withPhoto();
    await trashNotes(ws, [a.id]);
    await emptyTrash(ws);
    await trashNotes(ws, [b.id]);
    expect(await isKept()).toBe(true);
    await emptyTrash(ws);
    expect(await isKept()).toBe(false);
  });

  test.each([true, false])(
    'one taken out of its notes stays only for a snapshot: %s',
    async snapshot => {
      const { ws, a, b, isKept } = await withPhoto();
      if (snapshot) await takeSnapshot(ws, b.id);
      for (const { id } of [a, b]) await saveNote(ws, id, () => '');
      await daysLater(ws, 31);
      expect(await isKept()).toBe(snapshot);
      expect(Object.keys(await filesOf(ws))).toEqual(['a/A.md', 'B.md']);
    },
  );

  test('one over 100 MB is refused by name', async () => {
    const { ws, a } = await withPhoto();
    await expect(
      addAttachment(ws, a.id, {
        ...sourceFile('film.mp4', ''),
        size: 101 * 2 ** 20,
      }),
    ).rejects.toMatchObject({
      values: { name: 'film.mp4', limit: 100 },
    });
  });
});
