import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, StoredFile } from '../files';

const DIRECTORY_NAME = 'attachments';
/** At up to 4 bytes each, this stays within the file system's 255 bytes. */
const MAX_NAME_CODE_POINT_COUNT = 60;

/** Each file has a directory of its own, so that viewers and the share sheet show its real name. */
function getDirectory({ key, variant = 'default' }: StoredFile): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME, key, variant);
}

function getFile(file: StoredFile): File {
  const codePoints = [...file.name.replace(/[\\/:*?"<>|[\]{}^`]|^\.+/g, '_')];
  const fileName = codePoints.slice(-MAX_NAME_CODE_POINT_COUNT).join('');
  return new File(getDirectory(file), fileName);
}

function createDestination(file: StoredFile): File {
  getDirectory(file).create({ intermediates: true, idempotent: true });
  return getFile(file);
}

export const nativeFileStore: FileStore = {
  async importFile(sourceUri, file) {
    await new File(sourceUri).copy(createDestination(file));
  },

  async downloadFile({ uri, headers, signal, onProgress }, file) {
    // Android leaves a partial file after a failure, so the download starts outside the store.
    const download = await File.downloadFileAsync(uri, new File(Paths.cache, file.key), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten / file.sizeBytes),
    });
    await download.move(createDestination(file), { overwrite: true });
  },

  findFile(file) {
    const { exists, uri } = getFile(file);
    return Promise.resolve(exists ? { ...file, uri } : null);
  },

  listKeys() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    return Promise.resolve(directory.exists ? directory.list().map(entry => entry.name) : []);
  },

  deleteFile(key) {
    const directory = new Directory(Paths.document, DIRECTORY_NAME, key);
    if (directory.exists) {
      directory.delete();
    }
    return Promise.resolve();
  },
};
