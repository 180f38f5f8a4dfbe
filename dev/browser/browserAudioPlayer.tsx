import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { AudioPlayer, AudioPlayerProps } from '../../src/platform/audioPlayer';

/** An audio element cannot send headers, so the preview downloads the whole file first. */
async function fetchObjectUrl({ uri, headers }: AudioPlayerProps['source']): Promise<string> {
  const response = await fetch(uri, { headers });
  return URL.createObjectURL(await response.blob());
}

const PICTURE_STYLE = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

export function BrowserPlayer({
  ref,
  source,
  isPlaying,
  rate,
  onLoad,
  onProgress,
  onInterruption,
  onEnd,
  onError,
  hasPicture = false,
}: AudioPlayerProps & { hasPicture?: boolean }) {
  const MediaElement = hasPicture ? 'video' : 'audio';
  const audioRef = useRef<HTMLVideoElement>(null);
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
    <MediaElement
      ref={audioRef}
      data-testid="recording-audio"
      src={objectUrl}
      style={hasPicture ? PICTURE_STYLE : undefined}
      onLoadedMetadata={event => onLoad(event.currentTarget.duration)}
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}

export const browserAudioPlayer: AudioPlayer = { Player: BrowserPlayer, IdlePlayer: () => null };
