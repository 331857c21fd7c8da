import { existsSync, readFileSync } from 'node:fs';
import JSZip from 'jszip';
import { createFileAt } from '../../src/platform/node/files';
import { exportZip } from '../../src/store/transfer/exportFiles';
import { importFiles } from '../../src/store/transfer/importFiles';
import type { ImportReport } from '../../src/store/transfer/report';
import type { WorkspaceStore } from '../../src/store/types';
import { workspaceOf } from '../support/imported';
import {
  filesOf,
  type FileTree,
  pickedFolder,
  sourceFile,
} from '../support/sourceFiles';
import { freshWorkspace, noteTitled, scratchPath } from '../support/store';

function zipOf(
  files: FileTree,
  options: JSZip.JSZipGeneratorOptions<'nodebuffer'> = {},
) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files))
    zip.file(path, Buffer.from(content));
  return zip.generateAsync({
    type: 'nodebuffer',
    compression: 'DEFLATE',
    ...options,
  });
}

async function importZip(bytes: Uint8Array) {
  const ws = await freshWorkspace();
  const report = await importFiles(ws, [sourceFile('Notes.ZIP', bytes)]);
  return { files: await filesOf(ws), skipped: causes(report) };
}

const causes = (report: ImportReport) =>
  Object.fromEntries(report.skipped.map(file => [file.path, file.kind]));

const many = (count: number) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, n) => [`${n}.md`, `Note ${n}`]),
  );

/** The offset of the first record in a ZIP's directory. */
const firstRecord = (zip: Buffer) => zip.indexOf('PK\x01\x02');

describe('a folder', () => {
  test('each bad file is named with its cause, and the rest arrive', async () => {
    const ws = await freshWorkspace();
    const deep = `${'d/'.repeat(101)}Deep.md`;
    const report = await importFiles(ws, [
      ...pickedFolder({
        'Good.md': '![[film.mp4]] [plan](plan.pdf)',
        'plan.pdf': 'pdf',
        'Latin.txt': Buffer.from('café', 'latin1'),
        'Wide.txt': Buffer.from('\ufeffwide', 'utf16le'),
        'Broken.qnote': '{"blocks": [',
        'sheet.xlsx': '',
        '.obsidian/app.json': '{}',
        [deep]: '',
      }),
      { ...sourceFile('Vault/Huge.md', ''), size: 11 * 2 ** 20 },
      { ...sourceFile('Vault/film.mp4', ''), size: 101 * 2 ** 20 },
      {
        ...sourceFile('Vault/Gone.md', ''),
        read: () => Promise.reject(new Error('EACCES')),
      },
    ]);
    expect(causes(report)).toEqual({
      'Latin.txt': 'notUtf8',
      'Wide.txt': 'notUtf8',
      'Broken.qnote': 'brokenRich',
      'sheet.xlsx': 'unused',
      'Huge.md': 'noteTooLarge',
      'film.mp4': 'fileTooLarge',
      'Gone.md': 'unreadable',
      [deep]: 'tooDeep',
    });
    expect(Object.keys(await filesOf(ws))).toEqual(['Good.md', 'plan.pdf']);
  });

  test('a file of any kind comes along with a note that links to it', async () => {
    const files = {
      'A.md': '[[run.py]] [make](_resources/Makefile)',
      'code/run.py': 'print()',
      '_resources/Makefile': 'all:',
    };
    expect(await filesOf(await workspaceOf(files))).toEqual(files);
  });

  test('of large notes is read a few at a time, and all of them go out again', async () => {
    const ws = await freshWorkspace();
    const files = Object.keys(many(12)).map(path =>
      sourceFile(path, ' '.repeat(2 ** 21)),
    );
    const reads = files.map(file => jest.spyOn(file, 'read'));
    let mostAhead = 0;
    await importFiles(ws, files, {
      onProgress({ done }) {
        const read = reads.filter(spy => spy.mock.calls.length > 0).length;
        mostAhead = Math.max(mostAhead, read - done);
      },
    });
    expect(mostAhead).toBeLessThanOrEqual(4);
    expect(Object.keys(await filesOf(ws))).toHaveLength(12);
  });

  test('a note is dated by its name, then its header, then its file', async () => {
    const ws = await freshWorkspace();
    const modifiedAt = new Date(2022, 5, 1, 12).getTime();
    const header = '---\ncreated: 2021-02-03\n---\n';
    const files = pickedFolder({
      '2020_01_02 Walk.md': header,
      'B.md': header,
      'C.md': '',
    });
    await importFiles(
      ws,
      files.map(file => ({ ...file, modifiedAt })),
    );
    const notes = await Promise.all(
      ['2020_01_02 Walk', 'B', 'C'].map(title => noteTitled(ws, title)),
    );
    expect(notes.map(note => new Date(note.createdAt))).toEqual([
      new Date(2020, 0, 2, 12),
      new Date(2021, 1, 3, 12),
      new Date(modifiedAt),
    ]);
  });

  test('a note from Joplin keeps the time of its last change', async () => {
    const ws = await freshWorkspace();
    const modifiedAt = Date.UTC(2024, 0, 1);
    const files = pickedFolder({
      'A.md': '---\nupdated: 2021-05-01 16:40:00Z\n---\n',
      'B.md': '---\nupdated: last spring\n---\n',
    });
    await importFiles(
      ws,
      files.map(file => ({ ...file, modifiedAt })),
    );
    expect((await noteTitled(ws, 'A')).updatedAt).toBe(
      Date.UTC(2021, 4, 1, 16, 40),
    );
    expect((await noteTitled(ws, 'B')).updatedAt).toBe(modifiedAt);
  });

  test('nothing in the workspace is replaced, and each note keeps its own picture', async () => {
    const ws = await freshWorkspace();
    const first = {
      'A.md': 'one ![[p.png]]',
      'Same.md': '![](q.png)',
      'p.png': 'red',
      'q.png': 'same',
    };
    await importFiles(ws, pickedFolder(first));
    const second = pickedFolder({
      ...first,
      'A.md': 'two ![[p.png]]',
      'p.png': 'blu',
    });
    expect(await importFiles(ws, second)).toMatchObject({
      notes: 1,
      unchanged: 1,
      attachments: 1,
    });
    expect(await importFiles(ws, second)).toMatchObject({
      notes: 0,
      unchanged: 2,
      attachments: 0,
    });
    expect(await filesOf(ws)).toEqual({
      ...first,
      'A (2).md': 'two ![[p (2).png]]',
      'p (2).png': 'blu',
    });
  });

  test('a cancelled import says what is left, and the next one adds only that', async () => {
    const ws = await freshWorkspace();
    const signal = { aborted: false };
    const onProgress = ({ done }: { done: number }) =>
      void (signal.aborted = done > 0);
    const { notes, left } = await importFiles(ws, pickedFolder(many(600)), {
      signal,
      onProgress,
    });
    expect(left).toBeGreaterThan(0);
    expect(await importFiles(ws, pickedFolder(many(600)))).toMatchObject({
      notes: left,
      unchanged: notes,
      left: 0,
    });
    expect(await filesOf(ws)).toEqual(many(600));
  });

  test('a full disk ends it with that reason', async () => {
    const ws = await freshWorkspace();
    await ws.store.all('PRAGMA max_page_count = 1');
    expect(await importFiles(ws, pickedFolder(many(600)))).toMatchObject({
      left: 600,
      failure: { reason: 'store.refused.diskFull' },
    });
  });
});

describe('a ZIP', () => {
  test('from macOS loses its wrapper and its litter', async () => {
    const zip = await zipOf(
      {
        'Vault/Café.md': 'a',
        'Vault/sub/B.md': 'b',
        'Vault/.DS_Store': '',
        '__MACOSX/Vault/._Café.md': '\0',
      },
      {
        streamFiles: true,
        encodeFileName: name => Buffer.from(name).toString('latin1'),
      },
    );
    expect(await importZip(zip)).toEqual({
      files: { 'Café.md': 'a', 'sub/B.md': 'b' },
      skipped: {},
    });
  });

  test('from Windows may have backslashes and names in its old code page', async () => {
    const zip = await zipOf({ 'sub\\?bung.md': 'a', 'Empty.md': '' });
    const bytes = Buffer.from(
      zip.toString('latin1').replaceAll('?bung', '\x9abung'),
      'latin1',
    );
    expect((await importZip(bytes)).files).toEqual({
      'sub/Übung.md': 'a',
      'Empty.md': '',
    });
  });

  test('gives no path outside the workspace', async () => {
    const outside = [
      '../Up.md',
      'a/../../Up.md',
      '/etc/Root.md',
      'C:/Drive.md',
    ];
    const zip = await zipOf({
      'A.md': 'a',
      ...Object.fromEntries(outside.map(path => [path, ''])),
    });
    expect(await importZip(zip)).toEqual({
      files: { 'A.md': 'a' },
      skipped: Object.fromEntries(outside.map(path => [path, 'outside'])),
    });
  });

  test.each([
    ['a wrong checksum', 16, 1, 'damagedZip'],
    ['more bytes than it claims', 24, 1, 'damagedZip'],
    ['a password', 8, 1, 'locked'],
    ['another compression', 10, 14, 'packing'],
  ])('skips an entry with %s', async (_, field, value, cause) => {
    const zip = await zipOf({ 'A.md': 'a'.repeat(5000), 'B.md': 'b' });
    zip.writeUInt16LE(value, firstRecord(zip) + field);
    expect(await importZip(zip)).toEqual({
      files: { 'B.md': 'b' },
      skipped: { 'A.md': cause },
    });
  });

  test('that is cut short is named', async () => {
    const zip = await zipOf({ 'A.md': 'a' });
    expect((await importZip(zip.subarray(0, 40))).skipped).toEqual({
      'Notes.ZIP': 'damagedZip',
    });
  });

  test('of over 4 GB is refused before anything is unpacked', async () => {
    const zip = await zipOf({ 'A.md': 'a', 'B.md': 'b'.repeat(100) });
    zip.writeUInt32LE(2 ** 32 - 2, firstRecord(zip) + 24);
    await expect(importZip(zip)).rejects.toThrow('tooLarge');
  });
});

describe('an export', () => {
  async function exported(ws: WorkspaceStore) {
    const path = `${scratchPath()}.zip`;
    await exportZip(ws, await createFileAt(path));
    return readFileSync(path);
  }

  test('holds every file byte for byte, and imports again', async () => {
    const files = {
      'Crlf.MD':
        '\ufeff---\r\ntags:   [ a ] # kept\r\n---\r\n![](img/big.png) ![[none.gif]]\r\nmixed\n',
      'crlf.MD': '',
      'Cre\u0300me 🌱/日記.txt': '---\nbad: : yaml\n---',
      'img/big.png': Array.from({ length: 400_000 }, (_, n) => n * n).join(),
      'none.gif': '',
    };
    const ws = await freshWorkspace();
    await importFiles(ws, [sourceFile('Vault.zip', await zipOf(files))]);
    const zip = await exported(ws);
    const unpacked = await JSZip.loadAsync(zip, { checkCRC32: true });
    expect(Object.keys(unpacked.files).sort()).toEqual(
      Object.keys(files).sort(),
    );
    for (const [path, text] of Object.entries(files)) {
      expect(
        (await unpacked.files[path].async('nodebuffer')).equals(
          Buffer.from(text),
        ),
      ).toBe(true);
    }
    expect(await importZip(zip)).toEqual({ files, skipped: {} });
  });

  test('of notes that are all in one folder keeps that folder when imported', async () => {
    const files = { 'Only/A.md': 'a' };
    expect(
      (await importZip(await exported(await freshWorkspace(files)))).files,
    ).toEqual(files);
  });

  test('that is cancelled leaves no file', async () => {
    const ws = await freshWorkspace(many(3));
    const path = scratchPath();
    expect(
      await exportZip(ws, await createFileAt(path), {
        signal: { aborted: true },
      }),
    ).toBeNull();
    expect(existsSync(path)).toBe(false);
  });
});
