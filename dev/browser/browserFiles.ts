import type { FileSystem, FileUi, LocalFile } from '../../src/platform/files';
import type { PhotoPicker } from '../../src/platform/photoPicker';
import { loadVideo } from './browserVideoFiles';

const ACCEPTED_TYPES = { allFiles: '', pdf: 'application/pdf', audio: 'audio/*' };

function toLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mime: file.type, sizeBytes: file.size };
}

function openFileDialog(accept: string, maxCount: number): Promise<LocalFile[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.multiple = maxCount > 1;
    input.onchange = () => resolve(Array.from(input.files ?? [], toLocalFile).slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function saveFile({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return Promise.resolve();
}

/** A browser saves the file where a phone opens its viewer or its share sheet. */
export const browserFileUi: FileUi = {
  pickFiles: ({ type, allowsMultiple }) =>
    openFileDialog(ACCEPTED_TYPES[type], allowsMultiple ? Infinity : 1),
  deletePickedCopy: ({ uri }) => URL.revokeObjectURL(uri),
  openFile: file => saveFile(file).then(() => true),
  shareFile: saveFile,
};

export const browserPhotoPicker: PhotoPicker = {
  pickPhotos: ({ maxCount }) => openFileDialog('image/*', maxCount),

  async pickVideos({ maxCount }) {
    const files = await openFileDialog('video/*', maxCount);
    const videos = await Promise.all(files.map(({ uri }) => loadVideo(uri).catch(() => null)));
    return files.map((file, index) => ({ ...file, durationSec: videos[index]?.duration }));
  },
};

export const browserFileSystem: FileSystem = {
  async createFormDataPart({ uri, name, mime }) {
    const response = await fetch(uri);
    // React Native's FormData encodes the name in the same way.
    return new File([await response.blob()], encodeURIComponent(name), { type: mime });
  },

  async readAsBase64({ uri }) {
    const response = await fetch(uri);
    const reader = new FileReader();
    reader.readAsDataURL(await response.blob());
    await new Promise(resolve => reader.addEventListener('loadend', resolve));
    return (reader.result as string).split(',')[1] ?? '';
  },
};
