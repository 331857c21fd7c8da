import type { Reply, ServerCall } from '../../../contract/endpoint';
import { readFeed } from '../../../contract/items';
import { isProblem, ServerProblem } from '../../../src/api/http';
import type { LinkedDevice } from '../syncWorld';
import type { Dice } from './people';
import type { Mishap, Rig } from './rig';

/** Lets some steps pass and fails the next. After a death, every later step fails too. */
export function fuse(
  dice: Dice,
  longest: number,
  fatal: boolean,
): () => Mishap {
  let left = dice.below(longest);
  const first = dice.pick(['before', 'after'] as const);
  return () => {
    if (left-- === 0) return first;
    return fatal && left < 0 ? 'before' : null;
  };
}

/** The page as the server would give it if pages were that short. */
async function shortened(
  { db }: Rig,
  page: Reply<typeof readFeed>,
  size: number,
) {
  const all = [...page.notes, ...page.attachments];
  if (all.length <= size) return page;
  const kept = await db
    .selectFrom('writes')
    .select(['etag', 'seq'])
    .where('workspace_id', '=', page.workspace.id)
    .where(
      'etag',
      'in',
      all.map(item => item.etag),
    )
    .orderBy('seq')
    .limit(size)
    .execute();
  const isKept = (item: { etag: string }) =>
    kept.some(({ etag }) => etag === item.etag);
  return {
    ...page,
    notes: page.notes.filter(isKept),
    attachments: page.attachments.filter(isKept),
    cursor: page.cursor.replace(/^\d+/, `${kept[size - 1].seq}`),
    remaining: all.length - size,
  };
}

const crash = new Error('The device has died');

/** One pass of a device, which may die at any statement, lose any request or reply, and have others act in between. */
export async function shakyPass(
  rig: Rig,
  device: LinkedDevice,
  dice: Dice,
  meanwhile: () => Promise<void>,
) {
  const { disk, line } = device;
  const fault = dice.pick([
    'none',
    'none',
    'none',
    'crash',
    'network',
  ] as const);
  const mishap = fuse(dice, fault === 'crash' ? 40 : 4, fault === 'crash');
  const pageSize = dice.pick([1, 2, Infinity, Infinity]);
  let voids = dice.chance(0.02);

  const { around } = disk;
  let ownTurn = true;
  disk.around = real => async statements => {
    const execute = around?.(real) ?? real;
    const how =
      fault === 'crash' &&
      ownTurn &&
      statements[0]?.[0] !== 'ROLLBACK' &&
      mishap();
    if (how === 'after') await execute(statements);
    if (how) throw crash;
    return execute(statements);
  };

  const { call } = line.connection;
  // A later page is fetched while the last is stored. Nobody acts then, so that a seed always plays out the same.
  let ahead = false;
  async function othersAct() {
    if (ahead) return;
    ownTurn = false;
    await meanwhile();
    ownTurn = true;
  }
  const shaky: ServerCall = async (target, sent) => {
    const how = fault === 'network' && mishap();
    if (how === 'before') throw new ServerProblem('unreachable');
    await othersAct();
    const isFeed = target === (readFeed as unknown);
    if (isFeed && voids) {
      voids = false;
      throw new ServerProblem('cursorVoid');
    }
    const reply = await call(target, sent);
    const page = isFeed ? await shortened(rig, reply as never, pageSize) : null;
    await othersAct();
    ahead = Boolean(page?.remaining);
    if (how) throw new ServerProblem('unreachable');
    return (page ?? reply) as never;
  };
  let last: Promise<unknown> | undefined;
  line.connection.call = (target, sent) => (last = shaky(target, sent));

  try {
    await device.pass();
    return 'syncs';
  } catch (error) {
    if (error === crash || isProblem(error, 'unreachable'))
      return `syncs, with a ${fault} fault`;
    throw error;
  } finally {
    await Promise.allSettled([last]);
    disk.around = around;
    line.connection.call = call;
  }
}
