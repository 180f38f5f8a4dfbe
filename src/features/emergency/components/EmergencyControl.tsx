import { useState } from 'react';

import { useAppDispatch } from '../../../app/redux';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { sendEmergency } from '../emergencyThunks';
import { EMERGENCY_SERVICES_NOTICE } from '../lib/emergencyLabels';
import { useEmergencyHold } from '../useEmergencyHold';
import { EmergencySheet } from './EmergencySheet';
import { HoldProgress } from './HoldProgress';

const BUTTON_SIZE = 48;

/** Lies in a corner that the round talk button leaves free. A hold sends, and a tap explains. */
export function EmergencyControl() {
  const styles = useStyles();
  const room = useRoom();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hold = useEmergencyHold(() => void dispatch(sendEmergency(room.id)));
  const canSend = room.permissions.includes('raiseEmergency');

  return (
    <>
      {hold.isHolding && (
        <Card style={styles.hint}>
          <Text variant="heading" color="error" maxFontSizeMultiplier={1.2}>
            Keep holding to send
          </Text>
          <HoldProgress isHolding />
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            Alerts the room, opens your mic for 10 s and shares your position once.{' '}
            {EMERGENCY_SERVICES_NOTICE}
          </Text>
        </Card>
      )}
      <Touchable
        aria-label="SOS, emergency"
        onPress={() => setIsSheetOpen(!canSend || !hold.isCompleted)}
        style={[styles.button, !canSend && styles.unavailableButton]}
        {...hold.pressProps}
        onPressIn={canSend ? hold.pressProps.onPressIn : undefined}
      >
        <Text
          variant="label"
          color={canSend ? 'error' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.2}
        >
          SOS
        </Text>
      </Touchable>
      <EmergencySheet room={room} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.error,
    backgroundColor: colors.errorContainer,
  },
  unavailableButton: { borderColor: colors.outline, backgroundColor: colors.surfaceVariant },
  hint: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: BUTTON_SIZE + spacing.sm,
    gap: spacing.sm,
    borderWidth: 2,
    borderColor: colors.error,
  },
}));
