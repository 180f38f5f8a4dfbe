import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { isVideo } from '../lib/attachments';
import { getAttachmentId, hasFailed, selectTrack, trackClosed } from './attachmentPlaybackSlice';
import { TrackPlayer } from './TrackPlayer';
import { VideoViewer } from './VideoViewer';

/** A screen that shows attachments renders one. Leaving that screen ends the playback. */
export function PlaybackOutlet() {
  const dispatch = useAppDispatch();
  const track = useAppSelector(selectTrack);
  const isFocused = useIsFocused();
  useFocusEffect(useCallback(() => () => void dispatch(trackClosed()), [dispatch]));

  if (!track || !isFocused) {
    return null;
  }
  const key = getAttachmentId(track.file);
  if (isVideo(track.file)) {
    return <VideoViewer key={key} track={track} />;
  }
  return hasFailed(track) ? null : <TrackPlayer key={key} track={track} />;
}
