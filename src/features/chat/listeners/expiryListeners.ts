import type { RootState, StartListening } from '../../../app/redux';
import { addExpiryListener } from '../../base/connection/addExpiryListener';
import { expiryReached } from '../chatSlice';
import { listExpiries } from '../lib/roomChat';

function selectNextExpiryMs(state: RootState): number {
  return Object.values(state.chat.rooms)
    .flatMap(listExpiries)
    .reduce((earliestMs, { expiresAtMs }) => Math.min(earliestMs, expiresAtMs), Infinity);
}

/** Removes each message at its `expiresAt`, with or without a connection. */
export function addExpiryListeners(startListening: StartListening): void {
  addExpiryListener(startListening, {
    sliceNames: ['chat'],
    selectNextExpiryMs,
    onExpiry: (nowMs, dispatch) => dispatch(expiryReached(nowMs)),
  });
}
