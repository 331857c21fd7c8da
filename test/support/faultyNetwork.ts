import { request as forward, type IncomingHttpHeaders } from 'node:http';
import { pipeline } from 'node:stream';
import { problemStatus, type ProblemCode } from '../../contract/problem';
import { sendJson, serveOnLoopback } from '../../dev/serverLoopback';

/**
 * `offline` drops the request, `timeout` never answers, and `lostReply` lets the server act but drops its reply.
 * A problem's code, such as `signedOut` for a 401, is answered in the server's stead.
 */
export type NetworkFault = 'offline' | 'timeout' | 'lostReply' | ProblemCode;

interface Rule {
  fault: NetworkFault;
  /** Tried against `METHOD /path`. */
  on: RegExp;
  times: number;
}

/** A proxy before a server on loopback, which records each request and fails those that a test names. */
export async function startFaultyNetwork(serverUrl: () => string) {
  const requests: { line: string; headers: IncomingHttpHeaders }[] = [];
  let rules: Rule[] = [];

  const { url, close } = await serveOnLoopback((request, response) => {
    const { method, headers, url: path } = request;
    const line = `${method} ${path}`;
    requests.push({ line, headers });
    const rule = rules.find(({ on, times }) => times > 0 && on.test(line));
    if (rule) rule.times--;
    const fault = rule?.fault;
    if (fault === 'timeout') return;
    if (fault === 'offline') return response.destroy();
    if (fault && fault !== 'lostReply') {
      return sendJson(response, problemStatus[fault], { error: fault });
    }
    const onward = forward(serverUrl(), { method, path, headers }, reply => {
      if (fault) return void reply.resume().on('end', () => response.destroy());
      response.writeHead(reply.statusCode ?? 502, reply.headers);
      pipeline(reply, response, () => {});
    });
    onward.on('error', () => response.destroy());
    response.on('close', () => response.writableFinished || onward.destroy());
    request.pipe(onward);
  });

  return {
    url,
    close,
    requests,
    fail(fault: NetworkFault, on: RegExp, times = Infinity) {
      rules.push({ fault, on, times });
    },
    mend() {
      rules = [];
    },
  };
}
