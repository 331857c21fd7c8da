import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { APP_ID } from '../../../contract/billing';
import type { Secrets } from '../ports/secrets';

const entry = (name: string) => ({ service: `${APP_ID}/${name}` });

export const keychainSecrets: Secrets = {
  durable: true,
  async read(name) {
    const found = await getGenericPassword(entry(name));
    return found ? found.password : null;
  },
  async write(name, secret) {
    const stored = await setGenericPassword(APP_ID, secret, {
      ...entry(name),
      // Readable while the phone is locked, so that a sync can finish, and left out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!stored) throw new Error('The keychain did not store a secret');
  },
  async erase(name) {
    await resetGenericPassword(entry(name));
  },
};
