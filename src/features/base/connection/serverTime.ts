import type { RootState } from '../../../app/redux';

const CLOCK_TOLERANCE_MS = 2000;

export interface PhoneTime {
  /** Jumps when the phone's clock is set. */
  wallMs: number;
  /** Can stand still while the phone sleeps. */
  monotonicMs: number;
}

export function getPhoneTime(): PhoneTime {
  return { wallMs: Date.now(), monotonicMs: Math.round(performance.now()) };
}

/** While connected, setting the phone's clock does not change the result. */
export function getServerTimeMs({ connection }: RootState, phoneTime = getPhoneTime()): number {
  return connection.monotonicOffsetMs === null
    ? phoneTime.wallMs + connection.clockOffsetMs
    : phoneTime.monotonicMs + connection.monotonicOffsetMs;
}

/** Returns whether either of the phone's clocks, with its offset, disagrees with `serverTimeMs`. */
export function hasClockDrifted(state: RootState, serverTimeMs = getServerTimeMs(state)): boolean {
  return [getServerTimeMs(state), Date.now() + state.connection.clockOffsetMs].some(
    estimateMs => Math.abs(estimateMs - serverTimeMs) > CLOCK_TOLERANCE_MS,
  );
}
