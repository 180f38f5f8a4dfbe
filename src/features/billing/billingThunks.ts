import { getErrorCode, RequestError } from '../../api/errors';
import { api, type Tier } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import type { Entitlement, PlanId } from '../../platform/billing';

export type BillingOutcome =
  | { status: 'active'; tier: Tier }
  /** The store starts the chosen plan at the next renewal. */
  | { status: 'scheduled'; tier: Tier }
  /** The user has paid, but the server could not verify the receipt yet. */
  | { status: 'unverified' }
  | { status: 'pending' | 'cancelled' | 'notFound' };

function throwStoreError(error: unknown): never {
  throw new RequestError('store_unavailable', String(error));
}

/** True if sending the same receipt again cannot succeed. */
export function isReceiptDenial(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'invalid_receipt' || code === 'purchase_in_use';
}

/** Returns the account's tier after the server has verified `entitlement`. */
export function verifyEntitlement(entitlement: Entitlement): AppThunk<Promise<Tier>> {
  return async (dispatch, _getState, { services: { billing } }) => {
    const purchaseReceipt = { store: billing.store, receipt: entitlement.receipt };
    const user = await dispatch(
      api.endpoints.verifyPurchase.initiate({ purchaseReceipt }, { track: false }),
    ).unwrap();
    await billing.finishPurchase(entitlement);
    return user.tier;
  };
}

export function purchasePlan(planId: PlanId, userId: string): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, { services: { billing } }) => {
    // A store account has one subscription, so a purchase would change another Squelch account's
    // plan. In that case this verification throws `purchase_in_use` before the user pays.
    const existingEntitlement = await billing.currentEntitlement().catch(throwStoreError);
    if (
      existingEntitlement &&
      (await dispatch(verifyEntitlement(existingEntitlement))) === planId
    ) {
      return { status: 'active', tier: planId };
    }

    const result = await billing.purchase(planId, userId).catch(throwStoreError);
    if (result.status !== 'purchased') {
      return result;
    }
    try {
      const tier = await dispatch(verifyEntitlement(result.entitlement));
      if (result.entitlement.planId !== planId) {
        return { status: 'scheduled', tier: planId };
      }
      return tier === planId ? { status: 'active', tier } : { status: 'unverified' };
    } catch (error) {
      if (isReceiptDenial(error) || getErrorCode(error) === 'billing_not_configured') {
        throw error;
      }
      return { status: 'unverified' };
    }
  };
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, { services: { billing } }) => {
    const entitlement = await billing.restore().catch(throwStoreError);
    const tier = entitlement ? await dispatch(verifyEntitlement(entitlement)) : 'free';
    return tier === 'free' ? { status: 'notFound' } : { status: 'active', tier };
  };
}
