import { X509Certificate, createPrivateKey } from 'node:crypto';
import { Environment } from '@apple/app-store-server-library';
import { z } from 'zod';
import { allOrNone, commaList, fileHolding, wholeNumber } from './read';

const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string(),
});

const apple = z.object({
  APPLE_APP_ID: wholeNumber,
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_KEY_FILE: fileHolding('a private key', bytes =>
    String(createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' })),
  ),
  APPLE_ROOT_FILES: commaList(
    fileHolding('a certificate', bytes => new X509Certificate(bytes).raw),
  ),
});

// For its other two environments, Apple's library checks no signature.
const appleEnvironments = commaList(
  z.enum([Environment.PRODUCTION, Environment.SANDBOX]),
);

export const billingSettings = apple
  .partial()
  .extend({
    APPLE_ENVIRONMENTS: appleEnvironments.default([Environment.PRODUCTION]),
    GOOGLE_PLAY_KEY_FILE: fileHolding("a service account's JSON key", bytes =>
      serviceAccount.parse(JSON.parse(String(bytes))),
    ).optional(),
  })
  .superRefine(allOrNone(...Object.keys(apple.shape)));

export type AppleSettings = z.infer<typeof apple> & {
  APPLE_ENVIRONMENTS: z.infer<typeof appleEnvironments>;
};
export type ServiceAccount = z.infer<typeof serviceAccount>;

export const hasApple = <Given extends z.infer<typeof billingSettings>>(
  settings: Given,
): settings is Given & AppleSettings => settings.APPLE_APP_ID !== undefined;
