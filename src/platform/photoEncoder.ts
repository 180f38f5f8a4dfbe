import type { LocalFile } from './files';

export interface PhotoEncoder {
  /** Writes an upright copy without metadata to a temporary file, which the caller deletes. */
  reencodePhoto(photo: LocalFile): Promise<{ uri: string; width: number; height: number }>;
}
