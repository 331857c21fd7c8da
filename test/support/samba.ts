import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { freePorts, requireProgram, startDaemon } from './daemon';

const OWN_FOLDERS = [
  'private dir',
  'lock directory',
  'state directory',
  'cache directory',
  'pid directory',
  'ncalrpc dir',
];

/** Samba on a free loopback port. It shares `folder` as "My Notes", and as "Locked" for reading only. */
export async function startSamba() {
  for (const program of ['smbd', 'smbclient']) {
    requireProgram(program, 'On Debian, install samba and smbclient.');
  }
  const home = mkdtempSync(join(tmpdir(), 'quipu-samba-'));
  const within = (name: string) =>
    mkdirSync(join(home, name), { recursive: true })!;
  const folder = within('share');
  const [port] = await freePorts(1);
  const configuration = join(home, 'smb.conf');
  writeFileSync(
    configuration,
    `[global]
     server role = standalone server
     interfaces = 127.0.0.1
     bind interfaces only = yes
     disable netbios = yes
     multicast dns register = no
     load printers = no
     smb ports = ${port}
     log file = ${home}/log
     ${OWN_FOLDERS.map(name => `${name} = ${within(name.split(' ')[0])}`).join('\n')}
     [My Notes]
     path = ${folder}
     read only = no
     [Locked]
     path = ${folder}\n`,
  );
  const login = {
    host: `127.0.0.1:${port}`,
    share: 'My Notes',
    user: userInfo().username,
    password: ` ${crypto.randomUUID()}%;" `,
  };
  execFileSync('pdbedit', ['-s', configuration, '-a', '-t', '-u', login.user], {
    input: `${login.password}\n${login.password}\n`,
  });
  const close = await startDaemon(
    home,
    ['smbd', '-F', '--no-process-group', '-s', configuration],
    async () => {
      const socket = connect(port, '127.0.0.1');
      await once(socket, 'connect').finally(() => socket.destroy());
    },
  );
  return { folder, port, login, env: { SMB_ALLOWED_HOSTS: login.host }, close };
}
