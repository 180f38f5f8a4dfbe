import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import { useAppDispatch } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { MenuSheet } from '../../../components/MenuSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { describeExpiry, type Sharing } from '../../base/rooms/locationSharing';
import { changeSharingDuration } from '../mapThunks';

const DURATIONS = [
  { title: 'For 1 hour', icon: Timer, hours: 1 },
  { title: 'For 8 hours', icon: Clock, hours: 8 },
  { title: 'Until I turn it off', icon: InfinityIcon, hours: null },
];

/** Says when sharing ends, and changes that. */
export function DurationButton({ roomId, sharing }: { roomId: string; sharing: Sharing }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`Sharing until ${describeExpiry(sharing)}`}
        accessibilityHint="Changes how long you share your location"
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="label" color="primary" maxFontSizeMultiplier={1.4} style={styles.label}>
          Until {describeExpiry(sharing)}
        </Text>
        <Icon icon={ChevronDown} size={16} color="primary" />
      </Touchable>
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Share my location"
        message="When the time is up, you disappear from this room’s map."
        items={DURATIONS.map(({ hours, ...item }) => ({
          ...item,
          onPress: () => dispatch(changeSharingDuration(roomId, hours)),
        }))}
      />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  // The margin leaves the height of one line of text, so the panel does not move when sharing starts.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 13,
    marginVertical: -13,
  },
  label: { flexShrink: 1 },
}));
