import { spawn } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ShareLogin } from '../../../contract/connections';
import { Problem } from '../../problem';
import type { RemoteSettings } from '../../settings/remotes';
import { RemoteError } from '../connector';
import { failureIn } from './output';
import type { Destination } from './reach';

const CONFIGURATION = `[global]
client min protocol = SMB2_10
name resolve order = host
disable netbios = yes
unix charset = UTF-8
`;
const END_OF_ANSWER = 'Current directory is ';
/** smbclient may read a longer line in pieces, and would take each for a command. */
const LONGEST_COMMAND = 4000;
const NOT_INSTALLED = 127;

/** One smbclient process, in a private folder, which answers one command at a time. */
export async function startSession(
  { name, address, port }: Destination,
  { share, user, password }: ShareLogin,
  { SMB_PROTECTION, REMOTE_TIMEOUT_SECONDS: seconds }: RemoteSettings,
) {
  const folder = await mkdtemp(join(tmpdir(), 'quipu-smb-'));
  await writeFile(join(folder, 'smb.conf'), CONFIGURATION);
  const child = spawn(
    // Without `-oL` no answer arrives, and without `-i0` only the first of two lines runs.
    'stdbuf',
    [
      ...['-i0', '-oL', 'smbclient', `//${name}/${share}`],
      ...['-I', address, '-p', String(port), `--user=${user}`],
      ...['-s', 'smb.conf', '-t', String(Math.ceil(seconds))],
      ...['--use-kerberos=off', `--client-protection=${SMB_PROTECTION}`],
    ],
    {
      cwd: folder,
      env: {
        PATH: process.env.PATH,
        TZ: 'UTC',
        LC_ALL: 'C.UTF-8',
        PASSWD: password,
      },
      stdio: ['pipe', 'pipe', 'ignore'],
    },
  );

  let lines: string[] = [];
  let unfinished = '';
  let signedIn = false;
  let waiting:
    { answer: (lines: string[]) => void; deadline: NodeJS.Timeout } | undefined;
  const stop = () => void child.kill('SIGKILL');

  child.stdin.on('error', stop);
  child.stdout.setEncoding('utf8').on('data', (text: string) => {
    waiting?.deadline.refresh();
    const arrived = (unfinished + text).split('\n');
    unfinished = arrived.pop()!;
    for (const line of arrived) {
      if (!line.startsWith(END_OF_ANSWER)) {
        lines.push(line);
      } else if (waiting) {
        waiting.answer(lines);
        [lines, waiting] = [[], undefined];
      } else {
        // An answer that nobody asked for: from here on, none could be matched with its command.
        stop();
      }
    }
  });

  let ending: RemoteError | undefined;
  let interrupt: ((error: RemoteError) => void) | undefined;
  const closed = new Promise<number | null>(resolve => {
    child.on('close', resolve).on('error', () => resolve(NOT_INSTALLED));
  }).then(code => {
    const why = 'smbclient or stdbuf is not installed';
    const cause =
      code === NOT_INSTALLED ? new Problem('notSetUp', { why }) : undefined;
    ending =
      signedIn || cause
        ? new RemoteError('unreachable', { cause })
        : failureIn(lines);
    interrupt?.(ending);
  });

  /** Gives what the command printed. `pwd` marks the end, since neither a prompt nor the exit code tells anything. */
  async function run(command: string, extraMs = 0): Promise<string[]> {
    if (Buffer.byteLength(command) > LONGEST_COMMAND)
      throw new RemoteError('refused');
    if (ending || child.killed) throw ending ?? new RemoteError('unreachable');
    const deadline = setTimeout(stop, seconds * 1250 + extraMs);
    return new Promise<string[]>((answer, fail) => {
      waiting = { answer, deadline };
      interrupt = fail;
      child.stdin.write(`${command}\npwd\n`);
    }).finally(() => clearTimeout(deadline));
  }

  async function close() {
    stop();
    await closed;
    await rm(folder, { recursive: true, force: true });
  }

  try {
    await run('');
    signedIn = true;
    return { folder, run, stop, close };
  } catch (error) {
    await close();
    throw error;
  }
}
