import type { ServerResponse } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Provider } from '../../contract/connections';
import { serveOnLoopback } from '../serverLoopback';
import { createAuthority, formIn } from './authority';
import { dropboxFace } from './dropbox';
import { Answer, type Asked, type Face } from './face';
import { googleDriveFace } from './googleDrive';
import { oneDriveFace } from './oneDrive';
import { controlPage } from './pages';
import { storedTree } from './storedTree';
import { createTree, outsiderOf, token, type Tree } from './tree';

const faces: Record<Provider, Face> = {
  drive_a: googleDriveFace,
  drive_b: dropboxFace,
  drive_c: oneDriveFace,
};

/**
 * `offline` drops the request, `timeout` never answers, `lostReply` acts but drops the reply, `cutOff` sends half of
 * it, and `down` is a 500. A refusal, such as `expired` for a 401 or `stale` for a 412, is in the vendor's own words.
 * A function runs just before the request is served, to play another program that gets in first.
 */
export type DriveFault =
  | 'offline'
  | 'timeout'
  | 'lostReply'
  | 'cutOff'
  | 'down'
  | keyof Face['refusals']
  | Answer
  | (() => unknown);

/** Matches the requests that begin an upload, on all three drives. */
export const UPLOADS = /^(PUT|POST) .*(upload|\/content$)/i;

function dispatch<Call>(
  routes: Record<string, (call: Call) => unknown>,
  line: string,
) {
  for (const [pattern, answer] of Object.entries(routes)) {
    const found = new RegExp(`^${pattern}$`).exec(line)?.slice(1);
    if (found)
      return {
        answer,
        parts: found.map(part => decodeURIComponent(part ?? '')),
      };
  }
}

function send(response: ServerResponse, result: unknown, whole: boolean) {
  const { status, body, headers } =
    result instanceof Answer ? result : new Answer(200, result);
  const raw = Buffer.isBuffer(body);
  const bytes = raw ? body : Buffer.from(JSON.stringify(body) ?? '');
  response.writeHead(status, {
    'content-type': raw ? 'application/octet-stream' : 'application/json',
    'content-length': bytes.length,
    ...headers,
  });
  if (whole) response.end(bytes);
  else
    response.write(bytes.subarray(0, bytes.length >> 1), () =>
      response.destroy(),
    );
}

interface Options {
  /** Keeps the files there, for the next start. */
  folder?: string;
  pageSize?: number;
}

/** One vendor's drive on loopback, written from its documentation. `env` sets a server up for it. */
export async function startStandInDrive(
  provider: Provider,
  { folder, pageSize = 200 }: Options = {},
) {
  const face = faces[provider];
  const authority = createAuthority(face);
  const trees = new Map<string, Tree>();
  const links = new Map<string, (asked: Asked) => unknown>();
  let rules: { fault: DriveFault; on: RegExp; times: number }[] = [];

  function treeOf(user: string): Tree {
    const place =
      folder && join(folder, face.name, encodeURIComponent(`_${user}`));
    const tree =
      trees.get(user) ??
      (place
        ? storedTree(face.ignoresCase, place)
        : createTree(face.ignoresCase));
    trees.set(user, tree);
    return tree;
  }

  const drive = {
    ...authority.controls,
    provider,
    name: face.name,
    pageSize,
    checksVersions: true,
    /** Each as `METHOD /path`. */
    requests: [] as string[],
    treeOf,
    filesOf: (user: string) => outsiderOf(treeOf(user)),
    voidCursors: () => trees.forEach(tree => tree.era++),
    /** `on` is tried against `METHOD /path`. */
    fail: (fault: DriveFault, on = /./, times = Infinity) =>
      void rules.push({ fault, on, times }),
    mend: () => void (rules = []),
  };

  const buttons: Record<string, () => void> = {
    'Expire tokens': drive.expireTokens,
    'Revoke access': drive.revokeAccess,
    'Void cursors': drive.voidCursors,
    'Refuse one write as stale': () => drive.fail('stale', UPLOADS, 1),
    'Fill the drive': () => drive.fail('full', UPLOADS),
    'Limit the rate': () => drive.fail('busy'),
    'Time out': () => drive.fail('timeout'),
    'Go offline': () => drive.fail('offline'),
    Mend: drive.mend,
  };
  const controls = () =>
    controlPage(
      face.name,
      Object.keys(buttons),
      [...trees.keys()].map(user => [user, drive.filesOf(user).paths()]),
    );

  const openRoutes: Record<string, (asked: Asked) => unknown> = {
    ...authority.routes,
    '\\w+ /links/(\\w+)': asked => links.get(asked.parts[0])?.(asked),
    'GET /': controls,
    'POST /': asked => (buttons[formIn(asked).get('action')!](), controls()),
  };

  function openLink(answer: (asked: Asked) => unknown) {
    const id = token();
    links.set(id, answer);
    return `${server.url}/links/${id}`;
  }

  function serve(line: string, asked: Omit<Asked, 'parts'>): unknown {
    try {
      const open = dispatch(openRoutes, line);
      if (open) return open.answer({ ...asked, ...open });
      const route = dispatch(face.routes, line);
      if (!route) return new Answer(400);
      const call = { ...asked, parts: route.parts };
      const { user, revoke } = authority.admit(call);
      const { pageSize, checksVersions } = drive;
      const setting = { base: server.url, pageSize, checksVersions, openLink };
      return route.answer({
        ...call,
        ...setting,
        user,
        revoke,
        tree: treeOf(user),
      });
    } catch (error) {
      if (error instanceof Answer) return error;
      throw error;
    }
  }

  const server = await serveOnLoopback(async (request, response) => {
    const { pathname, searchParams: query } = new URL(
      `http://drive${request.url}`,
    );
    const line = `${request.method} ${pathname}`;
    const body = await buffer(request);
    drive.requests.push(line);
    const rule = rules.find(
      ({ on, times }) => times > 0 && pathname !== '/' && on.test(line),
    );
    if (rule) rule.times--;
    const fault = rule?.fault;
    if (fault === 'timeout') return;
    if (fault === 'offline') return response.destroy();
    if (typeof fault === 'function') await fault();
    const refusals: Partial<Record<string, Answer>> = {
      ...face.refusals,
      down: new Answer(500),
    };
    const refusal = typeof fault === 'string' ? refusals[fault] : fault;
    const result =
      refusal instanceof Answer
        ? refusal
        : serve(line, { query, body, headers: request.headers });
    if (fault === 'lostReply') return response.destroy();
    send(response, result, fault !== 'cutOff');
  });

  return Object.assign(drive, server, { env: face.settings(server.url) });
}
