import { after, before, test } from 'node:test';
import { expect } from 'expect';
import type { ItemWrite } from '../../contract/items';
import { MARKER } from '../../server/sync/marker';
import { startRig, type Rig } from '../support/simulation/rig';
import { failuresInSeeds } from '../support/simulation/seeds';
import { simulate, type Sabotage } from '../support/simulation/simulate';

const SEEDS = 240;

let rig: Rig;
before(async () => (rig = await startRig()));
after(() => rig.close());

test('three devices and an outside editor converge and lose no word, whatever fails', async () => {
  expect(await failuresInSeeds(SEEDS)).toEqual([]);
});

const rewriting = (rewrite: (sql: string) => string): Sabotage => ({
  device: ({ disk }) =>
    void (disk.around = execute => statements =>
      execute(statements.map(([sql, params]) => [rewrite(sql), params]))),
});

const blindWrites: Sabotage = {
  device({ line: { connection, remoteId } }) {
    const { call } = connection;
    const etagOf = async (id: string) =>
      (
        await rig.db
          .selectFrom('items')
          .select('etag')
          .where('workspace_id', '=', remoteId)
          .where('id', '=', id)
          .executeTakeFirst()
      )?.etag ?? null;
    connection.call = async (target, sent) => {
      const { params, headers, body } = sent as unknown as {
        params: { id: string };
        headers?: Record<string, string | null>;
        body?: { writes?: ItemWrite[] };
      };
      if (headers?.['if-match']) headers['if-match'] = await etagOf(params.id);
      for (const write of body?.writes ?? [])
        write.ifMatch = await etagOf(write.id);
      return call(target, sent);
    };
  },
};

const sabotages: Record<string, Sabotage> = {
  'rule 2, so that a stale write goes through': blindWrites,
  'rule 5, so that a reply clears what was typed meanwhile': rewriting(sql =>
    sql.replace('notes SET dirty = ? WHERE', 'notes SET dirty = 0 * ? WHERE'),
  ),
  'rule 15, so that a bare mount point passes for the folder': {
    unmounted: ({ files }) =>
      files.put(`Notes/${MARKER}`, files.bytes(`Away/${MARKER}`)!),
  },
  'rule 18, so that a cursor is saved before its page': rewriting(sql =>
    sql.replace(/^(BEGIN|COMMIT)$/, 'SELECT 1'),
  ),
};

for (const [rule, sabotage] of Object.entries(sabotages)) {
  test(`the simulation fails without ${rule}`, async () => {
    const run = async () => {
      for (let seed = 0; seed < SEEDS; seed++)
        await simulate(rig, seed, sabotage);
    };
    await expect(run()).rejects.toThrow(
      /^Seed \d+, on \w+: (Lost|Expected values)/,
    );
  });
}
