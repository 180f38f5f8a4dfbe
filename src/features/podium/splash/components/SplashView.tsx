import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { SplashKind } from '../../../../api/generated';
import { Text } from '../../../../components/Text';
import { useMeasuredSize } from '../../../../components/useMeasuredSize';
import { makeStyles } from '../../../../theme/theme';
import { useRoom } from '../../../base/rooms/RoomContext';
import { PodiumArtwork } from '../../components/PodiumArtwork';
import { SPLASH_IMAGE_FIELDS } from '../splashFields';
import { SplashImage } from './SplashImage';

const TEXTS = {
  opening: { label: 'Opening screen', greeting: 'Welcome to' },
  live: { label: 'Live now', greeting: 'Live now in' },
  closing: { label: 'Closing screen', greeting: 'Thanks for listening to' },
};
const MAX_LARGE_NAME_LENGTH = 24;
/** In a shorter frame, a third line of the name would touch the controls and the waveform. */
const MIN_HEIGHT_FOR_THREE_LINES = 230;

interface Props {
  /** `live` is for someone outside the audio of a running broadcast, and has no custom image. */
  kind: SplashKind | 'live';
  style?: StyleProp<ViewStyle>;
}

/** The room's own image, or the default design. `children` are controls for its top right corner. */
export function SplashView({ kind, style, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const { size, onLayout } = useMeasuredSize();
  const room = useRoom();
  const imageUrl = kind !== 'live' && room[SPLASH_IMAGE_FIELDS[kind]];

  return (
    <View onLayout={onLayout} style={[styles.frame, style]}>
      <View accessible role="img" aria-label={TEXTS[kind].label} style={styles.content}>
        {imageUrl ? (
          <SplashImage url={imageUrl} />
        ) : (
          <>
            <PodiumArtwork variant={kind} />
            <View style={styles.titles}>
              <Text variant="bodyStrong" color="onMedia" align="center" maxFontSizeMultiplier={1.3}>
                {TEXTS[kind].greeting}
              </Text>
              <Text
                variant={room.name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'display'}
                color="onMedia"
                align="center"
                numberOfLines={size.height < MIN_HEIGHT_FOR_THREE_LINES ? 2 : 3}
                maxFontSizeMultiplier={1.3}
              >
                {room.name}
              </Text>
            </View>
          </>
        )}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  frame: {
    minHeight: 190,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { position: 'absolute', inset: 0, justifyContent: 'center' },
  titles: { gap: spacing.xs, padding: spacing.xl },
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
}));
