import type { StoreName } from '../../schemas/billing.js';
import type { Tier } from '../../schemas/users.js';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.squelch';

export const STORE_TIMEOUT_MS = 10_000;

export function getProductId(tier: Tier): string {
  return `${APPLICATION_ID}.${tier}.monthly`;
}

export interface StoreSubscription {
  productId: string;
  /** The user id that the app attached to the purchase. A purchase outside the app has none. */
  accountId?: string;
  /** False when expired, refunded, paused or awaiting payment. */
  isActive: boolean;
  willRenew: boolean;
  expiresAt: Date;
  /** The purchase that this one replaces after a change of plan. */
  replacedPurchaseId?: string;
  needsAcknowledgement?: boolean;
}

export interface StoreNotification {
  payload: string;
  bearerToken?: string;
}

/**
 * A receipt or notification only names a purchase. Its state always comes from `fetchSubscription`,
 * so neither a replayed receipt nor a late notification can undo a refund.
 */
export interface Store {
  /** Returns the purchase id, or throws `invalid_receipt`. */
  readReceipt(receipt: string): Promise<string>;
  /** Returns the purchase id, or `undefined` if the notification is not about a subscription. */
  readNotification(notification: StoreNotification): Promise<string | undefined>;
  /** Throws `invalid_receipt` for an unknown purchase, and otherwise `store_unavailable`. */
  fetchSubscription(purchaseId: string): Promise<StoreSubscription>;
  acknowledgePurchase?(purchaseId: string): Promise<void>;
}

/** A store without configuration is absent. */
export type Stores = Partial<Record<StoreName, Store>>;
