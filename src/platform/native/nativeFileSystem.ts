import { File } from 'expo-file-system';

import type { FileSystem } from '../files';

export const nativeFileSystem: FileSystem = {
  // React Native's FormData streams a `{ uri, name, type }` part from disk.
  createFormDataPart: ({ uri, name, mime }) =>
    Promise.resolve({ uri, name, type: mime } as unknown as Blob),
  readAsBase64: ({ uri }) => new File(uri).base64(),
};
