import { getSettings } from '../../db/settings';
import { createTestContext } from '../../test-utils/testContext';
import { loadProducts, purchasePro, refreshProStatus, restorePurchases } from '../billing';
import { loadCatalog } from '../catalog';
import { deleteAllData } from '../deleteAllData';

const PRODUCT_ID = 'pro.yearly';

async function createBillingContext(standInState, options) {
  const context = await createTestContext({ now: '2027-01-21T12:00:00Z', ...options });
  await context.devTools.billing.updateState(standInState);
  return context;
}

async function readIsPro({ store, services }) {
  return (await store.read(db => loadCatalog(db, services.clock))).isPro;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a purchase stores the entitlement and the time of the check', async () => {
  const context = await createBillingContext({});
  expect(await purchasePro(context, PRODUCT_ID)).toBe('active');
  expect(await context.store.read(getSettings)).toMatchObject({
    proActive: true,
    proCheckedAt: Date.parse('2027-01-21T12:00:00Z'),
  });
});

test.each([
  [{ purchaseResult: 'cancel' }, 'cancelled'],
  [{ purchaseResult: 'failure' }, 'failed'],
  [{ hasOutage: true }, 'failed'],
])('a purchase with %j is %s and changes nothing', async (standInState, outcome) => {
  const context = await createBillingContext(standInState);
  const settings = await context.store.read(getSettings);
  expect(await purchasePro(context, PRODUCT_ID)).toBe(outcome);
  expect(await context.store.read(getSettings)).toEqual(settings);
});

test.each([
  [9999, expect.any(Array)],
  [10_001, 'timeout'],
])('a response after %d ms gives %p', async (delayMs, expectedResult) => {
  const result = loadProducts(await createBillingContext({ delayMs }));
  await jest.advanceTimersByTimeAsync(delayMs);
  expect(await result).toEqual(expectedResult);
});

test('a purchase that is confirmed after the timeout grants Pro', async () => {
  const context = await createBillingContext({ delayMs: 15_000 });
  const outcome = purchasePro(context, PRODUCT_ID);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toBe('timeout');
  expect(await readIsPro(context)).toBe(true);
});

test.each([
  ['2027-01-28T12:00:00Z', true],
  ['2027-01-28T12:00:01Z', false],
  ['2027-01-20T12:00:00Z', true],
  ['2027-01-20T11:59:59Z', false],
])('in an outage since the last check, isPro at %s is %s', async (now, isPro) => {
  const context = await createBillingContext({ hasOutage: true }, { isPro: true });
  context.services.clock.setNow(now);
  await refreshProStatus(context);
  expect(await readIsPro(context)).toBe(isPro);
});

test('a lapse ends Pro at the next check', async () => {
  const context = await createBillingContext({ isSubscribed: false }, { isPro: true });
  await refreshProStatus(context);
  expect(await readIsPro(context)).toBe(false);
});

test('a check replaces one that lies in the future after the clock was corrected', async () => {
  const context = await createBillingContext({}, { isPro: true });
  context.services.clock.setNow('2027-01-01T12:00:00Z');
  await refreshProStatus(context);
  expect(await readIsPro(context)).toBe(true);
});

test('a response with an earlier checkedAt is ignored', async () => {
  const context = await createBillingContext({}, { isPro: true });
  const checkedAt = Date.parse('2027-01-21T11:00:00Z');
  jest.spyOn(context.services.billing, 'getStatus').mockResolvedValue({ active: false, checkedAt });
  await refreshProStatus(context);
  expect(await readIsPro(context)).toBe(true);
});

test('a status request that overlaps a purchase cannot revoke it', async () => {
  const context = await createBillingContext({});
  jest.spyOn(context.services.billing, 'getStatus').mockImplementation(async () => {
    await purchasePro(context, PRODUCT_ID);
    return { active: false, checkedAt: Date.parse('2027-01-21T12:00:05Z') };
  });
  await refreshProStatus(context);
  expect(await readIsPro(context)).toBe(true);
});

test.each([
  [true, 'active'],
  [false, 'notFound'],
])('restore with isSubscribed %s gives %s', async (isSubscribed, outcome) => {
  const context = await createBillingContext({ isSubscribed });
  expect(await restorePurchases(context)).toBe(outcome);
  expect(await readIsPro(context)).toBe(isSubscribed);
});

test('the subscription outlives Delete all data', async () => {
  const context = await createBillingContext({}, { isPro: true });
  await deleteAllData(context);
  expect(await refreshProStatus(context)).toBe('active');
});

test('requests are unavailable without a billing service', async () => {
  const { store, services } = await createBillingContext({});
  const context = { store, services: { ...services, billing: undefined } };
  expect(await restorePurchases(context)).toBe('unavailable');
});
