import type { TalkButtons } from '../../talkButtons';
import type { WakeLock } from '../../wakeLock';
import { findBluetoothButtons, watchBluetoothButton } from './bluetoothButtons';
import type { TalkKeys } from './TalkKeys';

/** `keys` is absent on iOS, which reports no hardware key to an app. */
export function createTalkButtons(wakeLock: WakeLock, keys?: TalkKeys): TalkButtons {
  return {
    supportsKeys: keys !== undefined,
    findButtons: (kind, observer, signal) =>
      kind === 'key'
        ? Promise.resolve(keys?.findKey(observer, signal))
        : findBluetoothButtons(observer, signal),
    watchButton: ({ kind, id }, observer, signal) =>
      kind === 'key'
        ? Promise.resolve(keys?.watchKey(id, observer, signal))
        : watchBluetoothButton(id, observer, signal, wakeLock),
  };
}
