import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import { appStarted, matchChange, type StartListening } from '../../app/redux';
import {
  foregroundChanged,
  selectIsForeground,
  selectIsOnline,
} from '../base/connection/connectionSlice';
import { isReceiptDenial, verifyEntitlement } from './billingThunks';
import { includesTier } from './lib/planGrants';

const entitlementChanged = createAction('billing/entitlementChanged');

export function addBillingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect(_action, { dispatch, extra }) {
      extra.services.billing.onEntitlementChange(() => dispatch(entitlementChanged()));
    },
  });

  // Delivers a purchase that was paid for while the app was closed or the server was unreachable.
  const settledReceiptKeys = new Set<string>();
  startListening({
    matcher: isAnyOf(entitlementChanged, foregroundChanged, getEventAction('connection.ready')),
    async effect(_action, listenerApi) {
      const { dispatch, extra } = listenerApi;
      const state = listenerApi.getState();
      if (!selectIsOnline(state) || !selectIsForeground(state)) {
        return;
      }
      const entitlement = await extra.services.billing.currentEntitlement();
      const receiptKey = `${state.account.user?.id}:${entitlement?.receipt}`;
      if (!entitlement || settledReceiptKeys.has(receiptKey)) {
        return;
      }
      // After a temporary failure, the next matching action sends the receipt again.
      const isSettled = await dispatch(verifyEntitlement(entitlement)).then(
        tier => includesTier(tier, entitlement.planId),
        isReceiptDenial,
      );
      if (isSettled) {
        settledReceiptKeys.add(receiptKey);
      }
    },
  });

  startListening({
    predicate: matchChange(state => state.account.user?.tier),
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags(['Billing'])),
  });
}
