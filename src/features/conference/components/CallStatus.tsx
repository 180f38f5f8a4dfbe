import { View } from 'react-native';

import { type RootState, useAppSelector } from '../../../app/redux';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { selectIsMediaConnected } from '../../base/mediaSession/mediaSessionSlice';
import { selectOwnParticipant } from '../../call/callSelectors';

function selectStatusMessage(state: RootState): string | undefined {
  const participant = selectOwnParticipant(state);
  if (!selectIsMediaConnected(state)) {
    return participant ? 'Reconnecting. Nobody can see or hear you.' : 'Joining…';
  }
  if (state.mediaSession.isInterrupted) {
    return 'Your microphone is paused during your phone call.';
  }
  return participant?.hasWeakConnection ? 'Weak connection. Video is reduced.' : undefined;
}

/** Floats over the tiles, so that a passing condition does not move them. */
export function CallStatus() {
  const styles = useStyles();
  const message = useAppSelector(selectStatusMessage);
  return (
    <View role="status" aria-live="polite" style={styles.bounds}>
      {message && (
        <View style={styles.pill}>
          <Text variant="label" color="warning" align="center" maxFontSizeMultiplier={1.4}>
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  bounds: {
    position: 'absolute',
    top: spacing.md,
    // Clear of the buttons in a tile's corners.
    left: MIN_TOUCH_SIZE + spacing.xl,
    right: MIN_TOUCH_SIZE + spacing.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.warningContainer,
  },
}));
