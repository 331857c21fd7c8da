import type { IncomingHttpHeaders } from 'node:http';
import type { Tree } from './tree';

export interface Asked {
  /** What the route's pattern captured, decoded. */
  parts: string[];
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** A reply. It may also be thrown. */
export class Answer extends Error {
  readonly status: number;
  readonly body?: unknown;
  readonly headers: Record<string, string>;

  constructor(status: number, body?: unknown, headers = {}) {
    super();
    this.status = status;
    this.body = body;
    this.headers = headers;
  }
}

export interface DriveCall extends Asked {
  user: string;
  tree: Tree;
  /** False plays a drive that ignores an `If-Match` which its docs do not promise to check. */
  checksVersions: boolean;
  /** The stand-in's own address. */
  base: string;
  pageSize: number;
  /** Gives an address that needs no token, as drives do for a download or the parts of an upload. */
  openLink: (answer: (asked: Asked) => unknown) => string;
  revoke: () => void;
}

/** One vendor's API. A route's key is a pattern for `METHOD /path`, and what it returns, if no `Answer`, is a 200. */
export interface Face {
  name: string;
  ignoresCase: boolean;
  settings: (base: string) => Record<string, string>;
  /** Whether a consent request asks for a refresh token in this vendor's way. */
  asksOffline: (query: URLSearchParams) => boolean;
  rotatesRefreshTokens?: boolean;
  refusals: Record<'expired' | 'revoked' | 'busy' | 'full' | 'stale', Answer>;
  routes: Record<string, (call: DriveCall) => unknown>;
}

export const jsonIn = <Body>({ body }: Asked) =>
  JSON.parse(String(body) || '{}') as Body;

/** Takes the parts of an upload in order, and gives the whole after the last. */
export function partCollector(multiple: number) {
  const parts: Buffer[] = [];
  let received = 0;
  return ({ headers, body }: Asked) => {
    const range = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(
      `${headers['content-range']}`,
    );
    const [first, last, size] = range?.slice(1).map(Number) ?? [];
    const whole = last + 1 === size;
    if (first !== received || last - first + 1 !== body.length) {
      throw new Answer(416);
    }
    if (!whole && body.length % multiple !== 0) throw new Answer(400);
    parts.push(body);
    received += body.length;
    return { received, bytes: whole ? Buffer.concat(parts) : null };
  };
}
