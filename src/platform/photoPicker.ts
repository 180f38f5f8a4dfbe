import type { LocalFile } from './files';

export interface PhotoPickerOptions {
  source: 'library' | 'camera';
  maxCount: number;
  /** Longer edges are scaled down to this size. */
  maxSizePx: number;
}

export interface PickedFile extends LocalFile {
  durationSec?: number;
}

export interface PhotoPicker {
  /** Resolves with no photos when the user cancels. Rejects with `PermissionDeniedError`. */
  pickPhotos(options: PhotoPickerOptions): Promise<LocalFile[]>;
  /** The same for videos. */
  pickVideos(options: Omit<PhotoPickerOptions, 'maxSizePx'>): Promise<PickedFile[]>;
}
