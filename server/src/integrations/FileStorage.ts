import { statSync } from 'node:fs';
import { mkdir, readdir, rename, rm, statfs } from 'node:fs/promises';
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

  async getFreeBytes(): Promise<number> {
    const { bavail, bsize } = await statfs(this.#fileDirectory);
    return bavail * bsize;
  }

  moveFile(sourcePath: string, key: string): Promise<void> {
    return rename(sourcePath, this.getPath(key));
  }

  deleteFile(key: string): Promise<void> {
    return rm(this.getPath(key), { force: true });
  }

  /** Deletes the temporary files of uploads that a crash interrupted. */
  async deleteStaleUploads(modifiedBefore: Date): Promise<void> {
    for (const fileName of await readdir(this.uploadDirectory)) {
      const filePath = path.join(this.uploadDirectory, fileName);
      // An upload in progress can finish, and move its file, after `readdir`.
      const stats = statSync(filePath, { throwIfNoEntry: false });
      if (stats && stats.mtime < modifiedBefore) {
        await rm(filePath, { force: true });
      }
    }
  }
}
