import type {
  ButtonObserver,
  ButtonStatus,
  HardwareButton,
  SearchObserver,
  TalkButtons,
} from '../../src/platform/talkButtons';

const KEYBOARD_KEY = 'F8';

/**
 * The keyboard's F8 acts as every button. In the browser's console,
 * `fakeTalkButtons.setBluetoothStatus('searching')` takes the Bluetooth buttons out of range.
 */
export class FakeTalkButtons implements TalkButtons {
  readonly supportsKeys = true;
  private bluetoothStatus: ButtonStatus = 'ready';
  private readonly events = new EventTarget();

  setBluetoothStatus(status: ButtonStatus): void {
    this.bluetoothStatus = status;
    this.events.dispatchEvent(new Event('status'));
  }

  findButtons(kind: HardwareButton['kind'], observer: SearchObserver, signal: AbortSignal) {
    if (kind === 'key') {
      watchKeyboard('keyup', () => observer.onFound({ kind, id: 'f8', name: 'Talk key' }), signal);
    } else {
      this.watchStatus(status => {
        observer.onStatus(status === 'ready' ? 'searching' : status);
        if (status === 'ready') {
          ['PTT-Z01', 'PTT Ring'].forEach(name => observer.onFound({ kind, id: name, name }));
        }
      }, signal);
    }
    return Promise.resolve();
  }

  watchButton({ kind }: HardwareButton, observer: ButtonObserver, signal: AbortSignal) {
    const getStatus = () => (kind === 'key' ? 'ready' : this.bluetoothStatus);
    this.watchStatus(() => observer.onStatus(getStatus()), signal);
    watchKeyboard('keydown', () => observer.onPressChange(getStatus() === 'ready'), signal);
    watchKeyboard('keyup', () => observer.onPressChange(false), signal);
    return Promise.resolve();
  }

  private watchStatus(listener: (status: ButtonStatus) => void, signal: AbortSignal): void {
    listener(this.bluetoothStatus);
    this.events.addEventListener('status', () => listener(this.bluetoothStatus), { signal });
  }
}

function watchKeyboard(type: 'keydown' | 'keyup', listener: () => void, signal: AbortSignal): void {
  window.addEventListener(type, ({ key }) => key === KEYBOARD_KEY && listener(), { signal });
}
