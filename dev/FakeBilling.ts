import type {
  Billing,
  Entitlement,
  PlanId,
  PurchaseResult,
  StorePlan,
} from '../src/platform/billing';

export const FAKE_BILLING_OUTCOMES = ['grant', 'fail', 'cancel', 'hang'] as const;

const BILLING_PERIOD_MS = 30 * 24 * 3600 * 1000;

interface Subscription {
  accountId: string;
  planId: PlanId;
  expiresAtMs: number;
}

function toEntitlement({ accountId, planId, expiresAtMs }: Subscription): Entitlement {
  const receipt = `fake:${accountId}:${planId}:${expiresAtMs}`;
  return { planId, transactionId: receipt, receipt };
}

/** A store that charges nothing. Only the development server accepts its receipts. */
export class FakeBilling implements Billing {
  readonly store = 'app_store';
  /** What the next store request does. */
  outcome: (typeof FAKE_BILLING_OUTCOMES)[number] = 'grant';
  #subscription?: Subscription;
  readonly #listeners: (() => void)[] = [];

  async getPlans(): Promise<StorePlan[]> {
    await this.#simulateRequest();
    return [
      { id: 'pro', displayPrice: '$4.99' },
      { id: 'premium', displayPrice: '$12.99' },
    ];
  }

  async purchase(planId: PlanId, accountId: string): Promise<PurchaseResult> {
    await this.#simulateRequest();
    if (this.outcome === 'cancel') {
      return { status: 'cancelled' };
    }
    this.#subscription = { accountId, planId, expiresAtMs: Date.now() + BILLING_PERIOD_MS };
    return { status: 'purchased', entitlement: toEntitlement(this.#subscription) };
  }

  async restore(): Promise<Entitlement | null> {
    await this.#simulateRequest();
    return this.currentEntitlement();
  }

  currentEntitlement(): Promise<Entitlement | null> {
    return Promise.resolve(this.#subscription ? toEntitlement(this.#subscription) : null);
  }

  finishPurchase(): Promise<void> {
    return Promise.resolve();
  }

  /** Ends the subscription at once, as a refund does. */
  openSubscriptionSettings(): Promise<void> {
    if (this.#subscription) {
      this.#subscription.expiresAtMs = 0;
      this.#listeners.forEach(listener => listener());
    }
    return Promise.resolve();
  }

  onEntitlementChange(listener: () => void): void {
    this.#listeners.push(listener);
  }

  async #simulateRequest(): Promise<void> {
    if (this.outcome === 'fail') {
      throw new Error('FakeBilling.outcome is "fail"');
    }
    if (this.outcome === 'hang') {
      await new Promise(() => {});
    }
  }
}
