import { nativeAccount } from '../../src/platform/native/account';

const mockKeychain = new Map<string, object>();
type Entry = { service: string };

jest.mock('../../src/platform/native/specs/NativeStorefront', () => ({}));
jest.mock('react-native-config', () => ({ QUIPU_SERVER_URL: '' }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  getGenericPassword: async ({ service }: Entry) =>
    mockKeychain.get(service) ?? false,
  setGenericPassword: async (_: string, password: string, entry: Entry) =>
    mockKeychain.set(entry.service, { ...entry, password }),
  resetGenericPassword: async ({ service }: Entry) =>
    mockKeychain.delete(service),
}));

test('a build that names no server has none', () => {
  expect(nativeAccount.defaultServer).toBeNull();
});

test('each secret has its own keychain entry, which stays on the device', async () => {
  const { secrets } = nativeAccount;
  await secrets.write('a', 'one');
  await secrets.write('b', 'two');
  await secrets.erase('a');
  expect([await secrets.read('a'), await secrets.read('b')]).toEqual([
    null,
    'two',
  ]);
  expect([...mockKeychain.values()]).toMatchObject([
    { accessible: 'this device only' },
  ]);
});
