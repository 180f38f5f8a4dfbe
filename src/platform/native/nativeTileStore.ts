import { Directory, File, Paths } from 'expo-file-system';

import type { TileFileInfo, TileStore } from '../tileStore';

function getDirectory(areaId?: string): Directory {
  return areaId
    ? new Directory(Paths.document, 'savedAreas', areaId)
    : new Directory(Paths.cache, 'streetTiles');
}

function describeFile({ name, uri, size, lastModified }: File): TileFileInfo {
  return { name, uri, sizeBytes: size, writtenAtMs: lastModified ?? 0 };
}

function deleteEntry(entry: Directory | File): Promise<void> {
  if (entry.exists) {
    entry.delete();
  }
  return Promise.resolve();
}

export const nativeTileStore: TileStore = {
  findFile({ name, areaId }) {
    const file = new File(getDirectory(areaId), name);
    return Promise.resolve(file.exists ? describeFile(file) : null);
  },

  writeFile({ name, areaId }, bytes) {
    const directory = getDirectory(areaId);
    directory.create({ intermediates: true, idempotent: true });
    const file = new File(directory, name);
    const partialFile = new File(directory, 'partial');
    partialFile.create({ overwrite: true });
    partialFile.write(bytes);
    partialFile.moveSync(file, { overwrite: true });
    return Promise.resolve(describeFile(file));
  },

  readText: uri => new File(uri).text(),

  listCachedFiles() {
    const directory = getDirectory();
    const entries = directory.exists ? directory.list() : [];
    return Promise.resolve(entries.filter(entry => entry instanceof File).map(describeFile));
  },

  deleteCachedFile: name => deleteEntry(new File(getDirectory(), name)),

  deleteCache: () => deleteEntry(getDirectory()),

  deleteArea: areaId => deleteEntry(getDirectory(areaId)),
};
