import { FakeBilling } from '../../../dev/FakeBilling';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { testUser } from '../../../test/fixtures';
import { RequestError } from '../../api/errors';
import { foregroundChanged } from '../base/connection/connectionSlice';
import { purchasePlan, restorePurchases } from './billingThunks';
import { listAddedFeatures } from './lib/planLabels';
import { getSuggestedTier } from './lib/upgradeReasons';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

async function startApp() {
  const billing = new FakeBilling();
  const { store, dependencies } = await createTestRuntime({ billing });
  const verifyReceipt = jest.fn(async () => ({ ...testUser, tier: 'pro' }));
  dependencies.http.request.mockImplementation(({ url }) =>
    url === '/billing/verify' ? verifyReceipt() : new Promise(() => {}),
  );
  const purchasePro = () => store.dispatch(purchasePlan('pro', testUser.id));
  return { billing, store, verifyReceipt, purchasePro };
}

describe('purchase', () => {
  it('leaves a purchase unfinished while the server is unreachable', async () => {
    const { billing, verifyReceipt, purchasePro } = await startApp();
    const finishPurchase = jest.spyOn(billing, 'finishPurchase');
    verifyReceipt.mockRejectedValue(new RequestError('no_connection', 'Network Error'));

    expect(await purchasePro()).toEqual({ status: 'unverified' });
    expect(finishPurchase).not.toHaveBeenCalled();
  });

  it('sends an unverified purchase again when the app returns to the foreground', async () => {
    const { store, verifyReceipt, purchasePro } = await startApp();
    verifyReceipt.mockRejectedValueOnce(new RequestError('no_connection', 'Network Error'));
    await purchasePro();

    store.dispatch(foregroundChanged(true));
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().account.user.tier).toBe('pro');
  });

  it("starts no payment when the store's subscription belongs to another account", async () => {
    const { billing, verifyReceipt, purchasePro } = await startApp();
    await billing.purchase('premium', 'other-user');
    const purchase = jest.spyOn(billing, 'purchase');
    verifyReceipt.mockRejectedValue(new RequestError('purchase_in_use', 'Conflict'));

    await expect(purchasePro()).rejects.toMatchObject({ code: 'purchase_in_use' });
    expect(purchase).not.toHaveBeenCalled();
  });

  it('reports a downgrade that the store applies at the next renewal', async () => {
    const { billing, verifyReceipt, purchasePro } = await startApp();
    const premiumResult = await billing.purchase('premium', testUser.id);
    jest.spyOn(billing, 'purchase').mockResolvedValue(premiumResult);
    verifyReceipt.mockResolvedValue({ ...testUser, tier: 'premium' });

    expect(await purchasePro()).toEqual({ status: 'scheduled', tier: 'pro' });
  });
});

describe('restore', () => {
  it('activates the subscription of the store account', async () => {
    const { billing, store } = await startApp();
    await billing.purchase('pro', testUser.id);

    expect(await store.dispatch(restorePurchases())).toEqual({ status: 'active', tier: 'pro' });
  });

  it('reports a store account without a subscription', async () => {
    const { store } = await startApp();

    expect(await store.dispatch(restorePurchases())).toEqual({ status: 'notFound' });
  });
});

describe('comparison', () => {
  const proLimits = {
    ...testUser.limits,
    maxMembers: 100,
    maxListeners: 500,
    dailyAirtimeSec: null,
  };
  const premiumLimits = { ...proLimits, maxListeners: 5000, recordings: true };
  const plans = [
    { tier: 'free', limits: testUser.limits },
    { tier: 'pro', limits: proLimits },
    { tier: 'premium', limits: premiumLimits },
  ];

  it.each([
    ['free', 'airtime', 'pro'],
    ['free', 'recordings', 'premium'],
    ['pro', 'listeners', 'premium'],
    ['pro', 'members', 'pro'],
    ['premium', undefined, 'premium'],
  ])('on tier %s with reason %s, suggests %s', (tier, reason, expectedTier) => {
    const currentPlan = plans.find(plan => plan.tier === tier);

    expect(getSuggestedTier(plans, currentPlan, reason)).toBe(expectedTier);
  });

  it('lists only what a tier adds to the one below', () => {
    expect(listAddedFeatures(premiumLimits, proLimits)).toEqual([
      'Broadcasts to 5,000 listeners',
      'Recordings you can share and export',
    ]);
  });
});

it("says that unlimited airtime is the buyer's alone", () => {
  const limits = { ...testUser.limits, dailyAirtimeSec: null };

  expect(listAddedFeatures(limits, testUser.limits)).toEqual(['Unlimited airtime for you alone']);
});
