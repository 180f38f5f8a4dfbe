import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { AudioPlayer, AudioPlayerProps } from '../../src/platform/audioPlayer';

/** An audio element cannot send headers, so the preview downloads the whole file first. */
async function fetchObjectUrl({ uri, headers }: AudioPlayerProps['source']): Promise<string> {
  const response = await fetch(uri, { headers });
  return URL.createObjectURL(await response.blob());
}

function Player({
  ref,
  source,
  isPlaying,
  rate,
  onLoad,
  onProgress,
  onInterruption,
  onEnd,
  onError,
}: AudioPlayerProps) {
  const audioRef = useRef<HTMLAudioElement>(null);
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);
  const reportInterruption = useEffectEvent(onInterruption);

  useImperativeHandle(ref, () => ({
    seekTo(positionSec) {
      if (audioRef.current) {
        audioRef.current.currentTime = positionSec;
      }
    },
  }));

  useEffect(() => {
    fetchObjectUrl(source).then(setObjectUrl, () => reportError());
  }, [source]);

  useEffect(() => {
    const audio = audioRef.current;
    if (audio && objectUrl && isPlaying) {
      audio.playbackRate = rate;
      audio.play().catch(() => reportInterruption());
    } else {
      audio?.pause();
    }
  }, [isPlaying, objectUrl, rate]);

  return (
    <audio
      ref={audioRef}
      data-testid="recording-audio"
      src={objectUrl}
      onLoadedMetadata={onLoad}
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}

export const browserAudioPlayer: AudioPlayer = { Player, IdlePlayer: () => null };
