import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const MOST_PROCESSES = 4;

/** Simulates the first seeds, spread over the cores. Gives the story of each that fails. */
export async function failuresInSeeds(count: number): Promise<string[]> {
  const length = Math.min(availableParallelism(), MOST_PROCESSES);
  const runs = Array.from({ length }, (_, n) =>
    promisify(execFile)(
      process.execPath,
      [
        ...['--import', 'tsx', join(__dirname, 'worker.ts')],
        ...[n, n + 1].map(part => `${Math.round((count * part) / length)}`),
      ],
      { maxBuffer: Infinity },
    ),
  );
  return (await Promise.all(runs)).flatMap(({ stdout }) => JSON.parse(stdout));
}
