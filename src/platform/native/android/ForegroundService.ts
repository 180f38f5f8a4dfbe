import { AppRegistry, AppState } from 'react-native';

import { SerialQueue } from '../../../utils/SerialQueue';
import type { ActivityKind, BackgroundActivity } from '../../backgroundActivity';
import type { CrashReporter } from '../../crashReporter';
import type { Control, ServiceType, Spec } from '../../specs/NativeForegroundServiceAndroid';
import { buildNotification, getServiceTypes, type ServiceState } from './serviceContent';

/** Must equal `TASK_KEY` in ForegroundService.kt. */
const TASK_KEY = 'ForegroundService';

/** Keeps Android's foreground service in step with the walkie channel and the running activities. */
export class ForegroundService implements BackgroundActivity {
  state: Readonly<ServiceState> = {
    channel: null,
    speakerName: null,
    isTransmitting: false,
    activities: new Map(),
  };

  private readonly queue = new SerialQueue();
  /** Empty while the service is stopped. */
  private runningTypes: ServiceType[] = [];

  constructor(
    private readonly nativeModule: Spec,
    crashReporter: CrashReporter,
  ) {
    // React Native pauses timers in the background unless a headless task is pending.
    AppRegistry.registerHeadlessTask(TASK_KEY, () => () => this.waitUntilStopped());

    // The app also becomes active when a permission dialog closes, so this adds a newly granted type.
    AppState.addEventListener('change', status => {
      if (status === 'active') {
        this.updateState({}).catch(crashReporter.reportError);
      }
    });

    this.addControlListener(control => {
      if (control === 'stop') {
        this.state.activities.forEach(({ onStop }) => onStop?.());
      }
    });
  }

  start(kind: ActivityKind, description: string, onStop?: () => void): Promise<void> {
    return this.updateState({ activities: new Map(this.state.activities).set(kind, { description, onStop }) });
  }

  stop(kind: ActivityKind): Promise<void> {
    const activities = new Map(this.state.activities);
    activities.delete(kind);
    return this.updateState({ activities });
  }

  updateState(changes: Partial<ServiceState>): Promise<void> {
    this.state = { ...this.state, ...changes };
    return this.queue.run(() => this.applyState(this.state));
  }

  addControlListener(listener: (control: Control) => void): void {
    this.nativeModule.onControl(({ control }) => listener(control));
  }

  private async applyState(state: ServiceState): Promise<void> {
    const requiredTypes = await getServiceTypes(state);
    const isRunning = this.runningTypes.length > 0;
    if (requiredTypes.length > 0) {
      // Android 14 refuses a request for the microphone or location type from the background.
      const canChangeTypes = !isRunning || AppState.currentState === 'active';
      const types = canChangeTypes ? requiredTypes : this.runningTypes;
      await this.nativeModule.start(types, buildNotification(state));
      this.runningTypes = types;
    } else if (isRunning) {
      this.runningTypes = [];
      await this.nativeModule.stop();
    }
  }

  private waitUntilStopped(): Promise<void> {
    return new Promise(resolve => {
      const subscription = this.nativeModule.onStop(() => {
        subscription.remove();
        resolve();
      });
    });
  }
}
