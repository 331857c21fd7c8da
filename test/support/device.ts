import { accountBilling } from '../../src/api/accountBilling';
import { openAccountKeeper } from '../../src/api/accountKeeper';
import type { BillingFor } from '../../src/platform/ports/billing';
import type { Secrets } from '../../src/platform/ports/secrets';
import { freshEmail, type TestServer } from './testServer';

/** The app's own account code, signed in to a test server as a phone would be, with its keychain and storage in memory. */
export async function signedInDevice(
  server: TestServer,
  { email = freshEmail(), billingFor = accountBilling as BillingFor } = {},
) {
  const keychain = new Map<string, string>();
  const storage = new Map<string, string>();
  const secrets: Secrets = {
    durable: true,
    read: async name => keychain.get(name) ?? null,
    write: async (name, secret) => void keychain.set(name, secret),
    erase: async name => void keychain.delete(name),
  };
  const launch = (defaultServer = server.url) =>
    openAccountKeeper(
      { defaultServer, secrets, billingFor },
      {
        getItem: async key => storage.get(key) ?? null,
        setItem: async (key, value) => void storage.set(key, value),
      },
    );
  const keeper = await launch();
  await keeper.actions.mailCode(email);
  await keeper.actions.signIn(email, server.mailbox.codeFor(email));
  const connection = keeper.get().connection!;
  return { ...keeper, email, connection, keychain, secrets, storage, launch };
}
