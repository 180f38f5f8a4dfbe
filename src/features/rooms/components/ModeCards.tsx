import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { Room, RoomMode, TierLimits } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMainNavigation } from '../../../navigation/types';
import { makeStyles } from '../../../theme/theme';
import { ROOM_MODES } from '../../base/rooms/roomLabels';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { useToast } from '../../base/toast/useToast';

const MODES: RoomMode[] = ['walkie', 'podium', 'conference'];

type PaidMode = Exclude<RoomMode, 'walkie'>;

function isModeIncluded(limits: TierLimits, mode: PaidMode): boolean {
  const capacities = { podium: limits.maxListeners, conference: limits.maxConferenceParticipants };
  return capacities[mode] > 0;
}

interface Props {
  /** The room being edited, whose owner's plan decides the available modes. */
  room?: Room;
  value: RoomMode;
  onChange: (mode: RoomMode) => void;
}

export function ModeCards({ room, value, onChange }: Props) {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const user = useCurrentUser();
  const { showMessage } = useToast();
  const limits = room?.limits ?? user.limits;
  const requestedMode = useRef<PaidMode>(undefined);

  // Completes the choice that led to Plans, once a purchase has made it available.
  useEffect(() => {
    if (requestedMode.current && isModeIncluded(limits, requestedMode.current)) {
      onChange(requestedMode.current);
      requestedMode.current = undefined;
    }
  }, [limits, onChange]);

  function selectMode(mode: RoomMode) {
    if (mode === 'walkie' || mode === room?.mode || isModeIncluded(limits, mode)) {
      onChange(mode);
    } else if (room && room.ownerId !== user.id) {
      showMessage(`The host’s plan doesn’t include ${ROOM_MODES[mode].label} rooms.`);
    } else {
      requestedMode.current = mode;
      navigation.navigate('Plans', { reason: mode });
    }
  }

  return (
    <View role="radiogroup" aria-label="Mode" style={styles.row}>
      {MODES.map(mode => {
        const { label, icon } = ROOM_MODES[mode];
        const planLabel = mode === 'walkie' ? 'Free' : 'Pro';
        const isSelected = mode === value;
        const color = isSelected ? 'primary' : 'onSurface';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={`${label}, ${planLabel}`}
            aria-checked={isSelected}
            onPress={() => selectMode(mode)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
            <Badge label={planLabel} tone={isSelected ? 'primary' : 'neutral'} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, raisedSurface, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    ...raisedSurface,
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
  },
  selectedCard: { paddingVertical: spacing.md - 1, borderWidth: 2, borderColor: colors.primary },
}));
