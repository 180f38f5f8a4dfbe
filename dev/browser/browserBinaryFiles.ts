import type { BinaryFiles } from '../../src/platform/binaryFiles';

export const browserBinaryFiles: BinaryFiles = {
  async readBytes(uri, offset, length) {
    const response = await fetch(uri);
    const blob = await response.blob();
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },

  createTemporaryFile() {
    const parts: BlobPart[] = [];
    let uri: string | undefined;
    return {
      appendBytes: bytes => void parts.push(bytes.slice()),
      getUri: () => (uri ??= URL.createObjectURL(new Blob(parts))),
    };
  },

  deleteFile: uri => URL.revokeObjectURL(uri),
};
