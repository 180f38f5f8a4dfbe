import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import { type RootState, useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { StatusDot } from '../../../components/StatusDot';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TONES } from '../../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles, useTheme } from '../../../theme/theme';
import { describeExpiry } from '../../base/rooms/locationSharing';
import { useRoom } from '../../base/rooms/RoomContext';
import { selectSharing, selectSharingWarning } from '../mapSelectors';
import { SharingSheet } from './SharingSheet';

const STATUSES = {
  off: { text: 'Share location', tone: 'primary' },
  approx: { text: 'Live · approx.', tone: 'receive' },
  exact: { text: 'Live · exact', tone: 'receive' },
  locating: { text: 'Finding you…', tone: 'neutral' },
  queued: { text: 'Not sent yet', tone: 'warning' },
  paused: { text: 'Paused', tone: 'warning' },
} as const;

function selectStatus(state: RootState, roomId: string): keyof typeof STATUSES {
  const warning = selectSharingWarning(state, roomId);
  if (warning) {
    return warning === 'stopQueued' || warning === 'changeQueued' ? 'queued' : 'paused';
  }
  const { mode } = selectSharing(state, roomId);
  return mode === 'off' || state.map.position ? mode : 'locating';
}

/** Says what the room sees of the user and until when, and opens both settings. */
export function SharingButton() {
  const styles = useStyles();
  const { colors } = useTheme();
  const roomId = useRoom().id;
  const sharing = useAppSelector(state => selectSharing(state, roomId));
  const status = useAppSelector(state => selectStatus(state, roomId));
  const [isOpen, setIsOpen] = useState(false);
  const { text, tone } = STATUSES[status];
  const { foreground, background } = TONES[tone];
  const expiryText = sharing.mode === 'off' ? undefined : `Until ${describeExpiry(sharing)}`;

  return (
    <>
      <Touchable
        aria-label={['Share location', status === 'off' ? 'off' : text, expiryText]
          .filter(Boolean)
          .join(', ')}
        style={[styles.button, { backgroundColor: colors[background] }]}
        onPress={() => setIsOpen(true)}
      >
        {status !== 'off' && <StatusDot color={foreground} />}
        <View aria-live="polite" style={styles.texts}>
          <Text variant="label" color={foreground} maxFontSizeMultiplier={1.3}>
            {text}
          </Text>
          {expiryText ? (
            <Text variant="micro" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
              {expiryText}
            </Text>
          ) : null}
        </View>
        <Icon icon={ChevronDown} size={16} color={foreground} />
      </Touchable>
      <SharingSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    borderRadius: radius.pill,
  },
  texts: { flexShrink: 1 },
}));
