import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import { useEffect, useState } from 'react';

import { useDependencies } from '../../../app/dependencies';
import { useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { selectIsForeground } from './connectionSlice';

/** Links to Android's battery settings while they allow the system to stop the app. */
export function BatteryRestrictionBanner() {
  const { backgroundActivity, crashReporter } = useDependencies().services;
  const isForeground = useAppSelector(selectIsForeground);
  const [isRestricted, setIsRestricted] = useState<boolean>();

  useEffect(() => {
    if (isForeground) {
      backgroundActivity.isBatteryRestricted().then(setIsRestricted, crashReporter.reportError);
    }
  }, [backgroundActivity, crashReporter, isForeground]);

  if (!isRestricted) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BatteryWarning}
      message="Your phone may stop Squelch while the screen is off. Turn off battery optimisation for it."
      action={{
        label: 'Battery settings',
        onPress: () =>
          void backgroundActivity.openBatterySettings().catch(crashReporter.reportError),
      }}
    />
  );
}
