import { AppState } from 'react-native';
import { mediaDevices, type MediaStream as NativeStream } from 'react-native-webrtc';

import type { ScreenCapture } from '../../screenCapture';
import type { Spec } from '../../specs/NativeScreenBroadcastIOS';

export const PICKER_TIMEOUT_MS = 60_000;

/** The picker's 3-second countdown continues after the user has closed the picker. */
export const COUNTDOWN_TIMEOUT_MS = 5000;

/** Resolves with whether the user started the broadcast. */
function requestScreenBroadcast(nativeModule: Spec): Promise<boolean> {
  const subscriptions: { remove(): void }[] = [];
  const timers: ReturnType<typeof setTimeout>[] = [];

  return new Promise<boolean>((resolve, reject) => {
    const startTimeout = (delayMs: number) => timers.push(setTimeout(() => resolve(false), delayMs));
    startTimeout(PICKER_TIMEOUT_MS);
    subscriptions.push(
      nativeModule.onBroadcastStart(() => resolve(true)),
      // The app is inactive while the picker is open.
      AppState.addEventListener('change', status => status === 'active' && startTimeout(COUNTDOWN_TIMEOUT_MS)),
    );
    nativeModule.showPicker().catch(reject);
  }).finally(() => {
    subscriptions.forEach(subscription => subscription.remove());
    timers.forEach(timer => clearTimeout(timer));
  });
}

export function createIosScreenCapture(nativeModule: Spec): ScreenCapture {
  return {
    async start() {
      // The broadcast comes first. When react-native-webrtc closes a socket that the extension
      // never connected to, it waits for a thread that it has not started.
      if (!(await requestScreenBroadcast(nativeModule))) {
        return null;
      }
      return (await mediaDevices.getDisplayMedia({})) as unknown as MediaStream;
    },

    stop(stream) {
      nativeModule.stopBroadcast();
      (stream as unknown as NativeStream).release();
    },
  };
}
