import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { ProStatus, ShopName } from '../../contract/billing';
import { appStore } from '../../server/services/billing/appStore';
import { googlePlay } from '../../server/services/billing/googlePlay';
import type { AppleSettings } from '../../server/settings/billing';
import type { Environment } from '../../server/settings/read';
import { makeAppStore } from './appleAuthority';
import { makeGooglePlay } from './playAuthority';
import { startTestServer } from './testServer';

export const inDays = (days: number) => Date.now() + days * 24 * 3600_000;

/** A test server with the real verification of both stores, which trusts only our own authorities. */
export async function startSellingServer(env?: Environment) {
  const folder = mkdtempSync(join(tmpdir(), 'quipu-keys-'));
  const apple = await makeAppStore(folder);
  const play = makeGooglePlay(folder);
  const server = await startTestServer({
    env: { ...apple.env, ...play.env, ...env },
    outside: settings => ({
      shops: {
        appStore: appStore(settings as AppleSettings, apple.reach),
        googlePlay: googlePlay(
          settings.GOOGLE_PLAY_KEY_FILE!,
          settings.PUBLIC_URL,
          play.reach,
        ),
      },
    }),
  }).finally(() => rmSync(folder, { recursive: true }));

  async function customer(shop: ShopName) {
    const user = await server.signedIn();
    return {
      ...user,
      present: (receipt: string) =>
        user.send('POST /billing/purchases', { shop, receipt }),
      status: async () =>
        (await user.send<{ status: ProStatus }>('GET /billing/status')).body
          .status,
      /** Ages what the server knows of this account's purchases. */
      letDaysPass: (days: number) =>
        sql`UPDATE entitlements
            SET expires_at = expires_at - make_interval(days => ${days}),
                ask_again_at = ask_again_at - make_interval(days => ${days})
            WHERE account_id = ${user.id}`.execute(server.services.db),
    };
  }
  return { ...server, apple, play, customer };
}

export type SellingServer = Awaited<ReturnType<typeof startSellingServer>>;
