import {
  beginConsent,
  connectDrive,
  CONSENT_PATH,
  type Provider,
  type RemoteConnection,
} from '../../contract/connections';
import type { ServerCall } from '../../contract/endpoint';
import type { ConsentPages } from '../platform/ports/consent';
import { Refusal } from '../utils/refusal';

const ANSWER = new RegExp(
  `/${CONSENT_PATH}/?[?#]state=([\\w-]+)&code=([^&#]*)`,
);

/** Hands a drive's answer to the server. Null if the link is not one. */
export async function finishFrom(
  call: ServerCall,
  link: string,
): Promise<RemoteConnection | null> {
  const [, state, code] = ANSWER.exec(link) ?? [];
  if (!state) return null;
  if (!code) throw new Refusal('workspaces.refused.denied');
  return call(connectDrive, {
    body: { state, code: decodeURIComponent(code) },
  });
}

/** Takes the user through a drive's consent page. Null if `signal` ends the wait. */
export async function askConsent(
  pages: ConsentPages,
  call: ServerCall,
  wanted: { provider: Provider; reconnects?: string },
  signal: AbortSignal,
): Promise<RemoteConnection | null> {
  const page = pages.prepare();
  let stopListening = () => {};
  try {
    const body = { ...wanted, site: pages.site };
    const { url, state } = await call(beginConsent, { body, signal });
    const answer = new Promise<string>(resolve => {
      signal.addEventListener('abort', () => resolve(''));
      stopListening = pages.listen(link => {
        if (ANSWER.exec(link)?.[1] === state) resolve(link);
      });
    });
    await page.show(url);
    return await finishFrom(call, await answer);
  } catch (error) {
    page.close?.();
    if (signal.aborted) return null;
    throw error;
  } finally {
    stopListening();
  }
}
