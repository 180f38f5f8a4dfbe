import { type ActionCreatorWithPayload, createAction } from '@reduxjs/toolkit';

import type { ServerEvent } from './generated';

export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;

/** Every server event is dispatched as an action. Returns that action's creator, for `addCase`. */
export function getEventAction<Type extends ServerEvent['type']>(type: Type) {
  return createAction<unknown>(`server/${type}`) as ActionCreatorWithPayload<ServerEventOf<Type>>;
}
