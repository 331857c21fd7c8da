import { z } from 'zod';

/** Who may call: anyone, a signed-in account, or an account with Pro. */
export type Access = 'anyone' | 'account' | 'pro';

/** One route, declared once: the server validates and documents it from this, and the app calls it by this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
  /** The largest body in bytes, where 1 MiB is not enough. */
  bodyLimit?: number;
  /** How long the app waits for the reply, where the usual time is not enough. */
  timeoutMs?: number;
  /** Whether a browser sends and takes the session cookie on this call. */
  cookie?: boolean;
}

export const endpoint = <const E extends Endpoint>(declared: E) => declared;

type Part = 'params' | 'query' | 'headers' | 'body';

export type Sent<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
};
export type Received<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
};
export type Reply<E extends Endpoint> = z.output<E['reply']>;

export type ServerCall = <E extends Endpoint>(
  target: E,
  sent: Sent<E> & { signal?: AbortSignal },
) => Promise<Reply<E>>;

/** The reply of a route that has nothing to tell. */
export const done = z.object({});
