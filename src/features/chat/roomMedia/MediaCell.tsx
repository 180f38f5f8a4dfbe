import { StyleSheet, View } from 'react-native';

import type { Message } from '../../../api/generated';
import { useAppDispatch } from '../../../app/redux';
import { Skeleton } from '../../../components/Skeleton';
import { Touchable } from '../../../components/Touchable';
import { makeStyles, useTheme } from '../../../theme/theme';
import type { Attachment } from '../../base/files/toStoredFile';
import { PhotoThumbnail } from '../components/PhotoThumbnail';
import { VideoThumbnail } from '../components/VideoThumbnail';
import { findPoster, isVideo } from '../lib/attachments';
import { describeAuthor } from '../lib/chatLabels';
import { playbackToggled } from '../playback/attachmentPlaybackSlice';

export const COLUMN_COUNT = 3;
/** Rounded down, so that a row of cells never exceeds 100% and wraps. */
const CELL_WIDTH = '33.33%';
const SKELETON_CELL_COUNT = 3 * COLUMN_COUNT;

interface Props {
  file: Attachment;
  message: Message;
  onOpenPhoto: () => void;
  onShowInChat: () => void;
}

/** A photo or video in the grid. */
export function MediaCell({ file, message, onOpenPhoto, onShowInChat }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`${isVideo(file) ? 'Video' : 'Photo'} from ${describeAuthor(message)}`}
        accessibilityHint="Hold to show it in the chat"
        onPress={isVideo(file) ? () => dispatch(playbackToggled(file)) : onOpenPhoto}
        onLongPress={onShowInChat}
        style={styles.tile}
      >
        {isVideo(file) ? (
          <VideoThumbnail video={file} poster={findPoster(message.attachments, file)} isCompact />
        ) : (
          <PhotoThumbnail photo={file} style={StyleSheet.absoluteFill} />
        )}
      </Touchable>
    </View>
  );
}

export function MediaGridSkeleton() {
  const styles = useStyles();
  const { radius } = useTheme();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.grid}>
      {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton height="100%" borderRadius={radius.md} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: CELL_WIDTH, aspectRatio: 1, padding: 2 },
  tile: {
    flex: 1,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
}));
