import type { FileStore, StoredFile } from '../../src/platform/files';
import { openTabCache } from './openTabCache';

const openCache = () => openTabCache('fileStore');

function getCacheUrl({ key, variant = 'default' }: StoredFile): string {
  return `/${key}?${variant}`;
}

async function storeResponse(file: StoredFile, response: Response): Promise<void> {
  if (!response.ok) {
    throw new Error(`The download failed with status ${response.status}`);
  }
  const cache = await openCache();
  await cache.put(getCacheUrl(file), new Response(await response.blob()));
}

export const browserFileStore: FileStore = {
  importFile: async (sourceUri, file) => storeResponse(file, await fetch(sourceUri)),

  downloadFile: async ({ uri, headers, signal }, file) =>
    storeResponse(file, await fetch(uri, { headers, signal })),

  async findFile(file) {
    const cache = await openCache();
    const response = await cache.match(getCacheUrl(file));
    return response ? { ...file, uri: URL.createObjectURL(await response.blob()) } : null;
  },

  async listKeys() {
    const cache = await openCache();
    const requests = await cache.keys();
    return requests.map(request => new URL(request.url).pathname.slice(1));
  },

  async deleteFile(key) {
    const cache = await openCache();
    await cache.delete(`/${key}`, { ignoreSearch: true });
  },
};
