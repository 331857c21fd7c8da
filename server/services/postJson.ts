import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { transportFor } from './transport';

/** Posts JSON and reads the whole reply, following no redirect. For calls that are made often: `fetch` costs far more CPU. */
export async function postJson(
  url: string,
  body: unknown,
  { token, signal }: { token?: string; signal?: AbortSignal },
) {
  const { request, agent } = transportFor(url);
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'Quipu',
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(url, { method: 'POST', agent, headers, signal }, resolve)
      .on('error', reject)
      .end(JSON.stringify(body));
  });
  return { status: response.statusCode ?? 0, body: await text(response) };
}
