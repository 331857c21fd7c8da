import { MEGABYTE } from '../notes/limits';

const MAX_BYTES = 20 * MEGABYTE;
const TIMEOUT_MS = 30_000;

/** A remote image that the user asked for, as a `data:` address, since the page itself may reach no network. */
export function fetchImage(url: string): Promise<string | null> {
  return new Promise(resolve => {
    if (!/^https?:\/\//i.test(url)) return resolve(null);
    // Unlike `fetch` on a phone, this reports progress, so that an oversized reply is cut off as it arrives.
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.withCredentials = false;
    request.responseType = 'blob';
    request.timeout = TIMEOUT_MS;
    request.onprogress = ({ loaded, total }) => {
      if (Math.max(loaded, total) > MAX_BYTES) request.abort();
    };
    request.onloadend = () => {
      const image = request.status === 200 && (request.response as Blob | null);
      if (
        !image ||
        !image.type.startsWith('image/') ||
        image.size > MAX_BYTES
      ) {
        return resolve(null);
      }
      const reader = new FileReader();
      reader.onloadend = () => resolve(reader.result as string | null);
      reader.readAsDataURL(image);
    };
    request.send();
  });
}
