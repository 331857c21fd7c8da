import { z } from 'zod';
import { emailAddress } from '../contract/account';
import { runCommand } from './command';
import { connectDatabase, migrate, type Db } from './db/database';
import { allGrants, grantPro, withdrawPro } from './db/grants';
import { databaseSettings } from './settings/core';
import { readEnvironment } from './settings/read';

const USAGE = `Gives Pro to accounts of your own server, at DATABASE_URL.

  node pro.mjs grant EMAIL [YYYY-MM-DD]   for good, or to the end of that day (UTC)
  node pro.mjs withdraw EMAIL
  node pro.mjs list`;

const commandLine = z.union([
  z.tuple([z.literal('grant'), emailAddress, z.iso.date().optional()]),
  z.tuple([z.literal('withdraw'), emailAddress]),
  z.tuple([z.literal('list')]),
]);

const describe = (email: string, until: Date | null) =>
  `${email} has Pro ${until ? `until ${until.toISOString()}` : 'with no end'}`;

async function carryOut(db: Db, words: z.infer<typeof commandLine>) {
  switch (words[0]) {
    case 'grant': {
      const until = words[2] ? new Date(`${words[2]}T23:59:59Z`) : null;
      if (until && until < new Date()) throw new Error('That day has passed.');
      await grantPro(db, words[1], until);
      return [describe(words[1], until)];
    }
    case 'withdraw':
      if (await withdrawPro(db, words[1])) return ['The grant is withdrawn.'];
      throw new Error(`${words[1]} has no grant.`);
    case 'list':
      return (await allGrants(db)).map(row => describe(row.email, row.until));
  }
}

runCommand(async () => {
  const { data: words } = commandLine.safeParse(process.argv.slice(2));
  if (!words) throw new Error(USAGE);
  const { DATABASE_URL } = readEnvironment(databaseSettings, process.env);
  const { db } = connectDatabase(DATABASE_URL, 1, () => {});
  try {
    await migrate(db);
    for (const line of await carryOut(db, words)) console.log(line);
  } finally {
    await db.destroy();
  }
});
