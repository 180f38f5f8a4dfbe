import { useEffect, useState } from 'react';

import { useAppSelector } from '../../app/redux';
import { selectClockOffsetMs } from './connectionSlice';

/** Returns the server's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return phoneTimeMs + clockOffsetMs;
}
