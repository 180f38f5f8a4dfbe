import type { ListenerApi } from './listenToEvent';
import type { RootState } from './redux';

/** Like `condition`, but also tests the present state. Rejects if the listener is cancelled. */
export async function waitUntil(
  listenerApi: ListenerApi,
  isSatisfied: (state: RootState) => boolean,
  timeoutMs?: number,
): Promise<void> {
  await (isSatisfied(listenerApi.getState())
    ? listenerApi.pause(Promise.resolve())
    : listenerApi.condition((_action, state) => isSatisfied(state), timeoutMs));
}
