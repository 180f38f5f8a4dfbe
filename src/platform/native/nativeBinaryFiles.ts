import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import type { BinaryFiles } from '../binaryFiles';

export const nativeBinaryFiles: BinaryFiles = {
  readBytes(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return Promise.resolve(handle.readBytes(length));
    } finally {
      handle.close();
    }
  },

  createTemporaryFile() {
    const file = new File(Paths.cache, randomUUID());
    file.create();
    return { appendBytes: bytes => file.write(bytes, { append: true }), getUri: () => file.uri };
  },

  deleteFile: uri => new File(uri).delete(),
};
