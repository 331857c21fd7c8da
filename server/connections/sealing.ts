import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { RemoteError } from '../connectors/connector';
import type { StoredConnection } from '../db/connections';
import { keyedHash } from '../services/hashing';
import type { ServerSettings } from '../settings/settings';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Each account has its own key, so a secret that is copied into another's row opens nothing. */
const keyOf = (settings: ServerSettings, accountId: string) =>
  keyedHash(settings, 'sealing', accountId);

export function seal(
  settings: ServerSettings,
  accountId: string,
  secret: unknown,
): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(settings, accountId), nonce);
  const text = [cipher.update(JSON.stringify(secret)), cipher.final()];
  return Buffer.concat([nonce, ...text, cipher.getAuthTag()]);
}

/** Null if it was sealed under another `SECRET_KEY`, or has been altered. */
export function unseal<Secret>(
  settings: ServerSettings,
  accountId: string,
  sealed: Buffer,
): Secret | null {
  try {
    const cipher = createDecipheriv(
      CIPHER,
      keyOf(settings, accountId),
      sealed.subarray(0, NONCE_BYTES),
      { authTagLength: TAG_BYTES },
    ).setAuthTag(sealed.subarray(-TAG_BYTES));
    const text = cipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    return JSON.parse(String(Buffer.concat([text, cipher.final()]))) as Secret;
  } catch {
    return null;
  }
}

/** A lapsed connection is never tried again: a NAS locks its user out after a few wrong passwords. */
export function secretOf<Secret>(
  settings: ServerSettings,
  row?: StoredConnection,
): Secret {
  const secret =
    row && !row.lapsed && unseal<Secret>(settings, row.account_id, row.secret);
  if (!secret) throw new RemoteError('reconnect');
  return secret;
}
