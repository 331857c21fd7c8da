import { arriveAt, fill, launch, press, shown } from '../support/phoneApp';
import { randomUUID } from 'node:crypto';
import { act } from '@testing-library/react-native';
import { NO_PRO } from '../../contract/billing';
import { sendJson, serveOnLoopback } from '../../dev/serverLoopback';
import { goTo } from '../../src/navigation/go';
import { nativeAccount } from '../../src/platform/native/account';
import { BREAD, NOTEBOOK } from '../suggest/notebook';

const account = { id: randomUUID(), email: 'writer@example.com' };
const share = {
  id: randomUUID(),
  kind: 'smb',
  user: 'me',
  smbHost: 'nas',
  smbShare: 'Notes',
  lapsed: false,
};

/** The real server is tried through the same screens in test/browser. */
const replies: Record<string, object> = {
  '/auth/session': { accessToken: 'access', refreshToken: 'refresh', account },
  '/billing/status': {
    status: { ...NO_PRO, proActive: true },
    shops: ['appStore'],
  },
  '/ai/suggest': {
    tags: ['sourdough', 'baking', 'fermentation'],
    titles: ['A cold proof'],
  },
  '/ai/chat': { reply: '# Steps\n\n1. **Fold** it\n2. Wait `12` hours' },
  '/support/messages': { priority: true },
  '/workspaces': { workspaces: [] },
  '/connections': { drives: [], shares: true, connections: [share] },
  [`/connections/${share.id}/folders`]: { folders: ['Vault'], notes: 0 },
};

let server: Awaited<ReturnType<typeof serveOnLoopback>>;
beforeAll(async () => {
  server = await serveOnLoopback(({ url = '' }, response) =>
    sendJson(response, 200, replies[url.split('?')[0]] ?? {}),
  );
});
afterAll(() => server.close());

async function signIn() {
  const app = await launch(
    { ...NOTEBOOK, 'Untitled.md': BREAD },
    { account: { ...nativeAccount, defaultServer: server.url } },
  );
  await act(async () => goTo('SignIn'));
  await fill('Email address', account.email);
  await press('Send code');
  await fill('Sign-in code', '123456');
  await arriveAt('List');
  return app;
}

test('suggestions from the device and the model are accepted, and the chat answers', async () => {
  const { open, fileIs } = await signIn();
  await open('Untitled');
  await press('AI');
  await press('Suggest tags and title', 'menuitem');
  await press('Continue');
  await press('fermentation', 'checkbox');
  await press('Accept title and 3 tags');
  await fileIs(
    'A cold proof',
    `---\ntags: [sourdough, baking, fermentation]\n---\n${BREAD}`,
  );

  await press('Chat');
  await fill('Message', 'What next?');
  await press('Send');
  await shown('Fold');
});

test('a subscriber writes to support and signs out', async () => {
  await signIn();
  await act(async () => goTo('Paywall'));
  await shown('Pro is on');
  await act(async () => goTo('Support'));
  await fill('Subject', 'Graph');
  await fill('Message', 'It is empty.');
  await press('Send');
  await shown(/^Sent with priority/);
  await act(async () => goTo('Account'));
  await press('Sign out');
  await shown(/^Signed out/);
});

test('a new workspace browses the folders of a share', async () => {
  await signIn();
  await act(async () => goTo('NewWorkspace'));
  await fill('Workspace name', 'Papers');
  await press(/share/i, 'radio');
  await press('Continue');
  await arriveAt('Connect');
  await press(/nas/);
  await arriveAt('RemoteFolder');
  await shown('Vault');
});
