import type { ComponentType } from 'react';

import type { AudioPlayerProps } from './audioPlayer';
import type { LocalFile } from './files';

export interface VideoFiles {
  /** Fills its parent with the picture, and draws no controls. */
  Player: ComponentType<AudioPlayerProps>;
  /** Saves the first frame as a temporary JPEG. Rejects if the video cannot be decoded. */
  createThumbnail(uri: string, maxWidthPx: number): Promise<Pick<LocalFile, 'uri' | 'sizeBytes'>>;
}
