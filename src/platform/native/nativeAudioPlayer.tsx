import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

import type { AudioPlayer, AudioPlayerProps } from '../audioPlayer';

export function NativePlayer({
  ref,
  source,
  isPlaying,
  rate,
  isRoomAudible,
  onLoad,
  onProgress,
  onInterruption,
  onEnd,
  onError,
  hasPicture = false,
}: AudioPlayerProps & { hasPicture?: boolean }) {
  const videoRef = useRef<VideoRef>(null);
  useImperativeHandle(ref, () => ({ seekTo: positionSec => videoRef.current?.seek(positionSec) }));

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={!isPlaying}
      rate={rate}
      disableFocus={isRoomAudible}
      ignoreSilentSwitch="ignore"
      playInBackground={!hasPicture}
      playWhenInactive
      onLoad={({ duration }) => onLoad(duration)}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onAudioBecomingNoisy={onInterruption}
      onAudioFocusChanged={({ hasAudioFocus }) => !hasAudioFocus && onInterruption()}
      onEnd={onEnd}
      onError={onError}
      resizeMode="contain"
      style={hasPicture ? StyleSheet.absoluteFill : styles.hidden}
    />
  );
}

/** On iOS, react-native-video deactivates the audio session when its last view unmounts, whatever its settings. */
function IdlePlayer() {
  return Platform.OS === 'ios' ? <Video paused style={styles.hidden} /> : null;
}

export const nativeAudioPlayer: AudioPlayer = { Player: NativePlayer, IdlePlayer };

const styles = StyleSheet.create({ hidden: { position: 'absolute', width: 0, height: 0 } });
