import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { expect } from 'expect';
import { folderShare } from '../../dev/remotes/folderShare';
import { RemoteError, type Connector } from '../../server/connectors/connector';
import { destinationOf } from '../../server/connectors/smb/reach';
import { shareConnector } from '../../server/connectors/smb/shareConnector';
import { readEnvironment } from '../../server/settings/read';
import { remoteSettings } from '../../server/settings/remotes';
import { contentOf, memoryJournal, outsiderIn } from '../support/remotes';

const scratch = mkdtempSync(join(tmpdir(), 'quipu-shares-'));
after(() => rmSync(scratch, { recursive: true }));

const NAMES: Record<string, string[]> = {
  'nas.test': ['2001:db8::5', '198.51.100.5'],
  'two.test': ['203.0.113.9', '198.51.100.6'],
  'inward.test': ['127.0.0.1'],
};

/** The decision alone: names are looked up in the table above, and nothing is connected to. */
async function decide(list: string, host: string) {
  const { SMB_ALLOWED_HOSTS } = readEnvironment(remoteSettings, {
    SMB_ALLOWED_HOSTS: list,
  });
  const found = await destinationOf(host, SMB_ALLOWED_HOSTS, async name => [
    ...NAMES[name],
  ]);
  return typeof found === 'string' ? found : `${found.address} ${found.port}`;
}

test("only what is on the operator's list is reached", async () => {
  for (const [list, host, outcome] of [
    ['', 'nas.test', 'forbidden'],
    ['', '127.0.0.1', 'forbidden'],
    ['NAS.test', 'nas.TEST', '198.51.100.5 445'],
    ['nas.test', 'nas.test:139', 'forbidden'],
    ['nas.test', 'nas.test.two.test', 'forbidden'],
    ['gone.test', 'gone.test', 'unknown'],
    ['198.51.100.0/24', 'gone.test', 'forbidden'],
    ['198.51.100.0/24', 'two.test', '198.51.100.6 445'],
    ['198.51.100.0/24', 'inward.test', 'forbidden'],
    ['198.51.100.0/24', '198.51.101.5', 'forbidden'],
    ['198.51.100.5', '198.51.100.50', 'forbidden'],
    ['198.51.100.0/24:4450, two.test', 'nas.test:4450', '198.51.100.5 4450'],
    ['198.51.100.0/24:4450, two.test', 'nas.test', 'forbidden'],
    ['[2001:db8::]/64', 'nas.test', '2001:db8::5 445'],
    ['[2001:db8::5]:4450', '[2001:db8::5]:4450', '2001:db8::5 4450'],
    ['[::]/0', '[::ffff:127.0.0.1]', 'forbidden'],
  ]) {
    expect([list, host, await decide(list, host)]).toEqual([
      list,
      host,
      outcome,
    ]);
  }
});

test('a slip in the list stops the server from starting', async () => {
  for (const list of [
    '*',
    '198.51.100',
    '198.51.100.0/33',
    'nas.test/24',
    'nas.test:0',
    'a,,b',
  ]) {
    await expect(decide(list, 'nas.test')).rejects.toThrow('SMB_ALLOWED_HOSTS');
  }
});

const known = {
  ...contentOf('base'),
  id: null,
  path: 'Sub/A.md',
  version: '',
  modifiedAt: null,
};
const changes: Record<string, (remote: Connector) => Promise<unknown>> = {
  replacing: remote => remote.replace(known, contentOf('ours')),
  removing: remote => remote.remove(known),
};
const STEPS = Array.from({ length: 11 }, (_, n) => n + 1);

/** Runs a change that is cut off at one step, then lets another pass list the share. */
async function interrupted(
  change: (remote: Connector) => Promise<unknown>,
  lastStep: number,
  meanwhile: (step: number, files: ReturnType<typeof outsiderIn>) => void,
) {
  const top = mkdtempSync(join(scratch, 'share-'));
  const files = outsiderIn(top);
  const journal = memoryJournal();
  files.put(known.path, 'base');
  let step = 0;
  const share = folderShare(top, () => {
    meanwhile(++step, files);
    if (step >= lastStep) throw new RemoteError('unreachable');
  });
  const done = await change(shareConnector(share, '', journal)).then(
    () => true,
    () => false,
  );
  const { listing } = await shareConnector(folderShare(top), '', journal).list(
    null,
  );
  expect(listing!.files.map(({ path }) => path).sort()).toEqual(files.paths());
  expect(await journal.unsettled()).toEqual([]);
  return { done, paths: files.paths(), texts: files.paths().map(files.text) };
}

for (const [name, change] of Object.entries(changes)) {
  const wanted = name === 'replacing' ? ['ours'] : [];

  test(`${name} a file is done or undone after a crash at any step`, async () => {
    for (const lastStep of STEPS) {
      const { done, texts } = await interrupted(change, lastStep, () => {});
      expect(done ? [wanted] : [wanted, ['base']]).toContainEqual(texts);
    }
  });

  test(`${name} a file never loses another program's edit, whenever that and a crash come`, async () => {
    for (const lastStep of STEPS) {
      for (const editStep of STEPS) {
        let edited = false;
        const { texts } = await interrupted(change, lastStep, (step, files) => {
          if (step !== editStep) return;
          files.put(known.path, 'them');
          edited = true;
        });
        expect(texts.includes('them')).toBe(edited);
      }
    }
  });
}

test('a file that was set aside comes back though its folder was renamed since', async () => {
  const { paths } = await interrupted(changes.replacing, 3, (step, files) => {
    if (step === 3) files.move('Sub', 'Renamed');
  });
  expect(paths).toEqual(['Renamed/A.md']);
});

test('a new file that never got its name is cleared away', async () => {
  const { paths } = await interrupted(
    remote => remote.create('B.md', contentOf('b')),
    2,
    () => {},
  );
  expect(paths).toEqual([known.path]);
});
