import type { MediaFile, RecordingExport } from '../../../api/generated';

export function toExportFile({ url, name, sizeBytes }: RecordingExport): MediaFile {
  return {
    url,
    name,
    sizeBytes,
    mime: 'application/zip',
    thumbnailUrl: null,
    width: null,
    height: null,
  };
}
