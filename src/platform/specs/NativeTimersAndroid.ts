import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type TimeoutEvent = { timerId: number };

export interface Spec extends TurboModule {
  /** `delayMs` excludes the time for which the phone sleeps. */
  startTimer(timerId: number, delayMs: number): void;
  cancelTimer(timerId: number): void;

  readonly onTimeout: CodegenTypes.EventEmitter<TimeoutEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TimersAndroid');
