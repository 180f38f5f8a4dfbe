import { Linking, Platform } from 'react-native';

import type { StoreName } from '../../api/generated';
import type { Billing, Entitlement, PlanId } from '../billing';
import NativeBilling, { type StorePurchase } from '../specs/NativeBilling';

const PLAN_IDS_HIGHEST_FIRST: PlanId[] = ['premium', 'pro'];

const SUBSCRIPTION_SETTINGS_URLS: Record<StoreName, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

function getProductId(planId: PlanId): string {
  return `app.squelch.${planId}.monthly`;
}

function findHighestEntitlement(purchases: StorePurchase[]): Entitlement | null {
  for (const planId of PLAN_IDS_HIGHEST_FIRST) {
    const purchase = purchases.find(({ productId }) => productId === getProductId(planId));
    if (purchase) {
      return { planId, transactionId: purchase.transactionId, receipt: purchase.receipt };
    }
  }
  return null;
}

export const nativeBilling: Billing = {
  store: Platform.OS === 'ios' ? 'app_store' : 'play_store',

  async getPlans() {
    const products = await NativeBilling.getProducts(PLAN_IDS_HIGHEST_FIRST.map(getProductId));
    return PLAN_IDS_HIGHEST_FIRST.flatMap(id => {
      const product = products.find(({ productId }) => productId === getProductId(id));
      return product ? [{ id, displayPrice: product.displayPrice }] : [];
    });
  },

  async purchase(planId, accountId) {
    const result = await NativeBilling.purchaseProduct(getProductId(planId), accountId);
    const entitlement = result.purchase && findHighestEntitlement([result.purchase]);
    if (entitlement) {
      return { status: 'purchased', entitlement };
    }
    return { status: result.status === 'cancelled' ? 'cancelled' : 'pending' };
  },

  async restore() {
    await NativeBilling.syncPurchases();
    return this.currentEntitlement();
  },

  async currentEntitlement() {
    return findHighestEntitlement(await NativeBilling.getActivePurchases());
  },

  finishPurchase: ({ transactionId }) => NativeBilling.finishTransaction(transactionId),

  async openSubscriptionSettings() {
    await Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[this.store]);
  },

  onEntitlementChange(listener) {
    NativeBilling.onPurchasesChanged(listener);
    NativeBilling.startEvents();
  },
};
