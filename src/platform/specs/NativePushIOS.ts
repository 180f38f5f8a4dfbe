import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type PushEvent = {
  type: 'received' | 'pressed';
  /** The `notification` field of the APNs payload. */
  notificationJson: string;
  /** The `actionIdentifier` of a press. */
  actionId?: string;
};

export interface Spec extends TurboModule {
  /** Emits the events queued since launch, and later events as they occur. */
  startEvents(): void;
  /** Resolves with the APNs device token in hexadecimal. */
  requestDeviceToken(): Promise<string>;
  /** Stops remote notifications until the next `requestDeviceToken`. */
  unregisterDevice(): void;

  readonly onPushEvent: CodegenTypes.EventEmitter<PushEvent>;
}

export default TurboModuleRegistry.get<Spec>('PushIOS');
