import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Problem } from '../../server/problem';
import { exactly, type MediaStorage } from '../../server/services/mediaStorage';

/** A folder in place of S3. While `down` is set, it fails as a store that is out of reach does. */
export function folderMedia(folder: string): MediaStorage & { down: boolean } {
  async function placeOf(key: string) {
    if (storage.down) throw new Problem('unavailable');
    await mkdir(folder, { recursive: true });
    return join(folder, key);
  }

  const storage: ReturnType<typeof folderMedia> = {
    down: false,
    async put(key, body, size) {
      const place = await placeOf(key);
      try {
        await writeFile(`${place}.part`, exactly(body, size));
        await rename(`${place}.part`, place);
      } finally {
        await rm(`${place}.part`, { force: true });
      }
    },
    async get(key) {
      const file = await open(await placeOf(key)).catch(() => null);
      if (!file) throw new Problem('notFound');
      return file.createReadStream();
    },
    remove: async key => rm(await placeOf(key), { force: true }),
  };
  return storage;
}
