import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { Environment } from '../../server/settings/read';

const run = promisify(execFile);
const build = (script: string, into: string) =>
  run(process.execPath, ['--import', 'tsx', script, into]);

/** The local PostgreSQL may need the `PG*` variables. Nothing else of ours reaches the server. */
const isolated = (env: Environment) => ({
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => name.startsWith('PG')),
  ),
  ...env,
});

/** Builds the production server into a folder far from any node_modules, to be run as processes of its own. */
export async function buildServerApart() {
  const cwd = await mkdtemp(join(tmpdir(), 'quipu-server-'));
  await build('scripts/buildServer.ts', cwd);
  const stops: ((signal: NodeJS.Signals) => Promise<unknown>)[] = [];

  async function start(env: Environment) {
    const child = spawn(process.execPath, ['main.mjs'], {
      cwd,
      env: isolated(env),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit').then(([code]) => code as number | null);
    /** Sends a signal, and gives the exit code. */
    const stop = (signal: NodeJS.Signals) => {
      child.kill(signal);
      return exited;
    };
    stops.push(stop);
    const url = await new Promise<string>((resolve, reject) => {
      createInterface(child.stdout).on('line', line => {
        const address = /listening at (http[^"]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
      void exited.then(() => reject(new Error('The server did not start')));
    });
    return { url, stop, pid: child.pid! };
  }

  return {
    folder: cwd,
    start,
    addWebApp: () => build('scripts/buildWeb.ts', join(cwd, 'web')),
    /** Runs one of its commands to the end. A failure rejects with `code` and `stderr`. */
    run: (words: string[], env: Environment) =>
      run(process.execPath, words, { cwd, env: isolated(env) }),
    async remove() {
      await Promise.all(stops.map(stop => stop('SIGKILL')));
      await rm(cwd, { recursive: true });
    },
  };
}
