import { after, before, test } from 'node:test';
import { Status } from '@apple/app-store-server-library';
import { expect } from 'expect';
import { NO_PRO } from '../../contract/billing';
import { makeAuthority, type AppleRecord } from '../support/appleAuthority';
import {
  inDays,
  startSellingServer,
  type SellingServer,
} from '../support/sellingServer';

let server: SellingServer;
before(async () => {
  server = await startSellingServer();
});
after(() => server.close());

async function bought(details = {}, on = server) {
  const user = await on.customer('appStore');
  const sale = await on.apple.sell({
    appAccountToken: user.id,
    expiresDate: inDays(30),
    ...details,
  });
  return { user, ...sale };
}

async function subscriber() {
  const sale = await bought();
  expect((await sale.user.present(sale.receipt)).body.proActive).toBe(true);
  return sale;
}

const notify = async (record: AppleRecord, sign = server.apple.sign) =>
  server.send('POST /billing/notifications/app-store', {
    signedPayload: await sign(await server.apple.notification(record)),
  });

test('a signed purchase gives Pro until its expiry, and no longer for being sent twice', async () => {
  const { user, receipt, record } = await subscriber();
  expect((await user.present(receipt)).body).toEqual({
    proActive: true,
    proExpiresAt: record.transaction.expiresDate,
    source: 'appStore',
    term: 'renews',
  });
});

test('forged receipts are refused', async () => {
  const { user, receipt, record } = await bought();
  const [header, payload, signature] = receipt.split('.');
  const encode = (part: object) =>
    Buffer.from(JSON.stringify(part)).toString('base64url');
  const { transaction } = record;
  for (const forged of [
    await (await makeAuthority()).sign(transaction),
    `${header}.${encode({ ...transaction, expiresDate: inDays(999) })}.${signature}`,
    `${encode({ alg: 'none' })}.${payload}.`,
    `${header}.${encode({ ...transaction, environment: 'Xcode' })}.`,
    `${header}.${encode({ ...transaction, environment: 'LocalTesting' })}.`,
    `local:${user.id}:${inDays(30)}`,
  ]) {
    expect((await user.present(forged)).body.error).toBe('purchaseInvalid');
  }
  expect(await user.status()).toEqual(NO_PRO);
});

test('a purchase of another app, product or environment, or unknown to the store, is refused', async () => {
  for (const details of [
    { bundleId: 'com.example.other' },
    { productId: 'app.quipu.other' },
    { environment: 'Sandbox' },
    { originalTransactionId: '1' },
  ]) {
    const { user, receipt } = await bought(details);
    expect((await user.present(receipt)).body.error).toBe('purchaseInvalid');
  }
});

test('sandbox purchases count where the operator lists that environment', async context => {
  const staging = await startSellingServer({
    APPLE_ENVIRONMENTS: 'Production, Sandbox',
  });
  context.after(staging.close);
  const { user, receipt } = await bought({ environment: 'Sandbox' }, staging);
  expect((await user.present(receipt)).body.proActive).toBe(true);
});

test('an expired purchase is refused', async () => {
  const { user, receipt, record } = await bought({ expiresDate: inDays(-1) });
  record.status = Status.EXPIRED;
  expect((await user.present(receipt)).body.error).toBe('purchaseEnded');
  expect(await user.status()).toEqual(NO_PRO);
});

test('a refund ends Pro, a replayed receipt or notification does not bring it back, and a reversal does', async () => {
  const { user, receipt, record } = await subscriber();
  const beforeRefund = structuredClone(record);
  record.status = Status.REVOKED;
  record.transaction.revocationDate = Date.now();
  expect((await notify(record)).status).toBe(200);
  expect(await user.status()).toEqual(NO_PRO);

  expect((await user.present(receipt)).body.error).toBe('purchaseEnded');
  await notify(beforeRefund);
  expect(await user.status()).toEqual(NO_PRO);

  await notify(Object.assign(record, beforeRefund));
  expect((await user.status()).proActive).toBe(true);
});

test('a refund whose notification was lost is found within a day', async () => {
  const { user, record } = await subscriber();
  record.status = Status.REVOKED;
  await user.letDaysPass(1);
  expect(await user.status()).toEqual(NO_PRO);
});

test("another account's purchase is refused, even if it is shown there first", async () => {
  const { user, receipt } = await bought();
  const other = await server.customer('appStore');
  expect((await other.present(receipt)).body.error).toBe('purchaseOfAnother');
  expect(await other.status()).toEqual(NO_PRO);
  expect((await user.present(receipt)).body.proActive).toBe(true);
});

test('a purchase made outside the app goes to one account only', async () => {
  const { user, receipt } = await bought({ appAccountToken: undefined });
  const rivals = [user, await server.customer('appStore')];
  const replies = await Promise.all(rivals.map(one => one.present(receipt)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const statuses = await Promise.all(rivals.map(one => one.status()));
  expect(statuses.filter(({ proActive }) => proActive)).toHaveLength(1);
});

test('a subscription can be restored after its account was deleted', async () => {
  const { user, receipt } = await subscriber();
  await user.send('DELETE /auth/account');
  const anew = await server.customer('appStore');
  expect((await anew.present(receipt)).body.proActive).toBe(true);
});

test('a renewal is followed by its notification, or without one at the expiry', async () => {
  const { user, record } = await subscriber();
  record.transaction.expiresDate = inDays(60);
  await notify(record);
  expect((await user.status()).proExpiresAt).toBe(
    record.transaction.expiresDate,
  );
  record.transaction.expiresDate = inDays(90);
  await user.letDaysPass(61);
  expect((await user.status()).proExpiresAt).toBe(
    record.transaction.expiresDate,
  );
});

test('Pro lasts through a cancelled term and a grace period, but not through billing retry', async () => {
  const { user, record } = await subscriber();
  record.renewal.autoRenewStatus = 0;
  await notify(record);
  expect(await user.status()).toMatchObject({ proActive: true, term: 'ends' });

  record.status = Status.BILLING_GRACE_PERIOD;
  record.transaction.expiresDate = inDays(-1);
  record.renewal.gracePeriodExpiresDate = inDays(15);
  await notify(record);
  expect(await user.status()).toMatchObject({
    term: 'grace',
    proExpiresAt: record.renewal.gracePeriodExpiresDate,
  });

  record.status = Status.BILLING_RETRY;
  await notify(record);
  expect(await user.status()).toEqual(NO_PRO);
});

test('a notification alone delivers a purchase, unless it is forged', async () => {
  const { user, record } = await bought();
  const forger = await makeAuthority();
  expect((await notify(record, forger.sign)).status).toBe(422);
  expect(await user.status()).toEqual(NO_PRO);
  await notify(record);
  expect((await user.status()).proActive).toBe(true);
});

test('while the store is down, its last word holds until the expiry and no further', async context => {
  const { user, record } = await subscriber();
  const newcomer = await bought();
  server.apple.down = true;
  context.after(() => (server.apple.down = false));
  const OUTAGE = { status: 502, body: { error: 'storeUnavailable' } };

  expect(await newcomer.user.present(newcomer.receipt)).toMatchObject(OUTAGE);
  expect(await notify(record)).toMatchObject(OUTAGE);
  await user.letDaysPass(2);
  expect((await user.status()).proActive).toBe(true);
  await user.letDaysPass(30);
  expect(await user.send('GET /billing/status')).toMatchObject(OUTAGE);
});
