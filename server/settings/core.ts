import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { emailAddress } from '../../contract/account';
import { commaList, webAddress, wholeNumber } from './read';

const origin = webAddress
  .refine(address => new URL(address).pathname === '/', 'must have no path')
  .transform(address => new URL(address).origin);

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
});

export const coreSettings = databaseSettings.extend({
  DATABASE_CONNECTIONS: wholeNumber.min(2).default(10),
  SYNC_JOBS: wholeNumber.min(1).default(4),
  ACCOUNT_STORAGE_MB: wholeNumber.min(1).default(5000),
  PUBLIC_URL: origin,
  SECRET_KEY: z.string().min(32, 'must be 32 characters or more'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp or smtps address',
  }),
  MAIL_FROM: z.string().includes('@', 'must hold a mail address'),
  SUPPORT_EMAIL: emailAddress.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber.max(65_535).default(8080),
  TRUSTED_PROXIES: commaList(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]),
  ).default([]),
  WEB_ORIGINS: commaList(origin).default([]),
  WEB_ROOT: z
    .string()
    .transform(folder => resolve(folder))
    .refine(
      folder => existsSync(join(folder, 'index.html')),
      'must be the folder of the built web app',
    )
    .optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});
