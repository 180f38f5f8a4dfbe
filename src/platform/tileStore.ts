/** Without `areaId` the file is in the cache, which the system can also empty. */
export interface TileFile {
  name: string;
  areaId?: string;
}

export interface TileFileInfo {
  name: string;
  uri: string;
  sizeBytes: number;
  writtenAtMs: number;
}

/** The images and labels of street tiles. They survive a restart. */
export interface TileStore {
  /** Resolves with null if the store has no such file. */
  findFile(file: TileFile): Promise<TileFileInfo | null>;
  /** Stores all of `bytes` or nothing. */
  writeFile(file: TileFile, bytes: Uint8Array<ArrayBuffer>): Promise<TileFileInfo>;
  readText(uri: string): Promise<string>;
  listCachedFiles(): Promise<TileFileInfo[]>;
  deleteCachedFile(name: string): Promise<void>;
  deleteCache(): Promise<void>;
  deleteArea(areaId: string): Promise<void>;
}
