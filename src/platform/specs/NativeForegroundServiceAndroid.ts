import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type ServiceType = 'mediaPlayback' | 'microphone' | 'location' | 'specialUse';

/** A button of the notification or a headset. Only a headset has `toggle`. */
export type Control = 'talk' | 'stop' | 'toggle' | 'leave';

export type ServiceNotification = {
  title: string;
  text: string;
  subText: string;
  /** Headset buttons are received while this includes `talk` or `stop`. */
  controls: Control[];
};

export type ControlEvent = { control: Control };

export interface Spec extends TurboModule {
  /** Starts or updates the service. Rejects if Android refuses the start or one of the types. */
  start(serviceTypes: string[], notification: ServiceNotification): Promise<void>;
  stop(): Promise<void>;

  readonly onControl: CodegenTypes.EventEmitter<ControlEvent>;
  readonly onStop: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('ForegroundServiceAndroid');
