import { open } from '@op-engineering/op-sqlite';
import type { Database, SqlRow } from '../ports/database';

export const nativeDatabase: Database = {
  async connect() {
    // The default place, Library on iOS and databases on Android, is outside the folder that the WebView may read.
    const db = open({ name: 'quipu.sqlite' });
    try {
      await db.execute('PRAGMA journal_mode = WAL');
      await db.execute('PRAGMA synchronous = FULL');
      // Android has no folder for SQLite's temporary files.
      await db.execute('PRAGMA temp_store = MEMORY');
    } catch (error) {
      db.close();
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
      close: () => db.closeAsync(),
    };
  },
};
