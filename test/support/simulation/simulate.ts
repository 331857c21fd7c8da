import { deepStrictEqual } from 'node:assert';
import { lookAtRemote, settleVanished } from '../../../contract/workspaces';
import { headOf } from '../../../dev/remotes/tree';
import { formatOf } from '../../../src/notes/formats';
import { nameKey } from '../../../src/notes/names';
import {
  heldDeletions,
  settleDeletions,
} from '../../../src/store/sync/deletions';
import { removeWorkspace } from '../../../src/store/workspaces';
import {
  connectionFor,
  linkedDevice,
  placedWorkspace,
  REMOTE_KINDS,
  type LinkedDevice,
} from '../syncWorld';
import { fuse, shakyPass } from './faults';
import { diceFor, outsiderActs, userActs, wordLedger } from './people';
import type { Rig } from './rig';

const STEPS = 24;
const YEAR = 365 * 24 * 3600_000;

/** Undoes one of the rules from outside the code that keeps it, to show that the simulation notices. */
export interface Sabotage {
  device?: (device: LinkedDevice) => void;
  unmounted?: (world: World) => void;
}

type World = Awaited<ReturnType<typeof placedWorkspace>>;

const trueNow = Date.now;

async function withClock<Result>(skew: number, work: () => Promise<Result>) {
  const { now } = Date;
  Date.now = () => trueNow() + skew;
  try {
    return await work();
  } finally {
    Date.now = now;
  }
}

async function everythingOn(device: LinkedDevice) {
  const attachments: Record<string, string | null> = {};
  for (const { path } of await device.attachments()) {
    attachments[path] = await device.attached(path);
  }
  return {
    notes: await device.notes(),
    folders: await device.folders(),
    attachments,
  };
}

/** Google Drive lets two programs make one name at the same moment, so its files are read by id. */
function filesOf(rig: Rig, world: World, hasTwins: boolean): string[][] {
  if (!hasTwins) return Object.entries(world.remote.all());
  const tree = rig.server.remotes.drives.drive_a.treeOf(world.user);
  return tree
    .below(tree.at('Notes')!.id)
    .filter(headOf)
    .map(item => [
      tree.pathOf(item).slice('Notes/'.length),
      `${headOf(item)!.bytes}`,
    ]);
}

/** A remote may spell a folder in the case that it was first made in, and a twin's note is numbered while its file is not. */
const folded = (files: string[][], hasTwins: boolean) =>
  files
    .filter(([path]) => formatOf(path))
    .map(([path, text]) => [
      nameKey(hasTwins ? path.replace(/ \(\d+\)/g, '') : path),
      text,
    ])
    .sort();

/**
 * Three devices and an outside editor work at random, amid faults and with clocks a year apart. Then the faults end.
 * It throws, with the story, unless all come to hold the same notes and no word that nobody deleted is missing.
 */
export async function simulate(
  rig: Rig,
  seed: number,
  sabotage: Sabotage = {},
) {
  const dice = diceFor(seed);
  const ledger = wordLedger();
  const kind = REMOTE_KINDS[seed % REMOTE_KINDS.length];
  const world = await placedWorkspace(rig.server, kind, {
    'Plan.md': ledger.write(),
    'Work/Moss.md': ledger.write(),
  });
  const call = rig.callAs(world.account.accessToken);
  const connection = { ...connectionFor(rig.server.url, world.account), call };
  const params = { id: world.id };
  const devices: LinkedDevice[] = [];
  for (const storage of rig.storages) {
    devices.push(await linkedDevice(connection, world.id, storage));
  }
  devices.forEach(device => sabotage.device?.(device));

  const story: string[] = [];
  const busy = new Set<LinkedDevice | 'server'>();
  const tell = (line: string) => story.push(`${'  '.repeat(busy.size)}${line}`);
  let mounted = true;

  function toggleMount() {
    if (mounted) {
      world.files.move('Notes', 'Away');
      world.files.makeFolder('Notes');
      sabotage.unmounted?.(world);
    } else {
      world.files.remove('Notes');
      world.files.move('Away', 'Notes');
    }
    mounted = !mounted;
    tell(mounted ? 'the remote is back' : 'the remote is unmounted');
  }

  const meanwhile = (share: number) => async () => {
    if (busy.size < 3 && dice.chance(share)) await step();
  };

  async function serverPass() {
    const fault = dice.pick(['none', 'none', 'crash', 'remote'] as const);
    const mishap = fuse(dice, fault === 'crash' ? 70 : 20, fault === 'crash');
    if (dice.chance(0.6)) await call(lookAtRemote, { params });
    busy.add('server');
    await rig.pass(world.id, {
      mishap: at => (fault === 'crash' || fault === at ? mishap() : null),
      meanwhile: meanwhile(0.06),
    });
    busy.delete('server');
    tell(`the server syncs (fault: ${fault})`);
  }

  async function step() {
    const n = dice.below(devices.length);
    const device = devices[n];
    const roll = dice.below(100);
    if (roll < 38) {
      tell(
        `${n} ${await withClock((n - 1) * YEAR, () => userActs(device, dice, ledger))}`,
      );
    } else if (roll < 54) {
      if (mounted)
        tell(`the outsider ${await outsiderActs(world.remote, dice, ledger)}`);
      else if (!busy.has('server')) toggleMount();
    } else if (roll < 56) {
      if (mounted) toggleMount();
    } else if (roll < 70) {
      if (!busy.has('server')) await withClock(0, serverPass);
    } else if (!busy.has(device)) {
      busy.add(device);
      const told = await withClock((n - 1) * YEAR, () =>
        shakyPass(rig, device, dice, meanwhile(0.12)),
      );
      busy.delete(device);
      tell(`${n} ${told}`);
    }
  }

  async function calmRound() {
    await call(lookAtRemote, { params });
    await rig.pass(world.id, { mishap: () => null, async meanwhile() {} });
    let calm = true;
    for (const device of devices) {
      const answer = dice.pick(['delete', 'keep'] as const);
      const { busy: working, waiting, vanished, trouble } = await device.pass();
      if (vanished)
        await call(settleVanished, { params, body: { ...vanished, answer } });
      if (await heldDeletions(device.ws.store, device.ws))
        await settleDeletions(device.ws, answer);
      calm &&= !(
        working ||
        waiting ||
        vanished ||
        trouble ||
        (await device.unsent())
      );
    }
    return calm;
  }

  try {
    await calmRound();
    for (let n = 0; n < STEPS; n++) await step();
    if (!mounted) toggleMount();
    for (let round = 0; !(await calmRound()); round++) {
      if (round === 8) throw new Error('It never comes to rest');
    }
    if (rig.defects.length > 0) throw rig.defects.splice(0)[0];

    const [first, ...others] = await Promise.all(devices.map(everythingOn));
    const lost = ledger.missingFrom(Object.values(first.notes));
    if (lost.length > 0) throw new Error(`Lost: ${lost.join(' ')}`);
    const hasTwins = kind === 'drive_a';
    const files = filesOf(rig, world, hasTwins);
    deepStrictEqual(
      folded(files, hasTwins),
      folded(Object.entries(first.notes), hasTwins),
    );
    for (const { notes, folders, attachments } of [first, ...others]) {
      deepStrictEqual([notes, folders], [first.notes, first.folders]);
      // A device also keeps those that only a note in its Trash shows.
      const held = Object.values(attachments);
      const stored = files.filter(([path]) => path.endsWith('.png'));
      deepStrictEqual(
        stored.filter(([, bytes]) => !held.includes(bytes)),
        [],
      );
    }
  } catch (cause) {
    const { message } = cause as Error;
    throw new Error(
      `Seed ${seed}, on ${kind}: ${message}\n${story.join('\n')}`,
      { cause },
    );
  } finally {
    for (const { ws, disk } of devices) {
      delete disk.around;
      await removeWorkspace(ws);
    }
  }
}
