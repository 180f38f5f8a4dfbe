import type { ListenerApi } from './listenToEvent';
import type { RootState } from './redux';

/** Like `condition`, which tests only the states after later actions, and not the present one. */
export async function waitUntil(
  { condition, getState }: ListenerApi,
  isSatisfied: (state: RootState) => boolean,
  timeoutMs?: number,
): Promise<void> {
  if (!isSatisfied(getState())) {
    await condition((_action, state) => isSatisfied(state), timeoutMs);
  }
}
