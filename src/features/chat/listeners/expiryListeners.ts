import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState, StartListening } from '../../../app/redux';
import { addExpiryListener } from '../../base/connection/addExpiryListener';
import { expiryReached } from '../chatSlice';
import { listExpiries, type RoomChat } from '../lib/roomChat';

/** Memoized, so that a change in one room does not read the messages of the others. */
const getNextExpiryMs = weakMapMemoize((chat: RoomChat) =>
  listExpiries(chat).reduce(
    (earliestMs, { expiresAtMs }) => Math.min(earliestMs, expiresAtMs),
    Infinity,
  ),
);

function selectNextExpiryMs(state: RootState): number {
  return Math.min(...Object.values(state.chat.rooms).map(chat => getNextExpiryMs(chat)));
}

/** Removes each message at its `expiresAt`, with or without a connection. */
export function addExpiryListeners(startListening: StartListening): void {
  addExpiryListener(startListening, {
    sliceNames: ['chat'],
    selectNextExpiryMs,
    onExpiry: (nowMs, dispatch) => dispatch(expiryReached(nowMs)),
  });
}
