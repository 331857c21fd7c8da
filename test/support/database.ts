import { randomBytes } from 'node:crypto';
import { administer, ensureDatabase } from '../../dev/serverDatabase';

/** An empty PostgreSQL database of a test's own. */
export async function throwawayDatabase() {
  const name = `quipu_test_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: await ensureDatabase(name),
    drop: async () => {
      await administer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
