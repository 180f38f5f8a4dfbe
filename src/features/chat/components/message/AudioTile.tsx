import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import { formatDuration, formatFileSize } from '../../../../utils/format';
import type { Attachment } from '../../../base/files/toStoredFile';
import { useAttachmentDownload } from '../../../base/files/useAttachmentDownload';
import { useToast } from '../../../base/toast/useToast';
import { describeAttachment, isVoiceMessage } from '../../lib/attachments';
import { nextVoiceRateSelected, selectVoiceRate } from '../../playback/attachmentPlaybackSlice';
import { PlayButton, SeekBar } from '../../playback/PlaybackControls';
import {
  type AttachmentPlayback,
  useAttachmentPlayback,
} from '../../playback/useAttachmentPlayback';
import { useVoicePrefetch } from '../../playback/useVoicePrefetch';
import { getBubbleColors } from './bubbleTheme';

function describeProgress({ file, isLoading, positionSec, durationSec }: AttachmentPlayback) {
  if (isLoading) {
    return 'Loading…';
  }
  if (durationSec === 0) {
    return formatFileSize(file.sizeBytes);
  }
  const duration = formatDuration(Math.max(1, durationSec));
  return positionSec > 0 ? `${formatDuration(positionSec)} / ${duration}` : duration;
}

/** The inline player of a voice message or an audio file. */
export function AudioTile({ file, isOwn }: { file: Attachment; isOwn: boolean }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const playback = useAttachmentPlayback(file);
  const voiceRate = useAppSelector(selectVoiceRate);
  const { progress, shareAttachment } = useAttachmentDownload(useToast().showMessage);
  const colors = getBubbleColors(isOwn);
  const isVoice = isVoiceMessage(file);
  // Another app may play what this one cannot, so Share replaces the rate.
  const hasRateButton = isVoice && !playback.isUnplayable;
  useVoicePrefetch(file);

  return (
    <View style={styles.row}>
      <PlayButton playback={playback} variant={isOwn ? 'tonal' : 'primary'} />
      <View style={styles.track}>
        {!isVoice && (
          <Text variant="label" color={colors.text} numberOfLines={1} style={styles.name}>
            {file.name}
          </Text>
        )}
        <SeekBar playback={playback} isOwn={isOwn} />
        <Text variant="micro" color={colors.secondary} isTabular style={!isVoice && styles.size}>
          {playback.notice ?? describeProgress(playback)}
        </Text>
      </View>
      {hasRateButton && (
        <Touchable
          aria-label={`Playback speed ${voiceRate}×`}
          onPress={() => dispatch(nextVoiceRateSelected())}
          style={styles.action}
        >
          <Text variant="micro" color="primary" maxFontSizeMultiplier={1.3} style={styles.rate}>
            {voiceRate}×
          </Text>
        </Touchable>
      )}
      {!hasRateButton && 'url' in file && (
        <Touchable
          aria-label={`Share ${describeAttachment(file)}`}
          disabled={progress !== null}
          onPress={() => shareAttachment(file)}
          style={styles.action}
        >
          <Icon icon={Share2} size={18} color={colors.secondary} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1, marginLeft: 10, marginRight: spacing.xs },
  name: { marginBottom: -6 },
  size: { marginTop: -6 },
  action: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rate: {
    minWidth: 34,
    paddingVertical: 3,
    textAlign: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
    overflow: 'hidden',
  },
}));
