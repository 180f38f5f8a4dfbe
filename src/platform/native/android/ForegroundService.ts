import { AppRegistry, AppState, Linking } from 'react-native';

import { SerialQueue } from '../../../utils/SerialQueue';
import type { ActivityKind, BackgroundActivity } from '../../backgroundActivity';
import type { CrashReporter } from '../../crashReporter';
import type { Control, ServiceType, Spec } from '../../specs/NativeForegroundServiceAndroid';
import { buildNotification, getServiceTypes, type ServiceState } from './serviceContent';

/** Must equal `TASK_KEY` in HeadlessTask.kt. */
const TASK_KEY = 'ForegroundService';
/** The server's heartbeat keeps the socket open. The alarm only finds one that has died silently. */
const KEEP_ALIVE_INTERVAL_MS = 60_000;

interface TaskData {
  /** Set when Android restarted the service by its restart plan. */
  restartedTitle?: string;
}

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
    AppRegistry.registerHeadlessTask(TASK_KEY, () => ({ restartedTitle }: TaskData) => {
      if (restartedTitle !== undefined && this.runningTypes.length === 0) {
        this.adoptRestartedService(restartedTitle);
      }
      return this.waitUntilStopped();
    });

    this.addKeepAliveListener(() => nativeModule.scheduleAlarm(KEEP_ALIVE_INTERVAL_MS));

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
    nativeModule.startEvents();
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

  addAudioDeviceListener(listener: () => void): void {
    this.nativeModule.onAudioDeviceAdded(listener);
  }

  addKeepAliveListener(listener: () => void): void {
    this.nativeModule.onAlarm(() => {
      if (this.runningTypes.length > 0) {
        listener();
      }
    });
  }

  isBatteryRestricted(): Promise<boolean> {
    return this.nativeModule.isBatteryRestricted();
  }

  openBatterySettings(): Promise<void> {
    return Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS');
  }

  private adoptRestartedService(description: string): void {
    this.state = { ...this.state, activities: new Map(this.state.activities).set('messages', { description }) };
    this.runningTypes = ['specialUse'];
    this.nativeModule.scheduleAlarm(KEEP_ALIVE_INTERVAL_MS);
  }

  private async applyState(state: ServiceState): Promise<void> {
    this.nativeModule.saveRestartPlan(
      state.activities.get('messages')?.description ?? null,
      state.channel && `You’re not hearing ${state.channel.roomName}`,
    );
    const requiredTypes = await getServiceTypes(state);
    const isRunning = this.runningTypes.length > 0;
    if (requiredTypes.length > 0) {
      // Android 14 refuses a request for the microphone or location type from the background.
      const canChangeTypes = !isRunning || AppState.currentState === 'active';
      const types = canChangeTypes ? requiredTypes : this.runningTypes;
      await this.nativeModule.start(types, buildNotification(state));
      this.runningTypes = types;
      if (!isRunning) {
        this.nativeModule.scheduleAlarm(KEEP_ALIVE_INTERVAL_MS);
      }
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
