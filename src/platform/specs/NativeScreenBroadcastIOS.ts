import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** Controls the Broadcast Upload Extension in ios/ScreenShare. */
export interface Spec extends TurboModule {
  /** Resolves when the system's picker is shown. iOS does not report that the user dismissed it. */
  showPicker(): Promise<void>;
  stopBroadcast(): void;

  readonly onBroadcastStart: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('ScreenBroadcastIOS');
