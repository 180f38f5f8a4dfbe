import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatDuration, formatFileSize } from '../../../utils/format';
import type { Attachment } from '../../base/files/toStoredFile';
import { PhotoThumbnail } from './PhotoThumbnail';

interface Props {
  video: Attachment;
  poster: Attachment | undefined;
  isCompact?: boolean;
}

/** Fills its parent. */
export function VideoThumbnail({ video, poster, isCompact }: Props) {
  const styles = useStyles();
  const durationMs = poster?.role?.durationMs;
  const size = formatFileSize(video.sizeBytes);
  const labels = durationMs ? [formatDuration(durationMs / 1000), size] : [size];

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      {poster && <PhotoThumbnail photo={poster} style={StyleSheet.absoluteFill} />}
      {!isCompact && (
        <View style={styles.playIcon}>
          <Icon icon={Play} size={24} color="onMedia" />
        </View>
      )}
      <View style={styles.badge}>
        {isCompact && <Icon icon={Play} size={10} color="onMedia" />}
        <Text variant="micro" color="onMedia" isTabular maxFontSizeMultiplier={1.2}>
          {isCompact ? labels[0] : labels.join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mediaBackground,
  },
  playIcon: { padding: 14, borderRadius: radius.pill, backgroundColor: colors.mediaOverlay },
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
