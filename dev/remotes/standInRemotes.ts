import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { folderMedia } from './folderMedia';
import { folderShares } from './folderShare';
import { startStandInDrive } from './standInDrive';

/** The three drives, a share named Notes and the media storage. With `lasting`, the drives too keep their files in `folder`. */
export async function startStandInRemotes(
  folder: string,
  { lasting = false } = {},
) {
  const options = { folder: lasting ? join(folder, 'drives') : undefined };
  const drives = {
    drive_a: await startStandInDrive('drive_a', options),
    drive_b: await startStandInDrive('drive_b', options),
    drive_c: await startStandInDrive('drive_c', options),
  };
  const sharesFolder = join(folder, 'shares');
  mkdirSync(join(sharesFolder, 'Notes'), { recursive: true });
  return {
    drives,
    sharesFolder,
    shares: folderShares(sharesFolder),
    media: folderMedia(join(folder, 'media')),
    close: () => Promise.all(Object.values(drives).map(drive => drive.close())),
  };
}

export type StandInRemotes = Awaited<ReturnType<typeof startStandInRemotes>>;

/** What a server needs in order to use them. Whatever `env` sets up for real stays real. */
export function standingIn(
  { drives, shares, media }: StandInRemotes,
  env: Record<string, string | undefined> = {},
) {
  const unset = Object.values(drives).filter(
    drive => !Object.keys(drive.env).some(name => name in env),
  );
  return {
    env: {
      SMB_ALLOWED_HOSTS: '127.0.0.1',
      ...Object.fromEntries(unset.flatMap(drive => Object.entries(drive.env))),
    },
    outside: {
      ...(!env.SMB_ALLOWED_HOSTS && { shares }),
      ...(!env.S3_URL && { media }),
    },
  };
}
