import { toHex } from '@exodus/bytes/hex.js';
import type { MediaFiles } from '../ports/files';
import { writeAll } from '../ports/fileStreams';
import type { Transfer, Transfers } from '../ports/transfers';

const request = ({ url, accessToken, signal }: Transfer, body?: Blob) =>
  fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${accessToken}` },
    body: body?.slice(0, body.size, 'application/octet-stream'),
    signal,
  });

/** `blobOf` gives a stored file without reading it. */
export const fetchTransfers = (
  media: MediaFiles,
  blobOf: (key: string) => Promise<Blob>,
): Transfers => ({
  async hash(key) {
    const bytes = await (await blobOf(key)).arrayBuffer();
    return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
  },

  async upload(transfer) {
    const response = await request(transfer, await blobOf(transfer.key));
    await response.arrayBuffer();
    return response.status;
  },

  async download(transfer) {
    const response = await request(transfer);
    const reader = response.body!.getReader();
    await writeAll(await media.create(transfer.key), async take => {
      for (let part; !(part = await reader.read()).done;)
        await take(part.value);
    });
    return response.status;
  },
});
