import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { millisecondsToHours } from 'date-fns/millisecondsToHours';

import type { FileStorage } from '../../integrations/FileStorage.js';

/** The files that expire in the same hour share a directory, named by that hour's Unix index. */
export function createReplayFileKey(turnId: string, expiresAt: Date): string {
  return `${millisecondsToHours(expiresAt.getTime())}/${turnId}`;
}

export function getReplayFilePath(storage: FileStorage, fileKey: string): string {
  return storage.getPath(path.join('replay', fileKey));
}

export async function writeReplayFile(
  storage: FileStorage,
  fileKey: string,
  audio: Buffer,
): Promise<void> {
  const filePath = getReplayFilePath(storage, fileKey);
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(filePath, audio);
  } catch (error) {
    await rm(filePath, { force: true });
    throw error;
  }
}

export async function deleteReplayFiles(storage: FileStorage, fileKeys: string[]): Promise<void> {
  for (const fileKey of fileKeys) {
    await rm(getReplayFilePath(storage, fileKey), { recursive: true, force: true });
  }
}

/** This also removes a file that a crash left without its row. */
export async function deletePastHourDirectories(storage: FileStorage, now: Date): Promise<void> {
  const rootDirectory = getReplayFilePath(storage, '');
  await mkdir(rootDirectory, { recursive: true });
  const names = await readdir(rootDirectory);
  const currentHourIndex = millisecondsToHours(now.getTime());
  await deleteReplayFiles(
    storage,
    names.filter(name => Number(name) < currentHourIndex),
  );
}
