import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type ServiceType = 'mediaPlayback' | 'microphone' | 'location' | 'specialUse';

/** A button of the notification or a headset. Only a headset has `play` and `toggle`. */
export type Control = 'talk' | 'stop' | 'play' | 'toggle' | 'leave';

export type ServiceNotification = {
  title: string;
  text: string;
  subText: string;
  controls: Control[];
  /** Headset buttons are received while this is set and `controls` includes `talk` or `stop`. */
  hasHeadsetButtons: boolean;
};

export type ControlEvent = { control: Control };

export interface Spec extends TurboModule {
  startEvents(): void;
  /** Starts or updates the service. Rejects if Android refuses the start or one of the types. */
  start(serviceTypes: string[], notification: ServiceNotification): Promise<void>;
  stop(): Promise<void>;
  /** Replaces the pending alarm. Android can delay it, in Doze by about 15 minutes. */
  scheduleAlarm(delayMs: number): void;
  /**
   * After a reboot, an update or a kill, the service restarts as `specialUse` with `serviceTitle`,
   * and a notification with `reminderTitle` opens the app. `null` skips that step. This call also
   * dismisses the notification.
   */
  saveRestartPlan(serviceTitle: string | null, reminderTitle: string | null): void;
  isBatteryRestricted(): Promise<boolean>;

  readonly onAlarm: CodegenTypes.EventEmitter<void>;
  /** Emitted only while headset buttons are received. */
  readonly onAudioDeviceAdded: CodegenTypes.EventEmitter<void>;
  readonly onControl: CodegenTypes.EventEmitter<ControlEvent>;
  readonly onStop: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ForegroundServiceAndroid');
