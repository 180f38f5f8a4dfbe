import defaultTune from '../../../../assets/sounds/splash.wav';
import type { Room } from '../../../api/generated';
import type { Dependencies } from '../../../app/dependencies';

/** Returns the URI of the phone's copy, and downloads it the first time. */
async function fetchFile(
  { http, services: { fileStore } }: Dependencies,
  url: string,
  type: { name: string; mime: string },
): Promise<string | undefined> {
  const file = { ...type, key: url.replaceAll('/', ''), sizeBytes: 0 };
  if (!(await fileStore.findFile(file))) {
    await fileStore.downloadFile(http.getFileSource(url), file);
  }
  return (await fileStore.findFile(file))?.uri;
}

/** Returns the room's music as a source for `SoundPlayer`. */
export async function fetchMusic(
  dependencies: Dependencies,
  room: Room | undefined,
): Promise<number | string> {
  if (!room?.splashMusicUrl || !room.splashMusicName) {
    return defaultTune;
  }
  const type = { name: room.splashMusicName, mime: 'audio/*' };
  return (await fetchFile(dependencies, room.splashMusicUrl, type)) ?? defaultTune;
}

export function fetchImage(dependencies: Dependencies, url: string): Promise<string | undefined> {
  // Image decoders detect the format from the content, not from the extension.
  return fetchFile(dependencies, url, { name: 'splash.jpg', mime: 'image/*' });
}
