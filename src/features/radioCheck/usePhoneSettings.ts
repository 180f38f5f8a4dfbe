import { useEffect, useState } from 'react';

import { useDependencies } from '../../app/dependencies';
import { useAppSelector } from '../../app/redux';
import { selectIsForeground } from '../base/connection/connectionSlice';

const POLL_INTERVAL_MS = 1000;

interface PhoneSettings {
  hasMicrophonePermission: boolean;
  isBatteryRestricted: boolean;
  volume: number;
}

/** Polls, because the system reports no change of these. `undefined` until the first reading. */
export function usePhoneSettings(): PhoneSettings | undefined {
  const { audioSession, backgroundActivity, crashReporter, webRtc } = useDependencies().services;
  const isForeground = useAppSelector(selectIsForeground);
  const [settings, setSettings] = useState<PhoneSettings>();

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    function readSettings() {
      Promise.all([
        webRtc.hasPermission('microphone'),
        backgroundActivity.isBatteryRestricted(),
        audioSession.getVolume(),
      ]).then(
        ([hasMicrophonePermission, isBatteryRestricted, volume]) =>
          setSettings({ hasMicrophonePermission, isBatteryRestricted, volume }),
        crashReporter.reportError,
      );
    }
    readSettings();
    const timer = setInterval(readSettings, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [audioSession, backgroundActivity, crashReporter, isForeground, webRtc]);

  return settings;
}
