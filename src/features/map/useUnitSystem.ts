import { useLocales } from 'expo-localization';

import type { UnitSystem } from './lib/distance';

/** Returns the phone's units. Britain measures distances in miles too. */
export function useUnitSystem(): UnitSystem {
  const [{ measurementSystem }] = useLocales();
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric';
}
