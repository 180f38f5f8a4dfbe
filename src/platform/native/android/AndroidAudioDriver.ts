import { SerialQueue } from '../../../utils/SerialQueue';
import type { AudioRoute } from '../../audioSession';
import type { CrashReporter } from '../../crashReporter';
import type { AudioManagerState, Spec } from '../../specs/NativeAudioManagerAndroid';
import type { AudioDriver, AudioState } from '../audioDriver';

/** Android 11 and earlier have no listener for the audio mode. */
export const MODE_POLL_INTERVAL_MS = 2000;

/** Holds audio focus, the communication mode and Bluetooth SCO only while the audio is in use. */
export class AndroidAudioDriver implements AudioDriver {
  private readonly queue = new SerialQueue();
  private status: 'stopped' | 'idle' | 'active' = 'stopped';
  private ownsMode = false;
  private selectedRoute?: AudioRoute;
  private appliedRoute?: AudioRoute;
  private pollTimer?: ReturnType<typeof setTimeout>;
  private listener = () => {};

  constructor(
    private readonly nativeModule: Spec,
    private readonly crashReporter: CrashReporter,
  ) {
    nativeModule.onStateChange(() => this.handleStateChange());
  }

  activate(isCall: boolean): Promise<void> {
    return this.queue.run(async () => {
      this.status = 'active';
      await this.nativeModule.startEvents();
      await this.nativeModule.requestFocus(!isCall);
      await this.applyMode();
    });
  }

  enterIdle(): Promise<void> {
    return this.queue.run(async () => {
      this.status = 'idle';
      await this.nativeModule.startEvents();
      await this.applyMode();
      await this.nativeModule.abandonFocus();
    });
  }

  deactivate(): Promise<void> {
    return this.queue.run(async () => {
      this.status = 'stopped';
      this.selectedRoute = undefined;
      await this.applyRoute();
      await this.applyMode();
      await this.nativeModule.abandonFocus();
    });
  }

  selectRoute(route: AudioRoute): Promise<void> {
    return this.queue.run(() => {
      this.selectedRoute = route;
      return this.applyRoute();
    });
  }

  getState(): Promise<AudioState> {
    return this.queue.run(async () => {
      const state = await this.nativeModule.getState();
      return {
        availableRoutes: state.availableRoutes,
        // Outside the communication mode, the system's route is not that of the next turn.
        currentRoute: this.ownsMode ? state.currentRoute : (this.selectedRoute ?? 'speaker'),
        isInterrupted: this.hasOtherCall(state),
      };
    });
  }

  getVolume(): Promise<number> {
    return this.nativeModule.getVolume();
  }

  onStateChange(listener: () => void): void {
    this.listener = listener;
  }

  private handleStateChange(): void {
    this.queue.run(() => this.applyMode()).then(this.listener, this.crashReporter.reportError);
  }

  private hasOtherCall({ mode }: AudioManagerState): boolean {
    return mode === 'telephony' || (mode === 'communication' && !this.ownsMode);
  }

  /**
   * The mode is given up with the focus. If it then remains, another app has a call; if not, the
   * focus went to an alarm or a voice note, which is no interruption.
   */
  private async applyMode(): Promise<void> {
    const state = await this.nativeModule.getState();
    const isTaken = state.isFocusSuspended || this.hasOtherCall(state);
    clearTimeout(this.pollTimer);
    if (isTaken && this.status !== 'stopped') {
      this.pollTimer = setTimeout(() => this.handleStateChange(), MODE_POLL_INTERVAL_MS);
    }

    const needsMode = this.status === 'active' && !isTaken;
    // Samsung's Android 16 resets the mode during a call.
    const isModeMissing = needsMode && state.mode === 'normal';
    const isModeChanging = needsMode !== this.ownsMode || isModeMissing;
    if (isModeChanging) {
      await this.nativeModule.setCommunicationMode(needsMode);
      this.ownsMode = needsMode;
    }
    // Changing the route during another app's call would redirect that call.
    if (!isTaken && (isModeChanging || this.getRequiredRoute() !== this.appliedRoute)) {
      // Audio still plays on the system's route, so this failure does not fail the session.
      await this.applyRoute().catch(this.crashReporter.reportError);
    }
  }

  /** Bluetooth waits for the mode, because SCO turns music mono and makes a car show a call. */
  private getRequiredRoute(): AudioRoute | undefined {
    return this.selectedRoute === 'bluetooth' && !this.ownsMode ? undefined : this.selectedRoute;
  }

  private async applyRoute(): Promise<void> {
    const route = this.getRequiredRoute();
    if (route) {
      await this.nativeModule.selectRoute(route);
    } else if (this.appliedRoute) {
      await this.nativeModule.clearRoute();
    }
    this.appliedRoute = route;
  }
}
