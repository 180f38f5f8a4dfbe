import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** An extra that the intent lacks is -1. */
export type KeyBroadcast = {
  action: string;
  /** The action of the intent's `EXTRA_KEY_EVENT`. */
  keyEventAction: number;
  knoxKeyCode: number;
  knoxReportType: number;
};

export interface Spec extends TurboModule {
  /** Replaces the intent actions that are received. Any installed app can send them. */
  setActions(actions: string[]): void;

  readonly onBroadcast: CodegenTypes.EventEmitter<KeyBroadcast>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TalkKeysAndroid');
