import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { eventually } from './steps';

const PATH = `${process.env.PATH}:/usr/sbin`;

export function requireProgram(name: string, advice: string) {
  if (spawnSync('which', [name], { env: { PATH } }).status !== 0) {
    throw new Error(`${name} is not on PATH. ${advice}`);
  }
}

export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

/** Runs a server in a folder until `answers` stops throwing. What it gives ends the server and deletes the folder. */
export async function startDaemon(
  folder: string,
  [program, ...words]: string[],
  answers: () => unknown,
) {
  const child = spawn(program, words, {
    cwd: folder,
    env: { PATH, HOME: folder },
    detached: true,
    stdio: 'ignore',
  });
  const exited = once(child, 'exit');
  const kill = () =>
    (child.exitCode ?? child.signalCode) === null &&
    process.kill(-child.pid!, 'SIGKILL');
  const interrupted = () => process.exit(1);
  process
    .once('exit', kill)
    .once('SIGINT', interrupted)
    .once('SIGTERM', interrupted);

  async function close() {
    process
      .off('exit', kill)
      .off('SIGINT', interrupted)
      .off('SIGTERM', interrupted);
    kill();
    await exited;
    await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  }
  try {
    await eventually(answers, 90_000);
    return close;
  } catch (cause) {
    await close();
    throw new Error(`${program} did not start`, { cause });
  }
}
