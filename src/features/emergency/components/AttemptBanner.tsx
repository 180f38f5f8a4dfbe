import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { RequestErrorCode } from '../../../api/errors';
import { useAppDispatch } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/layout';
import { attemptEnded, type EmergencyAttempt } from '../emergencySlice';
import { sendEmergency } from '../emergencyThunks';
import { EmergencyPill } from './EmergencyPill';

const FAILURE_TITLE = 'Emergency not sent';

const FAILURE_CAUSES: Partial<Record<RequestErrorCode, string>> = {
  no_connection: 'No connection',
  forbidden: 'Muted, or turned off here',
  rate_limited: 'Too many in 5 minutes',
  room_not_found: 'You’re not in that room',
};

/** The user's emergency while it is being sent, and after that has failed. */
export function AttemptBanner({ roomId, errorCode }: EmergencyAttempt) {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (errorCode) {
      AccessibilityInfo.announceForAccessibility(FAILURE_TITLE);
    }
  }, [errorCode]);

  if (!errorCode) {
    return <EmergencyPill icon={Siren} title="Sending emergency…" subtitle="Not confirmed yet" />;
  }
  return (
    <EmergencyPill
      icon={TriangleAlert}
      title={FAILURE_TITLE}
      subtitle={FAILURE_CAUSES[errorCode] ?? 'Squelch is unavailable'}
      action={{ label: 'Retry', onPress: () => void dispatch(sendEmergency(roomId)) }}
    >
      <Touchable
        aria-label="Dismiss"
        onPress={() => dispatch(attemptEnded())}
        style={styles.dismiss}
      >
        <Icon icon={X} color="onError" />
      </Touchable>
    </EmergencyPill>
  );
}

const styles = StyleSheet.create({
  dismiss: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.sm,
  },
});
