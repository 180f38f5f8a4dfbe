import ScreenShare from 'lucide-react-native/icons/screen-share';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import type { CallParticipant } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { ZoomableView } from '../../../components/ZoomableView';
import { makeStyles, useTheme } from '../../../theme/theme';
import { selectIsVideoPlaying, selectOwnParticipant } from '../callSelectors';
import { screenShareStopped, videoRequested } from '../callSlice';
import { RemoteVideo } from './RemoteVideo';

interface NoticeProps {
  icon: ReactNode;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

function ScreenNotice({ icon, title, message, action }: NoticeProps) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      {icon}
      <Text variant="heading" align="center" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
      >
        {message}
      </Text>
      <Button {...action} variant="secondary" size="compact" style={styles.noticeButton} />
    </View>
  );
}

/** Showing the capture itself would nest the screen in itself. */
function OwnScreenNotice({ isFull }: { isFull: boolean }) {
  const dispatch = useAppDispatch();
  return (
    <ScreenNotice
      icon={<Icon icon={ScreenShare} size={32} color="transmit" />}
      title="You’re sharing your screen"
      message={
        isFull
          ? 'The audience is too large for everyone to see it. A PDF reaches them all.'
          : 'Others can see your notifications too.'
      }
      action={{ label: 'Stop sharing', onPress: () => dispatch(screenShareStopped()) }}
    />
  );
}

function ViewerLimitNotice() {
  const dispatch = useAppDispatch();
  const subscriptions = useAppSelector(state => state.call.subscriptions);
  return (
    <ScreenNotice
      icon={<Icon icon={Users} size={32} color="onSurfaceVariant" />}
      title="Too many people are watching"
      message="You can’t see the screen right now, but you’ll still hear everything."
      action={{ label: 'Try again', onPress: () => dispatch(videoRequested(subscriptions)) }}
    />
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
  const isFull = useAppSelector(
    state =>
      state.call.isScreenFull &&
      !selectIsVideoPlaying(state, { senderId: sharer.id, kind: 'screen' }),
  );

  if (isOwn || isFull) {
    return (
      <View style={[styles.frame, style]}>
        {isOwn ? <OwnScreenNotice isFull={isFull} /> : <ViewerLimitNotice />}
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
