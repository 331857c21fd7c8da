import fastify, { LogController } from 'fastify';
import { furnishApp } from './app';
import { connectDatabase, migrate } from './db/database';
import { startJobs } from './jobs';
import { logOptions, type LogSink } from './log';
import type { Outside, Services } from './services/services';
import type { ServerSettings } from './settings/settings';

export interface RunningServer {
  url: string;
  services: Services;
  /** The first segments of the API's paths, such as `/auth`, for a proxy that serves the web app itself. */
  prefixes: string[];
  /** Takes no more requests, finishes those under way, stops the jobs and lets go of the database. */
  close: () => Promise<void>;
}

export async function startServer(
  settings: ServerSettings,
  outside: Outside,
  logSink?: LogSink,
  jobs = startJobs,
): Promise<RunningServer> {
  const app = fastify({
    logger: logOptions(settings.LOG_LEVEL, logSink),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
  });
  const { log } = app;
  const { db } = connectDatabase(
    settings.DATABASE_URL,
    settings.DATABASE_CONNECTIONS,
    error => log.warn({ err: error }, 'A database connection was lost'),
  );
  const services: Services = { ...outside, settings, db, log };

  const prefixes = new Set<string>();
  app.addHook('onRoute', ({ url }) => {
    const prefix = /^\/[\w.-]+/.exec(url)?.[0];
    if (prefix) prefixes.add(prefix);
  });

  let stopJobs: (() => Promise<void>) | undefined;
  let closing: Promise<void> | undefined;
  // A connection kept alive after its last reply would hold the shutdown up.
  app.addHook('onSend', (_request, reply, _payload, next) => {
    if (closing) reply.header('connection', 'close');
    next();
  });
  const close = () =>
    (closing ??= Promise.all([app.close(), stopJobs?.()]).then(() =>
      db.destroy(),
    ));

  try {
    await migrate(db);
    await furnishApp(app, services);
    stopJobs = await jobs(services);
    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    return { url, services, prefixes: [...prefixes], close };
  } catch (error) {
    await close();
    throw error;
  }
}
