import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';

// An idle connection is dropped before the five seconds after which many servers drop theirs unannounced.
const pooling = { keepAlive: true, timeout: 4000 };
const plain = { request: http.request, agent: new http.Agent(pooling) };
const secure = { request: https.request, agent: new https.Agent(pooling) };

/** Posts JSON and reads the whole reply, following no redirect. For calls that are made often: `fetch` costs far more CPU. */
export async function postJson(
  url: string,
  body: unknown,
  { token, signal }: { token?: string; signal?: AbortSignal },
) {
  const { request, agent } = /^https:/i.test(url) ? secure : plain;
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
