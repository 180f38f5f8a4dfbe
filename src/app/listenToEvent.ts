import type { ListenerEffectAPI } from '@reduxjs/toolkit';

import type { ServerEvent } from '../api/generated';
import { getEventAction, type ServerEventOf } from '../api/serverEvents';
import type { Dependencies } from './dependencies';
import type { AppDispatch, RootState, StartListening } from './redux';

export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, Dependencies>;

/** Runs `effect` for each server event of `type`, after the reducers have handled it. */
export function listenToEvent<Type extends ServerEvent['type']>(
  startListening: StartListening,
  type: Type,
  effect: (event: ServerEventOf<Type>, listenerApi: ListenerApi) => Promise<void> | void,
): void {
  const actionCreator = getEventAction(type);
  startListening({
    actionCreator,
    effect: (action, listenerApi) => effect(action.payload, listenerApi),
  });
}
