import { after, before, test } from 'node:test';
import { expect } from 'expect';
import { NO_PRO, googlePlayNotification } from '../../contract/billing';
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

const { path } = googlePlayNotification;
const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

async function bought() {
  const user = await server.customer('googlePlay');
  return { user, ...server.play.sell(user.id, new Date(inDays(30))) };
}

async function push(about: object, token?: string) {
  const data = Buffer.from(JSON.stringify(about)).toString('base64');
  token ??= await server.play.pushToken({ aud: server.url + path });
  const headers = { authorization: `Bearer ${token}` };
  return server.send(`POST ${path}`, { message: { data } }, headers);
}
const notify = (purchaseToken: string, token?: string) =>
  push({ subscriptionNotification: { purchaseToken } }, token);

test('a purchase that Play vouches for gives Pro, and is acknowledged', async () => {
  const { user, receipt, record } = await bought();
  expect((await user.present(receipt)).body).toEqual({
    proActive: true,
    proExpiresAt: Number(record.lineItems[0].expiryTime),
    source: 'googlePlay',
    term: 'renews',
  });
  expect(record.acknowledgementState).toBe(ACKNOWLEDGED);
});

test('an invented token, or one for another product, is refused', async () => {
  const { user, receipt, record } = await bought();
  for (const forged of ['an-invented-token', `x/../${receipt}`]) {
    expect((await user.present(forged)).body.error).toBe('purchaseInvalid');
  }
  record.lineItems[0].productId = 'app.quipu.other';
  expect((await user.present(receipt)).body.error).toBe('purchaseInvalid');
  expect((await notify(receipt)).status).toBe(200);
  expect(await user.status()).toEqual(NO_PRO);
});

test("another account's token is refused", async () => {
  const { user, receipt } = await bought();
  await user.present(receipt);
  const other = await server.customer('googlePlay');
  expect((await other.present(receipt)).body.error).toBe('purchaseOfAnother');
  expect(await other.status()).toEqual(NO_PRO);
  expect((await user.status()).proActive).toBe(true);
});

test('a pending payment gives Pro, and is acknowledged, only once it is made', async () => {
  const { user, receipt, record } = await bought();
  record.subscriptionState = 'SUBSCRIPTION_STATE_PENDING';
  expect((await user.present(receipt)).body).toEqual(NO_PRO);
  expect(record.acknowledgementState).not.toBe(ACKNOWLEDGED);

  record.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
  await notify(receipt);
  expect((await user.status()).proActive).toBe(true);
  expect(record.acknowledgementState).toBe(ACKNOWLEDGED);
});

test('each state of a subscription turns Pro on or off', async () => {
  const { user, receipt, record } = await bought();
  for (const [state, term] of [
    ['IN_GRACE_PERIOD', 'grace'],
    ['ON_HOLD', null],
    ['ACTIVE', 'renews'],
    ['PAUSED', null],
    ['CANCELED', 'ends'],
    ['EXPIRED', null],
    ['NOT_YET_INVENTED', null],
  ]) {
    record.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    await notify(receipt);
    expect(await user.status()).toMatchObject({ proActive: !!term, term });
  }
});

test('a refund ends Pro, and the replayed token is refused', async () => {
  const { user, receipt, record } = await bought();
  await user.present(receipt);
  record.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
  await push({ voidedPurchaseNotification: { purchaseToken: receipt } });
  expect(await user.status()).toEqual(NO_PRO);
  expect((await user.present(receipt)).body.error).toBe('purchaseEnded');
  server.play.forgotten.add(receipt);
  expect((await user.present(receipt)).body.error).toBe('purchaseEnded');
});

test('a token that a newer one replaced counts for nothing, although Play still calls it active', async () => {
  const { user, receipt } = await bought();
  await user.present(receipt);
  const newer = server.play.sell(undefined, new Date(inDays(10)));
  newer.record.linkedPurchaseToken = receipt;
  await notify(newer.receipt);
  const until = Number(newer.record.lineItems[0].expiryTime);
  expect((await user.status()).proExpiresAt).toBe(until);
  expect((await user.present(receipt)).body.proExpiresAt).toBe(until);
});

test('subscribing again from the Play Store finds the earlier account', async () => {
  const user = await server.customer('googlePlay');
  const { receipt, record } = server.play.sell(undefined, new Date(inDays(30)));
  record.outOfAppPurchaseContext = {
    expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
  };
  await notify(receipt);
  expect((await user.status()).proActive).toBe(true);
});

test('a push counts only if Google signed it, for this server and service account', async () => {
  const { user, receipt } = await bought();
  const aud = server.url + path;
  for (const token of [
    'none',
    await server.play.pushToken({ aud }, true),
    await server.play.pushToken({ aud: 'https://example.com' }),
    await server.play.pushToken({ aud, email: 'other@example.com' }),
  ]) {
    expect((await notify(receipt, token)).status).toBe(422);
  }
  expect(await user.status()).toEqual(NO_PRO);
  expect((await push({ testNotification: {} })).status).toBe(200);
});

test('an outage grants nothing, and leaves no token in the log', async () => {
  const { user, receipt } = await bought();
  server.play.down = true;
  expect((await user.present(receipt)).body.error).toBe('storeUnavailable');
  server.play.down = false;
  expect(await user.status()).toEqual(NO_PRO);
  expect(server.log.join()).toContain('Google Play failed');
  expect(server.log.join()).not.toContain(receipt);
});
