// What a phone gives the app's JavaScript. Import it first: the libraries look for their native halves as they load.
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { NativeModules } from 'react-native';
import type { SqlRow, SqlValue } from '../../src/platform/ports/database';
import { statementRunner } from '../../src/platform/web/wasmStatements';

declare const startSqlite: () => Promise<Sqlite3Static>;

jest.mock(
  'react-native-fs',
  () => jest.requireActual('./phoneDisk').reactNativeFs,
);
jest.mock(
  'react-native-file-access',
  () => jest.requireActual('./phoneDisk').fileAccess,
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
// Metro takes the source. In the CommonJS build, worklets capture all of React Native and so wake every native module.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src'),
);
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({}) },
}));

const nothing = () => {};
const emitter = { addListener: nothing, removeListeners: nothing };
const subscribe = () => ({ remove: nothing });

type Entry = { service: string };
const keychain = new Map<string, { password: string }>();

Object.assign(NativeModules, {
  HtmlToPdf: {},
  ImagePicker: {},
  OPSQLite: {},
  RNCClipboard: emitter,
  RNCConfigModule: { getConfig: () => ({ config: {} }) },
  RNCImageEditor: {},
  RNCWebViewModule: {},
  RNDocumentPicker: {},
  RNKeychainManager: {
    getGenericPasswordForOptions: async ({ service }: Entry) =>
      keychain.get(service) ?? false,
    setGenericPasswordForOptions: async (
      { service }: Entry,
      _user: string,
      password: string,
    ) => keychain.set(service, { password }),
    resetGenericPasswordForOptions: async ({ service }: Entry) =>
      keychain.delete(service),
  },
  RNShare: { getConstants: () => ({}) },
  Shortcuts: { setShortcuts: nothing, onShortcut: subscribe },
  Storefront: {
    plans: async () => [],
    receipts: async () => [],
    listen: nothing,
    onReceipt: subscribe,
  },
  Voice: emitter,
});

/** op-sqlite gives a blob as an ArrayBuffer. */
const asOnPhone = (row: SqlRow) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      ArrayBuffer.isView(value) ? Uint8Array.from(value).buffer : value,
    ]),
  );

export const openDatabases = new Set<object>();
let starting: Promise<Sqlite3Static> | undefined;

Object.assign(globalThis, {
  __OPSQLiteProxy: {
    open({ name }: { name: string }) {
      const opening = (starting ??= startSqlite()).then(sqlite =>
        statementRunner(sqlite, new sqlite.oo1.DB(name)),
      );
      openDatabases.add(opening);
      return {
        async execute(sql: string, params?: SqlValue[]) {
          const [rows] = (await opening)([[sql, params]]);
          return { rows: rows.map(asOnPhone) };
        },
        close: () => openDatabases.delete(opening),
      };
    },
  },
});

const missingFromHermes: [object, string][] = [
  [globalThis, 'TextDecoder crypto structuredClone'],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
  [Intl, 'ListFormat Locale PluralRules RelativeTimeFormat Segmenter'],
];
for (const [owner, names] of missingFromHermes) {
  for (const name of names.split(' ')) Reflect.deleteProperty(owner, name);
}
