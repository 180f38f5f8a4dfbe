import { ApiError } from '../src/errors.js';
import { getProductId, type Store, type Stores } from '../src/integrations/stores/store.js';
import { tierSchema } from '../src/schemas/users.js';

/** `fake:<accountId>:<tier>:<expiry in epoch milliseconds>`, as the app's `FakeBilling` issues it. */
const RECEIPT_PATTERN = /^fake:([\w-]+):(pro|premium):(\d+)$/;

/** Accepts `FakeBilling` receipts. An account has one subscription, which never renews. */
export function createFakeStores(): Stores {
  const purchasesByAccountId = new Map<string, { productId: string; expiresAt: Date }>();
  const rejectReceipt = () =>
    Promise.reject(new ApiError('invalid_receipt', 'FakeBilling did not issue the receipt'));

  const store: Store = {
    readReceipt(receipt) {
      const [, accountId, tier, expiresAtMs] = RECEIPT_PATTERN.exec(receipt) ?? [];
      if (!accountId) {
        return rejectReceipt();
      }
      purchasesByAccountId.set(accountId, {
        productId: getProductId(tierSchema.parse(tier)),
        expiresAt: new Date(Number(expiresAtMs)),
      });
      return Promise.resolve(accountId);
    },
    readNotification: () => Promise.resolve(undefined),
    fetchSubscription(accountId) {
      const purchase = purchasesByAccountId.get(accountId);
      return purchase
        ? Promise.resolve({ ...purchase, accountId, isActive: true, willRenew: false })
        : rejectReceipt();
    },
  };
  return { app_store: store, play_store: store };
}
