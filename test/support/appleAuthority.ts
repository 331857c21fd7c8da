import 'reflect-metadata';
import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AppStoreServerAPIClient,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT, jwtVerify } from 'jose';
import { APP_ID, PRO_PRODUCT } from '../../contract/billing';

const APP_NUMBER = 1234567890;
const ASN1_NULL = new Uint8Array([5, 0]);

interface Issuer {
  name: string;
  key: CryptoKey;
}

async function certify(name: string, issuer?: Issuer, mark?: string) {
  const keys = await crypto.subtle.generateKey(
    { name: 'ECDSA', namedCurve: 'P-256' },
    false,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    publicKey: keys.publicKey,
    signingKey: issuer?.key ?? keys.privateKey,
    extensions: [
      new BasicConstraintsExtension(name !== 'Test signer'),
      ...(mark ? [new Extension(mark, false, ASN1_NULL)] : []),
    ],
  });
  return { name, key: keys.privateKey, certificate };
}

/** A chain of three certificates, marked as Apple marks its own. */
export async function makeAuthority() {
  const root = await certify('Test root');
  const middle = await certify('Test issuer', root, '1.2.840.113635.100.6.2.1');
  const leaf = await certify(
    'Test signer',
    middle,
    '1.2.840.113635.100.6.11.1',
  );
  const x5c = [leaf, middle, root].map(one =>
    one.certificate.toString('base64'),
  );
  return {
    root: Buffer.from(root.certificate.rawData),
    sign: (payload: object) =>
      new SignJWT({ ...payload, signedDate: Date.now() })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.key),
  };
}

export interface AppleRecord {
  status: Status;
  transaction: JWSTransactionDecodedPayload;
  renewal: JWSRenewalInfoDecodedPayload;
}

/** An App Store of our own, which answers Apple's real client from memory. Its key files go into `folder`. */
export async function makeAppStore(folder: string) {
  const { root, sign } = await makeAuthority();
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const env = {
    APPLE_APP_ID: String(APP_NUMBER),
    APPLE_ISSUER_ID: randomUUID(),
    APPLE_KEY_ID: 'TESTKEY123',
    APPLE_KEY_FILE: join(folder, 'apple.p8'),
    APPLE_ROOT_FILES: join(folder, 'root.cer'),
  };
  writeFileSync(env.APPLE_ROOT_FILES, root);
  writeFileSync(
    env.APPLE_KEY_FILE,
    apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  );

  const records = new Map<string, AppleRecord>();
  const controls = { down: false };

  async function answer(path: string, authorization: string) {
    if (controls.down) return new Response('', { status: 500 });
    await jwtVerify(authorization.split(' ')[1], apiKeys.publicKey, {
      issuer: env.APPLE_ISSUER_ID,
      audience: 'appstoreconnect-v1',
    });
    const id = path.replace('/inApps/v1/subscriptions/', '');
    const record = records.get(id);
    if (!record) return Response.json({ errorCode: 4040010 }, { status: 404 });
    const last = {
      status: record.status,
      originalTransactionId: id,
      signedTransactionInfo: await sign(record.transaction),
      signedRenewalInfo: await sign(record.renewal),
    };
    return Response.json({ data: [{ lastTransactions: [last] }] });
  }

  class Client extends AppStoreServerAPIClient {
    protected makeFetchRequest(
      path: string,
      _query: unknown,
      _method: string,
      _body: unknown,
      headers: Record<string, string>,
    ) {
      return answer(path, headers.Authorization) as never;
    }
  }

  return Object.assign(controls, {
    env,
    sign,
    // The test certificates name no revocation service.
    reach: { Client, checkRevocation: false },
    async sell(details: JWSTransactionDecodedPayload) {
      const originalTransactionId = String(randomInt(2 ** 47));
      const { environment = 'Production' } = details;
      const record: AppleRecord = {
        status: Status.ACTIVE,
        transaction: {
          originalTransactionId,
          bundleId: APP_ID,
          productId: PRO_PRODUCT,
          environment,
          ...details,
        },
        renewal: { environment, autoRenewStatus: 1 },
      };
      records.set(originalTransactionId, record);
      return { record, receipt: await sign(record.transaction) };
    },
    notification: async ({ transaction }: AppleRecord) => ({
      notificationType: 'DID_CHANGE_RENEWAL_STATUS',
      version: '2.0',
      data: {
        appAppleId: APP_NUMBER,
        bundleId: APP_ID,
        environment: transaction.environment,
        signedTransactionInfo: await sign(transaction),
      },
    }),
  });
}
