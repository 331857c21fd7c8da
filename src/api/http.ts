import moment from 'moment';
import { AI_LONGEST_WAIT_SECONDS } from '../../contract/ai';
import type { Endpoint, Reply, Sent } from '../../contract/endpoint';
import { problemReply, type ProblemCode } from '../../contract/problem';
import { Refusal } from '../utils/refusal';

const USUAL_WAIT_MS = 30_000;
const AI_WAIT_MS = (AI_LONGEST_WAIT_SECONDS + 10) * 1000;

/** `unreachable` is the app's own: no answer in time, or one that is not a Quipu server's. */
type Code = ProblemCode | 'unreachable';

export class ServerProblem extends Refusal {
  readonly code: Code;
  readonly retryAfter?: number;

  constructor(code: Code, retryAfter?: number) {
    const wait = moment.duration(retryAfter ?? 60, 'seconds').humanize();
    super(`account.problem.${code}`, { wait });
    this.code = code;
    this.retryAfter = retryAfter;
  }
}

export const isProblem = (
  error: unknown,
  ...codes: Code[]
): error is ServerProblem =>
  error instanceof ServerProblem && codes.includes(error.code);

/** The problem that the body of a failed reply names. */
export function problemIn(body: unknown): ServerProblem {
  const { data } = problemReply.safeParse(body);
  return new ServerProblem(data?.error ?? 'unreachable', data?.retryAfter);
}

type Values = Record<string, string | number | boolean | undefined>;

interface Parts {
  params?: Values;
  query?: Values;
  headers?: Values;
  body?: unknown;
  signal?: AbortSignal;
}

const givenEntries = (values: Values = {}) =>
  Object.entries(values).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)] as const],
  );

function pathFor(target: Endpoint, { params = {}, query }: Parts): string {
  const path = target.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = givenEntries(query).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** One request and its checked reply. It throws a `ServerProblem`, or the platform's own error if the caller aborts. */
export async function exchange<E extends Endpoint>(
  server: string,
  target: E,
  sent: Sent<E> & { signal?: AbortSignal },
  accessToken?: string,
): Promise<Reply<E>> {
  const { body, headers, signal } = sent as Parts;
  const controller = new AbortController();
  const abort = () => controller.abort();
  const usualWait = target.access === 'pro' ? AI_WAIT_MS : USUAL_WAIT_MS;
  const timer = setTimeout(abort, target.timeoutMs ?? usualWait);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(server + pathFor(target, sent as Parts), {
      method: target.method,
      headers: Object.fromEntries(
        givenEntries({
          ...headers,
          accept: 'application/json',
          'content-type': target.body && 'application/json',
          authorization: accessToken && `Bearer ${accessToken}`,
        }),
      ),
      body: target.body && JSON.stringify(body),
      credentials: target.cookie ? 'include' : 'same-origin',
      signal: controller.signal,
    });
    // A proxy in front of the server says this in its own words.
    if (response.status === 413) throw new ServerProblem('tooLarge');
    const reply: unknown = await response.json();
    if (!response.ok) throw problemIn(reply);
    return target.reply.parse(reply) as Reply<E>;
  } catch (error) {
    if (error instanceof ServerProblem || signal?.aborted) throw error;
    throw new ServerProblem('unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
