export interface HardwareButton {
  /** A `key` is built into a rugged phone. */
  kind: 'key' | 'bluetooth';
  id: string;
  name: string;
}

export type ButtonStatus = 'searching' | 'ready' | 'bluetoothOff' | 'denied' | 'unsupported';

export interface SearchObserver {
  onStatus: (status: ButtonStatus) => void;
  /** Can report a button more than once. */
  onFound: (button: HardwareButton) => void;
}

export interface ButtonObserver {
  /** Any status but `ready` means that a release can no longer be reported. */
  onStatus: (status: ButtonStatus) => void;
  /** A held key can report `true` repeatedly. */
  onPressChange: (isPressed: boolean) => void;
}

/** Physical push-to-talk buttons. Each method reports to `observer` until `signal` aborts. */
export interface TalkButtons {
  readonly supportsKeys: boolean;
  /** Finds a key when it is pressed, or the Bluetooth buttons in range. Prompts for permission. */
  findButtons(
    kind: HardwareButton['kind'],
    observer: SearchObserver,
    signal: AbortSignal,
  ): Promise<void>;
  /** Also works with the screen off, and reconnects a Bluetooth button whenever it is in range. */
  watchButton(button: HardwareButton, observer: ButtonObserver, signal: AbortSignal): Promise<void>;
}
