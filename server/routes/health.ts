import { sql } from 'kysely';
import { checkHealth } from '../../contract/health';
import { Problem } from '../problem';
import { route } from './route';

export const healthRoutes = [
  route(checkHealth, async ({ services }) => {
    try {
      await sql`SELECT 1`.execute(services.db);
    } catch (cause) {
      throw new Problem('unavailable', { why: 'No database', cause });
    }
    return { service: 'quipu' as const };
  }),
];
