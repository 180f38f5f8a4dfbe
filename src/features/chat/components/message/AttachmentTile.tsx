import { StyleSheet } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { useAppDispatch } from '../../../../app/redux';
import { Touchable } from '../../../../components/Touchable';
import { spacing } from '../../../../theme/layout';
import type { Attachment } from '../../../base/files/toStoredFile';
import { getAttachmentKind } from '../../lib/attachments';
import { playbackToggled } from '../../playback/attachmentPlaybackSlice';
import { VideoThumbnail } from '../VideoThumbnail';
import { AudioTile } from './AudioTile';
import { BUBBLE_PADDING, BUBBLE_RADIUS, MEDIA_INSET } from './bubbleTheme';
import { FileTile } from './FileTile';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

interface Props {
  file: Attachment;
  poster?: Attachment;
  isOwn: boolean;
  /** Extends a video to the top edge of the bubble. */
  isFirstChild?: boolean;
  onLongPress?: () => void;
}

function getAspectRatio(poster: Attachment | undefined): number {
  return poster && 'url' in poster && poster.width && poster.height
    ? clamp(poster.width / poster.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO)
    : MAX_ASPECT_RATIO;
}

function VideoTile({ file, poster, isFirstChild, onLongPress }: Props) {
  const dispatch = useAppDispatch();
  return (
    <Touchable
      aria-label={`Play ${file.name}`}
      onPress={() => dispatch(playbackToggled(file))}
      onLongPress={onLongPress}
      style={[
        styles.video,
        isFirstChild && styles.firstChild,
        { aspectRatio: getAspectRatio(poster) },
      ]}
    >
      <VideoThumbnail video={file} poster={poster} />
    </Touchable>
  );
}

/** Any attachment but a photo. */
export function AttachmentTile(props: Props) {
  const kind = getAttachmentKind(props.file);
  if (kind === 'voice' || kind === 'audio') {
    return <AudioTile {...props} />;
  }
  return kind === 'video' ? <VideoTile {...props} /> : <FileTile {...props} />;
}

const styles = StyleSheet.create({
  video: {
    marginTop: 2,
    marginHorizontal: MEDIA_INSET - BUBBLE_PADDING,
    borderRadius: BUBBLE_RADIUS - MEDIA_INSET,
    overflow: 'hidden',
  },
  firstChild: { marginTop: MEDIA_INSET - spacing.sm },
});
