import { after, afterEach, before } from 'node:test';
import { startTestServer, type TestServer } from './testServer';

/** One server for all of a file's tests, with whatever a test broke mended after it. */
export function sharedServer(): TestServer {
  const server = {} as TestServer;
  before(async () => Object.assign(server, await startTestServer()));
  afterEach(() => {
    const { drives, shares, media } = server.remotes;
    for (const part of [server.network, ...Object.values(drives)]) part.mend();
    shares.down = media.down = false;
  });
  after(() => server.close());
  return server;
}
