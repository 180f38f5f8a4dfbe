import { useEffect, useState } from 'react';

import { useAppSelector } from '../../../app/redux';
import { getPhoneTime, getServerTimeMs } from './serverTime';

/** Returns the server's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const [phoneTime, setPhoneTime] = useState(getPhoneTime);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(getPhoneTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return useAppSelector(state => getServerTimeMs(state, phoneTime));
}
