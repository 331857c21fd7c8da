import { NO_PRO, PRO_PRODUCT, readProStatus } from '../../contract/billing';
import type { ServerCall } from '../../contract/endpoint';
import { ServerProblem } from '../../src/api/http';
import { storeBilling } from '../../src/api/storeBilling';
import spec from '../../src/platform/native/specs/NativeStorefront';
import { phoneStorefront } from '../../src/platform/native/storefront';
import { offerInWords } from '../../src/screens/pro/proWords';

jest.mock('../../src/platform/native/specs/NativeStorefront', () => ({
  plans: jest.fn(),
  buy: jest.fn(),
  receipts: jest.fn(),
  resync: jest.fn(),
  finish: jest.fn(),
  listen: jest.fn(),
  onReceipt: jest.fn(),
}));
const native = jest.mocked(spec);

const phase = (price: string, period: string, cycles = 0) => ({
  price,
  period,
  cycles,
  free: price === 'Free',
});
const MONTHLY = phase('4,99 €', 'P1M');
const RECEIPT = {
  id: '7',
  productId: PRO_PRODUCT,
  proof: 'signed',
  finished: false,
};
const PRO = { ...NO_PRO, proActive: true };

/** A Billing whose server has `status` and `shops`, and answers a receipt with `verdict`. */
function billingWith({
  status = NO_PRO,
  shops = ['appStore'],
  verdict = PRO as object,
} = {}) {
  const presented: unknown[] = [];
  const call = async (target: object, sent: { body?: object }) => {
    if (target === readProStatus) return { status, shops };
    presented.push(sent.body);
    if (verdict instanceof Error) throw verdict;
    return verdict;
  };
  const buyer = { accountId: 'account', call: call as ServerCall };
  return { ...storeBilling(phoneStorefront)(buyer), presented };
}

beforeEach(() => {
  Object.values(native).forEach(method => method.mockReset());
  native.plans.mockResolvedValue([{ token: 'base', phases: [MONTHLY] }]);
  native.buy.mockResolvedValue({ outcome: 'purchased', receipt: RECEIPT });
  native.receipts.mockResolvedValue([]);
  native.finish.mockResolvedValue();
});

test.each([
  [[MONTHLY], '4,99 € a month'],
  [[phase('¥1,200', 'P3M')], '¥1,200 every 3 months'],
  [[phase('Free', 'P4W2D', 1), MONTHLY], '30 days free, then 4,99 € a month'],
  [
    [phase('1 €', 'P1M', 3), MONTHLY],
    '1 € a month for 3 months, then 4,99 € a month',
  ],
  [[phase('20 €', 'P1Y', 1), MONTHLY], '20 € for 1 year, then 4,99 € a month'],
])("the store's terms are put into words (%#)", async (phases, words) => {
  native.plans.mockResolvedValue([{ token: '', phases }]);
  expect(offerInWords((await billingWith().getOffer())!)).toBe(words);
});

test('a purchase takes the free trial, names the account, and is finished once the server has it', async () => {
  native.plans.mockResolvedValue([
    { token: 'base', phases: [MONTHLY] },
    { token: 'trial', phases: [phase('Free', 'P1W', 1), MONTHLY] },
  ]);
  const billing = billingWith();
  expect(await billing.purchase()).toEqual({ ...PRO, outcome: 'purchased' });
  expect(native.buy).toHaveBeenCalledWith(PRO_PRODUCT, 'trial', 'account');
  expect(billing.presented).toEqual([{ shop: 'appStore', receipt: 'signed' }]);
  expect(native.finish).toHaveBeenCalledWith('7');
});

test('nobody is charged who has Pro, or whose server cannot verify the store', async () => {
  expect((await billingWith({ status: PRO }).purchase()).proActive).toBe(true);
  await expect(billingWith({ shops: [] }).purchase()).rejects.toThrow(
    'notSoldHere',
  );
  expect(native.buy).not.toHaveBeenCalled();
});

test('a purchase that the server did not record stays unfinished', async () => {
  const billing = billingWith({ verdict: new ServerProblem('unreachable') });
  await expect(billing.purchase()).rejects.toThrow('pro.refused.unconfirmed');
  expect(native.finish).not.toHaveBeenCalled();
});

test.each([
  [{ outcome: 'cancelled' }, 'cancelled'],
  [{ outcome: 'pending' }, 'pending'],
  [{ outcome: 'purchased', receipt: RECEIPT }, 'pending'],
])('a sale that is not paid gives no Pro (%#)', async (sale, outcome) => {
  native.buy.mockResolvedValue(sale);
  const result = await billingWith({ verdict: NO_PRO }).purchase();
  expect(result).toEqual({ ...NO_PRO, outcome });
});

test("a subscription that the store account owns is restored, unless it is another account's", async () => {
  native.buy.mockResolvedValue({ outcome: 'owned' });
  native.receipts.mockResolvedValue([{ ...RECEIPT, finished: true }]);
  expect((await billingWith().purchase()).proActive).toBe(true);
  const verdict = new ServerProblem('purchaseOfAnother');
  await expect(billingWith({ verdict }).restore()).rejects.toBe(verdict);
  expect(native.resync).not.toHaveBeenCalled();
});

test('Restore asks the store afresh when the device knows of nothing', async () => {
  expect(await billingWith().restore()).toEqual(NO_PRO);
  native.resync.mockImplementation(async () => {
    native.receipts.mockResolvedValue([RECEIPT]);
  });
  expect(await billingWith().restore()).toEqual(PRO);
});

test('watching delivers unfinished and later purchases of Pro, and no others', async () => {
  native.receipts.mockResolvedValue([
    { ...RECEIPT, proof: 'old', finished: true },
    { ...RECEIPT, proof: 'other', productId: 'other' },
    { ...RECEIPT, proof: 'left over' },
  ]);
  const billing = billingWith();
  await new Promise(resolve => billing.watch(resolve));
  native.onReceipt.mock.calls[0][0]({ ...RECEIPT, proof: 'approved' });
  expect(billing.presented).toMatchObject([
    { receipt: 'left over' },
    { receipt: 'approved' },
  ]);
  expect(native.resync).not.toHaveBeenCalled();
});
