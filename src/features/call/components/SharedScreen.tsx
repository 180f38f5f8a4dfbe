import RefreshCw from 'lucide-react-native/icons/refresh-cw';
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
import { selectIsVideoPlaying, selectOwnParticipant, selectStillUri } from '../callSelectors';
import { screenShareStopped } from '../callSlice';
import { RemoteVideo } from './RemoteVideo';
import { ScreenStill } from './ScreenStill';
import { TileLabel } from './TileLabel';

/** Showing the capture itself would nest the screen in itself. */
function OwnScreenNotice() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isFull = useAppSelector(state => state.call.isScreenFull);
  return (
    <View style={styles.notice}>
      <Icon icon={ScreenShare} size={32} color="transmit" />
      <Text variant="heading" align="center" maxFontSizeMultiplier={1.3}>
        You’re sharing your screen
      </Text>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
      >
        {isFull
          ? 'Some listeners get still pictures, so pause on each thing you show.'
          : 'Others can see your notifications too.'}
      </Text>
      <Button
        label="Stop sharing"
        variant="secondary"
        size="compact"
        maxFontSizeMultiplier={1.3}
        onPress={() => dispatch(screenShareStopped())}
        style={styles.noticeButton}
      />
    </View>
  );
}

function RemoteScreen({ sharer }: { sharer: CallParticipant }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const source = { senderId: sharer.id, kind: 'screen' } as const;
  const isWeak = useAppSelector(state => selectOwnParticipant(state)?.hasWeakConnection);
  const isPlaying = useAppSelector(state => selectIsVideoPlaying(state, source));
  const isFull = useAppSelector(state => state.call.isScreenFull);
  const stillUri = useAppSelector(state => selectStillUri(state, sharer.id));
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasPicture, setHasPicture] = useState(false);
  if (isPlaying && !hasPicture) {
    setHasPicture(true);
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`${sharer.displayName}’s screen`}
        style={styles.screen}
      >
        <ZoomableView aspectRatio={aspectRatio}>
          <RemoteVideo
            source={source}
            fit="contain"
            // Between video and stills, the previous picture stays until the next one shows.
            isUncovered={hasPicture && (isFull || stillUri !== undefined)}
            onResize={({ width, height }) => setAspectRatio(width / height || 1)}
          >
            <View style={styles.notice}>
              <ActivityIndicator color={colors.onSurfaceVariant} />
              <Text variant="caption" color="onSurfaceVariant" align="center">
                {isWeak && !isFull
                  ? 'Your connection is too weak to show the screen. You’ll still hear everyone.'
                  : `Loading ${sharer.displayName}’s screen…`}
              </Text>
            </View>
          </RemoteVideo>
          {stillUri && (
            <ScreenStill
              uri={stillUri}
              onLoad={({ width, height }) => {
                setAspectRatio(width / height);
                setHasPicture(true);
              }}
            />
          )}
        </ZoomableView>
      </View>
      {stillUri && (
        <TileLabel name="Still picture · updates itself">
          <Icon icon={RefreshCw} size={14} color="onMedia" />
        </TileLabel>
      )}
    </>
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

  if (isOwn) {
    return (
      <View style={[styles.frame, style]}>
        <OwnScreenNotice />
      </View>
    );
  }
  return (
    <View style={[styles.frame, styles.letterbox, style]}>
      <RemoteScreen key={sharer.id} sharer={sharer} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  frame: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  letterbox: { backgroundColor: colors.surfaceVariant },
  screen: { flex: 1 },
  noticeButton: { marginTop: spacing.sm },
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
}));
