import { Logger, run } from 'graphile-worker';
import { connectDatabase } from './db/database';
import type { Services } from './services/services';
import { sweep } from './sweep';
import { runPass } from './sync/pass';
import { PASS_TASK, resumePasses } from './sync/queue';

const CRONTAB = `
  * * * * * resume ?max=1&jobKey=resume
  */10 * * * * sweep ?max=1&jobKey=sweep`;

/** Runs the passes between workspaces and their remotes, and the sweep. Gives the way to stop. */
export async function startJobs(services: Services) {
  const { settings, log } = services;
  const warn = (err: unknown) => log.warn({ err }, 'A job failed');
  // A pass keeps a connection for as long as its remote takes, so the requests' pool is left alone.
  const { db, pool } = connectDatabase(
    settings.DATABASE_URL,
    settings.SYNC_JOBS + 2,
    warn,
  );
  const stopping = new AbortController();
  const runner = await run({
    pgPool: pool,
    concurrency: settings.SYNC_JOBS,
    noHandleSignals: true,
    // Its messages may quote a row, so only the error is passed on.
    logger: new Logger(() => (_level, _message, details) => {
      if (details?.error) warn(details.error);
    }),
    crontab: CRONTAB,
    // No job is tried twice: the workspace's row says what is left to do, and `resume` reads that.
    taskList: {
      [PASS_TASK]: payload => {
        const { id } = payload as { id: string };
        return runPass(services, db, id, stopping.signal).catch(warn);
      },
      resume: () => resumePasses(db).catch(warn),
      sweep: () => sweep(services).catch(warn),
    },
  }).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });
  runner.promise.catch(warn);
  await resumePasses(db).catch(warn);

  return async () => {
    stopping.abort();
    await runner.stop().catch(warn);
    await pool.end();
  };
}
