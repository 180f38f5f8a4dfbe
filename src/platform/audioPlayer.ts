import type { ComponentType, Ref } from 'react';

export interface AudioPlayerHandle {
  seekTo(positionSec: number): void;
}

export interface AudioPlayerProps {
  ref: Ref<AudioPlayerHandle>;
  source: { uri: string; headers: Record<string, string> };
  isPlaying: boolean;
  rate: number;
  /** While true, the room owns the audio session and the audio focus. */
  isRoomAudible: boolean;
  onLoad: (durationSec: number) => void;
  onProgress: (positionSec: number) => void;
  /** The system paused playback, as when headphones are unplugged. */
  onInterruption: () => void;
  onEnd: () => void;
  onError: () => void;
}

export interface AudioPlayer {
  /** Streams `source` while it is mounted, and draws nothing. */
  Player: ComponentType<AudioPlayerProps>;
  /** While this is mounted, a `Player` that unmounts leaves the audio session active. */
  IdlePlayer: ComponentType;
}
