import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implements `WakeLock` in wakeLock.ts. */
export interface Spec extends TurboModule {
  acquireLock(name: string, timeoutMs: number): void;
  releaseLock(name: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WakeLock');
