import type { RootState } from '../../app/redux';
import { selectClockOffsetMs } from './connectionSlice';

export function getServerTimeMs(state: RootState): number {
  return Date.now() + selectClockOffsetMs(state);
}
