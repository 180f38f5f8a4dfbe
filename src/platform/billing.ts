import type { StoreName, Tier } from '../api/generated';

export type PlanId = Exclude<Tier, 'free'>;

export interface StorePlan {
  id: PlanId;
  /** The monthly price, formatted by the store in the user's currency. */
  displayPrice: string;
}

/** The store's proof of a subscription. It grants nothing until the server has verified it. */
export interface Entitlement {
  planId: PlanId;
  transactionId: string;
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  /** The payment awaits approval by a parent or a bank. */
  | { status: 'pending' }
  | { status: 'cancelled' };

export interface Billing {
  readonly store: StoreName;
  getPlans(): Promise<StorePlan[]>;
  /** The store records `accountId`, so that no other account can claim the purchase. */
  purchase(planId: PlanId, accountId: string): Promise<PurchaseResult>;
  /** Can ask for the store password, so call it only after a tap. */
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement | null>;
  /** Call when the server has accepted the receipt. Until then the store delivers it again. */
  finishPurchase(entitlement: Entitlement): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  /** Reports a renewal, an approved pending payment or a purchase on another device. */
  onEntitlementChange(listener: () => void): void;
}
