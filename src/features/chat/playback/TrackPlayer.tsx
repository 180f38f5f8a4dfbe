import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDependencies } from '../../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import type { AudioPlayerHandle, AudioPlayerProps } from '../../../platform/audioPlayer';
import { selectAudibleRoomId } from '../../base/mediaSession/mediaSessionSlice';
import { isVideo, isVoiceMessage } from '../lib/attachments';
import { selectHasLiveAudio } from '../liveAudioSelectors';
import { selectVoiceRate, type Track, trackChanged } from './attachmentPlaybackSlice';
import { loadLocalCopy } from './loadLocalCopy';

interface Props {
  track: Track;
  onDownloadProgress?: (fraction: number) => void;
}

/** Plays the phone's copy of one file, after downloading it once. Another file needs another `key`. */
export function TrackPlayer({ track, onDownloadProgress }: Props) {
  const { file, seekTarget } = track;
  const dispatch = useAppDispatch();
  const { audioPlayer, videoFiles } = useDependencies().services;
  const { Player } = isVideo(file) ? videoFiles : audioPlayer;
  const playerRef = useRef<AudioPlayerHandle>(null);
  const [source, setSource] = useState<AudioPlayerProps['source']>();
  const hasLiveAudio = useAppSelector(selectHasLiveAudio);
  const isRoomAudible = Boolean(useAppSelector(selectAudibleRoomId));
  const voiceRate = useAppSelector(selectVoiceRate);
  const isLoaded = track.status === 'loaded';
  const updateTrack = (changes: Partial<Track>) => void dispatch(trackChanged(changes));

  const loadSource = useEffectEvent(async (signal: AbortSignal) => {
    const copy = await dispatch(loadLocalCopy(file, { signal, onProgress: onDownloadProgress }));
    if (copy) {
      setSource({ uri: copy.uri, headers: {} });
    } else if (!signal.aborted) {
      updateTrack({ status: 'downloadFailed', isPlaying: false });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadSource(controller.signal);
    return () => controller.abort();
  }, []);

  useEffect(() => {
    if (isLoaded) {
      playerRef.current?.seekTo(seekTarget.positionSec);
    }
  }, [isLoaded, seekTarget]);

  if (!source) {
    return null;
  }
  return (
    <Player
      ref={playerRef}
      source={source}
      isPlaying={track.isPlaying && isLoaded && !hasLiveAudio}
      rate={isVoiceMessage(file) ? voiceRate : 1}
      isRoomAudible={isRoomAudible}
      onLoad={durationSec => updateTrack({ status: 'loaded', durationSec })}
      onProgress={positionSec => updateTrack({ positionSec })}
      onInterruption={() => updateTrack({ isPlaying: false })}
      onEnd={() =>
        updateTrack({ isPlaying: false, positionSec: 0, seekTarget: { positionSec: 0 } })
      }
      onError={() => updateTrack({ status: 'unplayable', isPlaying: false })}
    />
  );
}
