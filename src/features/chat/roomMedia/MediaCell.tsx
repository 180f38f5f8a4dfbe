import { StyleSheet, View } from 'react-native';

import type { Message } from '../../../api/generated';
import { useAppDispatch } from '../../../app/redux';
import { Touchable } from '../../../components/Touchable';
import { makeStyles } from '../../../theme/theme';
import type { Attachment } from '../../base/files/toStoredFile';
import { PhotoThumbnail } from '../components/PhotoThumbnail';
import { VideoThumbnail } from '../components/VideoThumbnail';
import { findPoster, isVideo } from '../lib/attachments';
import { describeAuthor } from '../lib/chatLabels';
import { playbackToggled } from '../playback/attachmentPlaybackSlice';

export const COLUMN_COUNT = 3;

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

const useStyles = makeStyles(({ colors, radius }) => ({
  cell: { width: `${100 / COLUMN_COUNT}%`, aspectRatio: 1, padding: 2 },
  tile: {
    flex: 1,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
}));
