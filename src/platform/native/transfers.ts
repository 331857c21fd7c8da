import { downloadFile, hash, mkdir, stopDownload } from 'react-native-fs';
import type { Transfers } from '../ports/transfers';
import { MEDIA, nativeFiles, refuseWhenFull } from './files';

export const nativeTransfers: Transfers = {
  hash: key => hash(`${MEDIA}/${key}`, 'sha256'),

  async upload({ key, url, accessToken, signal }) {
    const uri = await nativeFiles.media.url(key, '');
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.onload = () => resolve(request.status);
      request.onerror =
        request.onabort =
        request.ontimeout =
          () => reject(new Error('The upload was cut short'));
      signal.addEventListener('abort', () => request.abort());
      request.open('POST', url);
      request.setRequestHeader('authorization', `Bearer ${accessToken}`);
      request.setRequestHeader('content-type', 'application/octet-stream');
      // React Native reads a body given as `uri` itself, and sends its length.
      request.send({ uri } as never);
    });
  },

  async download({ key, url, accessToken, signal }) {
    await mkdir(MEDIA);
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: `${MEDIA}/${key}`,
      headers: { authorization: `Bearer ${accessToken}` },
      readTimeout: 60_000,
    });
    return new Promise((resolve, reject) => {
      // On iOS, a download that is stopped may never settle its promise.
      signal.addEventListener('abort', () => {
        stopDownload(jobId);
        reject(new Error('The download was cut short'));
      });
      promise
        .then(({ statusCode }) => resolve(statusCode), refuseWhenFull)
        .catch(reject);
    });
  },
};
