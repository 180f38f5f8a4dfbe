import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch } from '../../../app/redux';
import { FullScreenModal } from '../../../components/FullScreenModal';
import { IconButton } from '../../../components/IconButton';
import { Slider } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import { darkTheme, makeStyles, ThemeContext } from '../../../theme/theme';
import { formatDuration, formatFileSize, formatPercent } from '../../../utils/format';
import { useAttachmentDownload } from '../../base/files/useAttachmentDownload';
import { hasFailed, type Track, trackClosed } from './attachmentPlaybackSlice';
import { PlayButton } from './PlaybackControls';
import { TrackPlayer } from './TrackPlayer';
import { useAttachmentPlayback } from './useAttachmentPlayback';

export function VideoViewer({ track }: { track: Track }) {
  const { file } = track;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const playback = useAttachmentPlayback(file);
  const [downloadFraction, setDownloadFraction] = useState(0);
  const [shareError, setShareError] = useState<string>();
  const { shareAttachment } = useAttachmentDownload(setShareError);
  const closeViewer = () => dispatch(trackClosed());
  const time = `${formatDuration(playback.positionSec)} / ${formatDuration(playback.durationSec)}`;
  const isLoading = track.status === 'loading';
  const notice = isLoading
    ? `Loading ${formatPercent(downloadFraction)} of ${formatFileSize(file.sizeBytes)}`
    : (playback.notice ?? shareError);

  return (
    <FullScreenModal onClose={closeViewer}>
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView
        style={[
          styles.viewer,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        {!hasFailed(track) && (
          <TrackPlayer track={track} onDownloadProgress={setDownloadFraction} />
        )}
        <View style={styles.header}>
          <IconButton icon={X} label="Close video" variant="overlay" onPress={closeViewer} />
          {'url' in file && (
            <IconButton
              icon={Share2}
              label="Share video"
              variant="overlay"
              disabled={isLoading || track.status === 'downloadFailed'}
              onPress={() => shareAttachment(file)}
            />
          )}
        </View>
        {notice && (
          <Text role="status" variant="label" color="onMedia" isTabular style={styles.notice}>
            {notice}
          </Text>
        )}
        <View style={styles.controls}>
          <PlayButton playback={playback} variant="overlay" />
          <View style={styles.slider}>
            <ThemeContext value={darkTheme}>
              <Slider
                label="Playback position"
                valueText={time}
                value={playback.positionSec}
                min={0}
                max={playback.durationSec || 1}
                step={1}
                onChange={playback.seekTo}
              />
            </ThemeContext>
          </View>
          <Text variant="label" color="onMedia" isTabular maxFontSizeMultiplier={1.4}>
            {time}
          </Text>
        </View>
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  viewer: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.mediaBackground },
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
  notice: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.mediaOverlay,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaOverlay,
  },
  slider: { flex: 1 },
}));
