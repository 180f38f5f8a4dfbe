import type { PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { VideoSource } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { useAppSelector } from '../../../app/redux';
import type { VideoViewProps } from '../../../platform/webRtc';
import { makeStyles } from '../../../theme/theme';
import { selectIsVideoPlaying, selectSlotIndex } from '../callSelectors';

const FADE_DURATION_MS = 200;

interface Props extends Pick<VideoViewProps, 'fit' | 'onResize'> {
  source: VideoSource;
  /** Keeps the cover away while the slot is stopped, which leaves its last frame in view. */
  isUncovered?: boolean;
}

/**
 * Fills its parent with a source that `useVideoSubscriptions` has requested. `children` cover the
 * video until the relay confirms the source, because a slot shows its previous sender until then.
 */
export function RemoteVideo({
  source,
  isUncovered = false,
  children,
  ...props
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const { media, services } = useDependencies();
  const { VideoView } = services.webRtc;
  const slotIndex = useAppSelector(state => selectSlotIndex(state, source));
  const isPlaying = useAppSelector(state => selectIsVideoPlaying(state, source));
  const stream = slotIndex === undefined ? undefined : media.slotStreams[slotIndex];
  const isCoverHidden = isPlaying || isUncovered;
  const coverStyle = useAnimatedStyle(() => ({
    opacity: isCoverHidden ? withTiming(0, { duration: FADE_DURATION_MS }) : 1,
  }));

  return (
    <>
      {stream && <VideoView stream={stream} {...props} />}
      <Animated.View
        testID="video-cover"
        aria-hidden={isCoverHidden}
        style={[styles.cover, coverStyle]}
      >
        {children}
      </Animated.View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
