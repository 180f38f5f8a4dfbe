import { useEffect, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { Tier } from '../../api/generated';
import { type AppThunk, useAppDispatch } from '../../app/redux';
import type { PlanId } from '../../platform/billing';
import { useCurrentUser } from '../base/session/useCurrentUser';
import { type BillingOutcome, purchasePlan, restorePurchases } from './billingThunks';
import { TIER_NAMES } from './lib/planLabels';

/** After this time the buttons work again. The request goes on, because the user may still pay. */
const STORE_TIMEOUT_MS = 30_000;

type BillingAction = 'purchase' | 'restore';

interface Notice {
  tone: 'primary' | 'warning' | 'error';
  message: string;
}

const TIMEOUT_NOTICE: Notice = {
  tone: 'warning',
  message: 'Still waiting for the store. If a payment goes through, your plan updates by itself.',
};

function describeOutcome(outcome: BillingOutcome): string | undefined {
  switch (outcome.status) {
    case 'scheduled':
      return `Your plan changes to ${TIER_NAMES[outcome.tier]} at the next renewal.`;
    case 'unverified':
      return 'Your payment went through. Your plan updates as soon as we can confirm it.';
    case 'pending':
      return 'Your payment is waiting for approval. Your plan updates once it goes through.';
    case 'notFound':
      return 'This store account has no active subscription.';
    case 'active':
    case 'cancelled':
      return undefined;
  }
}

export function usePurchase(onActivated: (tier: Tier) => void) {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const [state, setState] = useState<{ pendingAction?: BillingAction; notice?: Notice }>({});

  useEffect(() => {
    if (state.pendingAction) {
      const timer = setTimeout(() => setState({ notice: TIMEOUT_NOTICE }), STORE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [state.pendingAction]);

  async function runAction(pendingAction: BillingAction, thunk: AppThunk<Promise<BillingOutcome>>) {
    setState({ pendingAction });
    try {
      const outcome = await dispatch(thunk);
      const message = describeOutcome(outcome);
      setState(message ? { notice: { tone: 'primary', message } } : {});
      if (outcome.status === 'active') {
        onActivated(outcome.tier);
      }
    } catch (error) {
      setState({ notice: { tone: 'error', message: getErrorMessage(error) } });
    }
  }

  return {
    ...state,
    startPurchase: (planId: PlanId) => runAction('purchase', purchasePlan(planId, user.id)),
    startRestore: () => runAction('restore', restorePurchases()),
  };
}
