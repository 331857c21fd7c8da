// Starts Samba and SeaweedFS on loopback, runs the command that follows, and stops them.
import { spawnSync } from 'node:child_process';
import { runCommand } from '../../server/command';
import { starters } from './services';

runCommand(async () => {
  const [program, ...words] = process.argv.slice(2);
  const stops: (() => Promise<void>)[] = [];
  try {
    for (const [name, start] of Object.entries(starters)) {
      const service = await start();
      stops.push(service.close);
      process.env[name] = JSON.stringify(service);
    }
    process.exitCode =
      spawnSync(program, words, { stdio: 'inherit' }).status ?? 1;
  } finally {
    await Promise.all(stops.map(stop => stop()));
  }
});
