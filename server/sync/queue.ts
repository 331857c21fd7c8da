import { sql } from 'kysely';
import type { Db } from '../db/database';

export const PASS_TASK = 'pass';

/** Of the workspace in the row at hand. A job that is waiting already is replaced. */
const addJob = sql`(graphile_worker.add_job(${sql.lit(PASS_TASK)}, json_build_object('id', id), job_key => id::text, max_attempts => 1)).id`;

/** Has some server send what is pending to the remote and, with `look`, first take in what changed there. */
export async function askForPass(
  db: Db,
  workspaceId: string,
  { look = false } = {},
): Promise<void> {
  const looking = sql`, look_asked = asked + 1, look_asked_at = now()`;
  await sql`
    WITH asking AS (
      UPDATE workspaces SET asked = asked + 1 ${look ? looking : sql``} WHERE id = ${workspaceId} RETURNING id
    ) SELECT ${addJob} FROM asking`.execute(db);
}

/** For the requests that came while a pass was under way, whose own jobs found the workspace locked. */
export async function askAgainIfWanted(db: Db, workspaceId: string) {
  await sql`SELECT ${addJob} FROM workspaces WHERE id = ${workspaceId} AND asked > served`.execute(
    db,
  );
}

/** Takes up the passes that failed, or whose server died. A day after the last device was heard, it waits for the next. */
export async function resumePasses(db: Db): Promise<void> {
  await sql`
    SELECT ${addJob} FROM workspaces
    WHERE asked > served OR (unfinished AND look_asked_at > now() - interval '1 day')
  `.execute(db);
}
