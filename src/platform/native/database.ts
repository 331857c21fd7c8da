import { open } from '@op-engineering/op-sqlite';
import { pause } from '../../utils/pause';
import type { ConnectOptions, Database, SqlRow } from '../ports/database';

const HAND_OVER_MS = 20_000;

/** Android mounts the app anew when the font size, the language or the wallpaper changes, while the last one's work runs on. */
let holder: ConnectOptions | undefined;

export const nativeDatabase: Database = {
  async connect(options) {
    holder?.onWanted();
    const deadline = Date.now() + HAND_OVER_MS;
    while (holder) {
      if (Date.now() > deadline)
        throw new Error('The database is still in use');
      await pause(20);
    }
    // The default place, Library on iOS and databases on Android, is outside the folder that the WebView may read.
    const db = open({ name: 'quipu.sqlite' });
    holder = options;
    const close = () => db.closeAsync().finally(() => (holder = undefined));
    try {
      await db.execute('PRAGMA journal_mode = WAL');
      await db.execute('PRAGMA synchronous = FULL');
      // Android has no folder for SQLite's temporary files.
      await db.execute('PRAGMA temp_store = MEMORY');
    } catch (error) {
      await close();
      throw error;
    }
    return {
      async execute(statements) {
        const results: SqlRow[][] = [];
        for (const [sql, params = []] of statements) {
          results.push((await db.execute(sql, [...params])).rows as SqlRow[]);
        }
        return results;
      },
      close,
    };
  },
};
