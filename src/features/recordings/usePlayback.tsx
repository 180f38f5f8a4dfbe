import { useMemo, useRef, useState } from 'react';
import { clamp } from 'react-native-reanimated';

import { useDependencies } from '../../app/dependencies';
import { useAppSelector } from '../../app/redux';
import type { AudioPlayerHandle } from '../../platform/audioPlayer';
import { selectAudibleRoomId } from '../base/mediaSession/mediaSessionSlice';

const RATES = [1, 1.25, 1.5, 2, 0.75];

export interface Playback {
  status: 'loading' | 'loaded' | 'failed';
  isPlaying: boolean;
  positionSec: number;
  rate: number;
  togglePlaying: () => void;
  seekTo: (positionSec: number) => void;
  playFrom: (positionSec: number) => void;
  selectNextRate: () => void;
}

/** The caller must render `playerElement`. */
export function usePlayback(mediaUrl: string, durationSec: number) {
  const { http, services } = useDependencies();
  const source = useMemo(() => http.getFileSource(mediaUrl), [http, mediaUrl]);
  const isRoomAudible = Boolean(useAppSelector(selectAudibleRoomId));
  const playerRef = useRef<AudioPlayerHandle>(null);
  const [status, setStatus] = useState<Playback['status']>('loading');
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const [rate, setRate] = useState(1);

  function seekTo(targetSec: number) {
    const nextPositionSec = clamp(targetSec, 0, durationSec);
    playerRef.current?.seekTo(nextPositionSec);
    setPositionSec(nextPositionSec);
  }

  function startPlaying() {
    setIsPlaying(true);
    if (status === 'failed') {
      setStatus('loading');
    }
  }

  function playFrom(targetSec: number) {
    seekTo(targetSec);
    startPlaying();
  }

  function togglePlaying() {
    if (isPlaying) {
      setIsPlaying(false);
    } else if (positionSec >= durationSec) {
      playFrom(0);
    } else {
      startPlaying();
    }
  }

  const playback: Playback = {
    status,
    isPlaying,
    positionSec,
    rate,
    togglePlaying,
    seekTo,
    playFrom,
    selectNextRate: () => setRate(RATES[RATES.indexOf(rate) + 1] ?? 1),
  };

  // A failed player is unmounted, so that the next play loads the file again.
  const playerElement = status !== 'failed' && (
    <services.audioPlayer.Player
      ref={playerRef}
      source={source}
      isPlaying={isPlaying && status === 'loaded'}
      rate={rate}
      isRoomAudible={isRoomAudible}
      onLoad={() => {
        setStatus('loaded');
        seekTo(positionSec);
      }}
      onProgress={setPositionSec}
      onInterruption={() => setIsPlaying(false)}
      onEnd={() => {
        setIsPlaying(false);
        setPositionSec(durationSec);
      }}
      onError={() => {
        setIsPlaying(false);
        setStatus('failed');
      }}
    />
  );

  return { playback, playerElement };
}
