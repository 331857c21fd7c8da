import { Linking } from 'react-native';
import type { ServerCall } from '../../contract/endpoint';
import { askConsent, finishFrom } from '../../src/api/driveConsent';
import { nativeConsent } from '../../src/platform/native/consent';
import { withAddressSorted } from '../../src/screens/workspaces/connect/shareAddress';

const server = jest.fn(async ({ path }, { body }) =>
  path.endsWith('consents')
    ? { url: 'https://drive.test/consent', state: 'ours' }
    : body,
);
const call = server as ServerCall;
const remove = jest.fn();

/** Plays the system's browser, which sends these links back once it is opened. */
function browserSends(...links: string[]) {
  const listening = jest
    .mocked(Linking.addEventListener)
    .mockReturnValue({ remove } as never);
  jest.mocked(Linking.openURL).mockImplementation(async () => {
    for (const url of links) listening.mock.lastCall![1]({ url });
  });
}

const ask = (signal = new AbortController().signal) =>
  askConsent(nativeConsent, call, { provider: 'drive_a' }, signal);

beforeEach(() => jest.clearAllMocks());

test('a phone opens the consent page in its browser, and takes only the answer that it asked for', async () => {
  browserSends(
    'quipu://note/1',
    'quipu://connected?state=other&code=planted',
    'quipu://connected?state=ours&code=4%2F0A*b!#',
  );
  expect(await ask()).toEqual({ state: 'ours', code: '4/0A*b!' });
  expect(Linking.openURL).toHaveBeenCalledWith('https://drive.test/consent');
  expect(remove).toHaveBeenCalled();
});

test('a refusal is told, and Cancel ends the wait, with nothing connected', async () => {
  browserSends('quipu://connected?state=ours&code=');
  await expect(ask()).rejects.toMatchObject({
    reason: 'workspaces.refused.denied',
  });

  const waiting = new AbortController();
  jest.mocked(Linking.openURL).mockImplementation(async () => waiting.abort());
  expect(await ask(waiting.signal)).toBeNull();
  expect(server).toHaveBeenCalledTimes(2);
});

test('an answer that starts the app is finished, and any other link makes no request', async () => {
  expect(await finishFrom(call, 'quipu://note/1')).toBeNull();
  expect(server).not.toHaveBeenCalled();
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue('quipu://connected?state=ours&code=late');
  expect(await finishFrom(call, (await nativeConsent.launchLink!())!)).toEqual({
    state: 'ours',
    code: 'late',
  });
});

test.each([
  [' nas.local:4450 ', { host: 'nas.local:4450' }],
  ['\\\\NAS\\My Notes\\Sub', { host: 'NAS', share: 'My Notes' }],
  [
    'smb://me@nas.local/My%20Notes/',
    { host: 'nas.local', share: 'My Notes', user: 'me' },
  ],
  ['//[fd00::2]/', { host: '[fd00::2]' }],
])('a share’s address written as %s fills the fields', (host, filled) => {
  const typed = { host, share: 'typed', user: 'typed', password: '' };
  expect(withAddressSorted(typed)).toEqual({ ...typed, ...filled });
});
