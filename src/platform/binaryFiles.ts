export interface TemporaryFile {
  appendBytes(bytes: Uint8Array): void;
  /** Call after the last `appendBytes`. */
  getUri(): string;
}

/** Reads and writes files in parts, so that no call holds the JavaScript thread for long. */
export interface BinaryFiles {
  /** Resolves with fewer than `length` bytes at the end of the file. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  createTemporaryFile(): TemporaryFile;
  deleteFile(uri: string): void;
}

/** Resolves with the size of the file. */
export async function readChunks(
  binaryFiles: BinaryFiles,
  uri: string,
  chunkLength: number,
  handleChunk: (chunk: Uint8Array) => Promise<void> | void,
): Promise<number> {
  let offset = 0;
  for (;;) {
    const chunk = await binaryFiles.readBytes(uri, offset, chunkLength);
    if (chunk.length === 0) {
      return offset;
    }
    await handleChunk(chunk);
    offset += chunk.length;
  }
}
