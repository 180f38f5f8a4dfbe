import { StyleSheet } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { useAppDispatch } from '../../../../app/redux';
import { Touchable } from '../../../../components/Touchable';
import type { Attachment } from '../../../base/files/toStoredFile';
import { getAttachmentKind } from '../../lib/attachments';
import { playbackToggled } from '../../playback/attachmentPlaybackSlice';
import { VideoThumbnail } from '../VideoThumbnail';
import { AudioTile } from './AudioTile';
import { BUBBLE_RADIUS } from './bubbleTheme';
import { FileTile } from './FileTile';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

interface Props {
  file: Attachment;
  poster?: Attachment;
  isOwn: boolean;
  onLongPress?: () => void;
}

function getAspectRatio(poster: Attachment | undefined): number {
  return poster && 'url' in poster && poster.width && poster.height
    ? clamp(poster.width / poster.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO)
    : MAX_ASPECT_RATIO;
}

function VideoTile({ file, poster, onLongPress }: Props) {
  const dispatch = useAppDispatch();
  return (
    <Touchable
      aria-label={`Play ${file.name}`}
      onPress={() => dispatch(playbackToggled(file))}
      onLongPress={onLongPress}
      style={[styles.video, { aspectRatio: getAspectRatio(poster) }]}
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
  video: { marginHorizontal: -5, borderRadius: BUBBLE_RADIUS - 8, overflow: 'hidden' },
});
