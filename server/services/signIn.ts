import { randomInt } from 'node:crypto';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  type Account,
} from '../../contract/account';
import { findOrAddAccount } from '../db/accounts';
import { addCode, redeemCode } from '../db/codes';
import { Problem } from '../problem';
import { keyedHash } from './hashing';
import { DAY, HOUR, giveBack, networkOf, spend, type Limit } from './limits';
import type { Services } from './services';

const TRIES_PER_CODE = 5;

const codesToAddress: Limit[] = [
  { name: 'codes in an hour', uses: 5, seconds: HOUR },
  { name: 'codes in a day', uses: 12, seconds: DAY },
];
const codesFromNetwork: Limit = { name: 'codes', uses: 60, seconds: HOUR };
const triesFromNetwork: Limit = { name: 'tries', uses: 120, seconds: HOUR };

const hashesOf = ({ settings }: Services, email: string, code: string) =>
  [
    keyedHash(settings, 'email', email),
    keyedHash(settings, 'code', email, code),
  ] as const;

/** Behaves the same whether or not the address has an account. */
export async function mailCode(
  services: Services,
  email: string,
  ip: string,
): Promise<void> {
  await spend(services, codesFromNetwork, networkOf(ip));
  for (const limit of codesToAddress) await spend(services, limit, email);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  try {
    await services.mailer.send({
      to: email,
      subject: 'Your Quipu sign-in code',
      text: [
        `Your Quipu sign-in code is ${code}`,
        `It works once, for the next ${CODE_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this message.',
      ].join('\n\n'),
    });
  } catch (error) {
    for (const limit of codesToAddress) await giveBack(services, limit, email);
    throw error;
  }
  // Stored only once it is sent, so that a relay that is down yields no uncounted codes to guess at.
  await addCode(
    services.db,
    ...hashesOf(services, email, code),
    CODE_MINUTES * 60,
  );
}

export async function accountForCode(
  services: Services,
  email: string,
  code: string,
  ip: string,
): Promise<Account> {
  await spend(services, triesFromNetwork, networkOf(ip));
  const hashes = hashesOf(services, email, code);
  if (!(await redeemCode(services.db, ...hashes, TRIES_PER_CODE))) {
    throw new Problem('wrongCode');
  }
  return findOrAddAccount(services.db, email);
}
