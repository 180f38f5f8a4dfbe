import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';

import { useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TONES } from '../../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles, useTheme } from '../../../theme/theme';
import { countListeners, describeDelivery } from '../lib/deliveryLabels';
import { selectOwnTurn } from '../receiptsSlice';
import { DeliverySheet } from './DeliverySheet';

/** How many have heard the user's last turn. `isHidden` leaves an open list of names open. */
export function DeliveryButton({ roomId, isHidden }: { roomId: string; isHidden: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { delivery, loss } = useAppSelector(state => selectOwnTurn(state, roomId)) ?? {};
  const [openedTurnId, setOpenedTurnId] = useState<string>();

  if (!delivery || countListeners(delivery) === 0) {
    return null;
  }
  const isComplete = !loss && delivery.unheardUserIds.length === 0;
  const { foreground, background } = TONES[isComplete ? 'receive' : 'warning'];
  return (
    <>
      {!isHidden && (
        <Touchable
          aria-label={`Your last turn: ${describeDelivery(delivery)}`}
          style={[styles.button, { backgroundColor: colors[background] }]}
          onPress={() => setOpenedTurnId(delivery.turnId)}
        >
          <Icon icon={CheckCheck} size={18} color={foreground} />
          <Text variant="label" color={foreground} maxFontSizeMultiplier={1.2} isTabular>
            {delivery.heardUserIds.length}/{countListeners(delivery)}
          </Text>
        </Touchable>
      )}
      <DeliverySheet
        delivery={delivery}
        loss={loss}
        isOpen={openedTurnId === delivery.turnId}
        onClose={() => setOpenedTurnId(undefined)}
      />
    </>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.md,
  },
}));
