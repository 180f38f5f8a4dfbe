import type { Spec } from '../../specs/NativeTimersAndroid';

/**
 * Replaces the global `setTimeout` and `clearTimeout`. React Native fires its timers on display
 * frames, which Samsung's One UI stops for a background app, even during a headless task:
 * https://github.com/react/react-native/issues/56324
 */
export function installHandlerTimers(nativeModule: Spec): void {
  const clearFrameTimer = globalThis.clearTimeout;
  const callbacksById = new Map<number, () => void>();
  /** Counts down, because the ids of React Native's timers are positive. */
  let lastTimerId = 0;

  function startTimer(callback: (...args: unknown[]) => void, delayMs = 0, ...args: unknown[]) {
    lastTimerId -= 1;
    callbacksById.set(lastTimerId, () => callback(...args));
    nativeModule.startTimer(lastTimerId, Number(delayMs));
    return lastTimerId;
  }

  function cancelTimer(timerId: number): void {
    if (callbacksById.delete(timerId)) {
      nativeModule.cancelTimer(timerId);
    } else if (timerId > 0) {
      clearFrameTimer(timerId);
    }
  }

  nativeModule.onTimeout(({ timerId }) => {
    const callback = callbacksById.get(timerId);
    callbacksById.delete(timerId);
    callback?.();
  });
  Object.assign(globalThis, { setTimeout: startTimer, clearTimeout: cancelTimer });
}
