import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SignJWT, jwtVerify } from 'jose';
import { PRO_PRODUCT } from '../../contract/billing';

const EMAIL = 'billing@example.iam.gserviceaccount.com';
const PURCHASE =
  /^https:\/\/androidpublisher\.googleapis\.com\/androidpublisher\/v3\/applications\/app\.quipu\/purchases\/(?:subscriptionsv2\/tokens\/([^/:]+)|subscriptions\/app\.quipu\.pro\/tokens\/([^/:]+):acknowledge)$/;

/** The fields of Play's `SubscriptionPurchaseV2` that matter here. */
export interface PlayRecord {
  subscriptionState: string;
  acknowledgementState: string;
  lineItems: { productId: string; expiryTime?: Date }[];
  linkedPurchaseToken?: string;
  externalAccountIdentifiers?: object;
  outOfAppPurchaseContext?: object;
}

const declined = (code: number) =>
  Response.json({ error: { code } }, { status: code });

/** A Google Play of our own, which answers Google's real client from memory. Its key file goes into `folder`. */
export function makeGooglePlay(folder: string) {
  const accountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const env = { GOOGLE_PLAY_KEY_FILE: join(folder, 'play.json') };
  writeFileSync(
    env.GOOGLE_PLAY_KEY_FILE,
    JSON.stringify({
      client_email: EMAIL,
      private_key: accountKeys.privateKey.export({
        type: 'pkcs8',
        format: 'pem',
      }),
    }),
  );

  const accessToken = randomUUID();
  const records = new Map<string, PlayRecord>();
  const controls = { down: false, forgotten: new Set<string>() };

  const reach: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    if (request.url === 'https://oauth2.googleapis.com/token') {
      const form = new URLSearchParams(await request.text());
      await jwtVerify(form.get('assertion') ?? '', accountKeys.publicKey);
      return Response.json({ access_token: accessToken, expires_in: 3600 });
    }
    if (request.url === 'https://www.googleapis.com/oauth2/v1/certs') {
      const test = googleKeys.publicKey.export({ type: 'spki', format: 'pem' });
      return Response.json({ test });
    }
    if (controls.down) return declined(503);
    if (request.headers.get('authorization') !== `Bearer ${accessToken}`) {
      return declined(401);
    }
    const [, read, acknowledged] = PURCHASE.exec(request.url) ?? [];
    if (controls.forgotten.has(read)) return declined(410);
    const record = records.get(read ?? acknowledged);
    if (!record) return declined(400);
    if (read) return Response.json(record);
    record.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return new Response(null, { status: 204 });
  };

  return Object.assign(controls, {
    env,
    reach,
    sell(accountId: string | undefined, expiryTime: Date) {
      const receipt = `token.${randomUUID()}`;
      const record: PlayRecord = {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [{ productId: PRO_PRODUCT, expiryTime }],
        externalAccountIdentifiers: accountId
          ? { obfuscatedExternalAccountId: accountId }
          : undefined,
      };
      records.set(receipt, record);
      return { record, receipt };
    },
    /** The token with which Pub/Sub signs a push. A forged one is signed by a key that is not Google's. */
    pushToken: (claims: { aud: string; email?: string }, forged = false) =>
      new SignJWT({ email: EMAIL, email_verified: true, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'test' })
        .setIssuer('https://accounts.google.com')
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign((forged ? accountKeys : googleKeys).privateKey),
  });
}
