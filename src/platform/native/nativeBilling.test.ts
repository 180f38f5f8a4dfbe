import NativeBilling from '../specs/NativeBilling';
import { nativeBilling } from './nativeBilling';

jest.mock('../specs/NativeBilling', () => ({
  getProducts: jest.fn(),
  getActivePurchases: jest.fn(),
  purchaseProduct: jest.fn(),
}));

it('lists only the plans that the store sells', async () => {
  NativeBilling.getProducts.mockResolvedValue([
    { productId: 'app.squelch.pro.monthly', displayPrice: '5,99 €' },
  ]);

  expect(await nativeBilling.getPlans()).toEqual([{ id: 'pro', displayPrice: '5,99 €' }]);
});

it('returns the highest of several active plans', async () => {
  NativeBilling.getActivePurchases.mockResolvedValue([
    { productId: 'app.squelch.pro.monthly', receipt: 'pro-receipt' },
    { productId: 'app.squelch.premium.monthly', receipt: 'premium-receipt' },
  ]);

  expect(await nativeBilling.currentEntitlement()).toEqual({
    planId: 'premium',
    receipt: 'premium-receipt',
  });
});

it.each(['pending', 'cancelled'])('returns no entitlement for a %s purchase', async status => {
  NativeBilling.purchaseProduct.mockResolvedValue({ status });

  expect(await nativeBilling.purchase('pro', 'user-1')).toEqual({ status });
});
