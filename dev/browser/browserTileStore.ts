import type { TileFile, TileFileInfo, TileStore } from '../../src/platform/tileStore';
import { openTabCache } from './openTabCache';

function openCache(areaId = 'cache'): Promise<Cache> {
  return openTabCache(`tileStore:${areaId}`);
}

async function describeResponse(name: string, response: Response): Promise<TileFileInfo> {
  const blob = await response.blob();
  const writtenAtMs = Number(response.headers.get('Written-At'));
  return { name, uri: URL.createObjectURL(blob), sizeBytes: blob.size, writtenAtMs };
}

async function findFile({ name, areaId }: TileFile): Promise<TileFileInfo | null> {
  const cache = await openCache(areaId);
  const response = await cache.match(`/${name}`);
  return response ? describeResponse(name, response) : null;
}

async function deleteFiles(areaId?: string): Promise<void> {
  const cache = await openCache(areaId);
  await Promise.all((await cache.keys()).map(request => cache.delete(request)));
}

export const browserTileStore: TileStore = {
  findFile,

  async writeFile({ name, areaId }, bytes) {
    const cache = await openCache(areaId);
    const response = new Response(bytes, { headers: { 'Written-At': String(Date.now()) } });
    await cache.put(`/${name}`, response.clone());
    return describeResponse(name, response);
  },

  readText: async uri => (await fetch(uri)).text(),

  async listCachedFiles() {
    const cache = await openCache();
    const names = (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
    const files = await Promise.all(names.map(name => findFile({ name })));
    return files.filter(file => file !== null);
  },

  async deleteCachedFile(name) {
    const cache = await openCache();
    await cache.delete(`/${name}`);
  },

  deleteCache: deleteFiles,
  deleteArea: deleteFiles,
};
