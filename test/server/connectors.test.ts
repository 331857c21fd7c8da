import { after, before } from 'node:test';
import { openRemote } from '../../server/connections/remotes';
import { connectorSuite } from '../support/connectorSuite';
import { connectStandIn } from '../support/remotes';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
before(async () => {
  server = await startTestServer();
  for (const drive of Object.values(server.remotes.drives)) drive.pageSize = 5;
});
after(() => server.close());

for (const [kind, label] of [
  ['drive_a', 'Google Drive'],
  ['drive_b', 'Dropbox'],
  ['drive_c', 'OneDrive'],
  ['smb', 'a folder as a share'],
] as const) {
  connectorSuite(label, async () => {
    const { place, files } = await connectStandIn(
      server,
      await server.signedIn(),
      kind,
    );
    return {
      files,
      open: folder => openRemote(server.services, { ...place, folder }),
    };
  });
}
