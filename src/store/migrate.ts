import core from './migrations/001-core';
import graph from './migrations/002-graph';
import suggest from './migrations/003-suggest';
import sync from './migrations/004-sync';
import chat from './migrations/005-chat';
import views from './migrations/006-views';
import reindex from './migrations/007-reindex';
import plainLeaves from './migrations/008-plain-leaves';
import type { Store } from './types';

/** A migration's number is its place in this list. Only ever add to the end. */
const MIGRATIONS: readonly (readonly string[])[] = [
  core,
  graph,
  suggest,
  sync,
  chat,
  views,
  reindex,
  plainLeaves,
];

/** Brings the database up to date in one transaction. False, with nothing written, if it is from a newer version. */
export async function migrate(store: Store): Promise<boolean> {
  const [{ user_version: version }] = await store.all<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version < MIGRATIONS.length) {
    await store.transaction(tx => {
      for (const sql of MIGRATIONS.slice(version).flat()) tx.run(sql);
      tx.run(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  return version <= MIGRATIONS.length;
}
