import ScreenShare from 'lucide-react-native/icons/screen-share';
import { useState } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import type { CallParticipant } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { ZoomableView } from '../../../components/ZoomableView';
import { makeStyles, useTheme } from '../../../theme/theme';
import { selectOwnParticipant } from '../callSelectors';
import { screenShareStopped } from '../callSlice';
import { RemoteVideo } from './RemoteVideo';

/** Showing the capture itself would nest the screen in itself. */
function OwnScreenNotice() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.notice}>
      <Icon icon={ScreenShare} size={32} color="transmit" />
      <Text variant="heading" align="center" maxFontSizeMultiplier={1.3}>
        You’re sharing your screen
      </Text>
      <Text variant="caption" color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.3}>
        Others can see your notifications too.
      </Text>
      <Button
        label="Stop sharing"
        variant="secondary"
        size="compact"
        onPress={() => dispatch(screenShareStopped())}
        style={styles.stopButton}
      />
    </View>
  );
}

function RemoteScreen({ sharer }: { sharer: CallParticipant }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isWeak = useAppSelector(state => selectOwnParticipant(state)?.hasWeakConnection);
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <View accessible role="img" aria-label={`${sharer.displayName}’s screen`} style={styles.screen}>
      <ZoomableView aspectRatio={aspectRatio}>
        <RemoteVideo
          source={{ senderId: sharer.id, kind: 'screen' }}
          fit="contain"
          onResize={({ width, height }) => setAspectRatio(width / height || 1)}
        >
          <View style={styles.notice}>
            <ActivityIndicator color={colors.onSurfaceVariant} />
            <Text variant="caption" color="onSurfaceVariant" align="center">
              {isWeak
                ? 'Your connection is too weak to show the screen. You’ll still hear everyone.'
                : `Loading ${sharer.displayName}’s screen…`}
            </Text>
          </View>
        </RemoteVideo>
      </ZoomableView>
    </View>
  );
}

/** The zoomable screen of `sharer`, which the parent requests with `useVideoSubscriptions`. */
export function SharedScreen({
  sharer,
  style,
}: {
  sharer: CallParticipant;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  const isOwn = useAppSelector(state => state.account.user?.id === sharer.id);
  return (
    <View style={[styles.frame, !isOwn && styles.letterbox, style]}>
      {isOwn ? <OwnScreenNotice /> : <RemoteScreen key={sharer.id} sharer={sharer} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  frame: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  letterbox: { backgroundColor: colors.surfaceVariant },
  screen: { flex: 1 },
  stopButton: { marginTop: spacing.sm },
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
}));
