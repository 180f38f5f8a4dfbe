import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

/** Stores files under `MEDIA_DIRECTORY`. Keys come from the server, never from a client. */
export class FileStorage {
  /** On the same volume as the stored files, so that `moveFile` is an atomic rename. */
  readonly uploadDirectory: string;
  readonly #fileDirectory: string;

  private constructor(rootDirectory: string) {
    this.uploadDirectory = path.resolve(rootDirectory, 'uploads');
    this.#fileDirectory = path.resolve(rootDirectory, 'files');
  }

  static async open(rootDirectory: string): Promise<FileStorage> {
    const storage = new FileStorage(rootDirectory);
    await mkdir(storage.uploadDirectory, { recursive: true });
    await mkdir(storage.#fileDirectory, { recursive: true });
    return storage;
  }

  getPath(key: string): string {
    return path.join(this.#fileDirectory, key);
  }

  moveFile(sourcePath: string, key: string): Promise<void> {
    return rename(sourcePath, this.getPath(key));
  }

  deleteFile(key: string): Promise<void> {
    return rm(this.getPath(key), { force: true });
  }
}
