import type { TileFile, TileFileInfo, TileStore } from '../src/platform/tileStore';

function getUri({ areaId = 'cache', name }: TileFile): string {
  return `file:///${areaId}/${name}`;
}

export function createMemoryTileStore() {
  const files = new Map<string, TileFileInfo & { bytes: Uint8Array }>();
  let writeCount = 0;

  const listFiles = (areaId?: string) =>
    [...files.values()].filter(({ uri }) => uri.startsWith(getUri({ areaId, name: '' })));
  const deleteFiles = (areaId?: string) =>
    Promise.resolve(listFiles(areaId).forEach(({ uri }) => files.delete(uri)));

  const tileStore: TileStore = {
    findFile: file => Promise.resolve(files.get(getUri(file)) ?? null),
    writeFile(file, bytes) {
      const uri = getUri(file);
      const info = { name: file.name, uri, sizeBytes: bytes.length, writtenAtMs: writeCount++ };
      files.set(uri, { ...info, bytes });
      return Promise.resolve(info);
    },
    readText: uri => Promise.resolve(Buffer.from(files.get(uri)?.bytes ?? []).toString()),
    listCachedFiles: () => Promise.resolve(listFiles()),
    deleteCachedFile: name => Promise.resolve(void files.delete(getUri({ name }))),
    deleteCache: deleteFiles,
    deleteArea: deleteFiles,
  };
  return { ...tileStore, files };
}
