import { Semaphore } from 'async-mutex';

import { RequestError } from '../../../api/errors';
import type { StreetLabel, StreetLabels } from '../../../api/generated';
import type { AppThunk } from '../../../app/redux';
import type { TileFile, TileFileInfo } from '../../../platform/tileStore';
import type { MapScheme } from '../../../theme/mapColors';
import { findBundledTile } from '../lib/findBundledTile';
import type { TileLabel } from '../lib/labels';
import { isTileInArea, listAreaTiles, type SavedArea } from '../lib/savedAreas';
import { getTileKey, type Tile } from '../lib/tiles';
import { areaUpdated, selectCoverage, selectSavedAreas, tileFileCached } from './streetsSlice';

const TILE_PARTS = ['light', 'dark', 'labels'] as const;

type TilePart = (typeof TILE_PARTS)[number];

export interface TileContent {
  /** An asset id or a file's URI. */
  image: number | string;
  labels: TileLabel[];
}

interface LoadOptions {
  canDownload: boolean;
  signal: AbortSignal;
}

/** A phone runs about five requests to one host at a time, and tiles must not delay the others. */
const downloadSlots = new Semaphore(4);

function getFileName(tile: Tile, part: TilePart, version: string): string {
  return `${version}_${getTileKey(tile)}_${part}.${part === 'labels' ? 'json' : 'webp'}`;
}

function getAreaFile(area: SavedArea, tile: Tile, part: TilePart): TileFile {
  return { areaId: area.id, name: getFileName(tile, part, area.coverage.version) };
}

function downloadPart(
  tile: Tile,
  part: TilePart,
  destination: TileFile,
  signal: AbortSignal,
): AppThunk<Promise<TileFileInfo>> {
  return async (_dispatch, _getState, { http, services }) => {
    const resource = part === 'labels' ? 'labels' : `images/${part}`;
    const url = `/street-map/${resource}/${getTileKey(tile).replaceAll('_', '/')}`;
    const body = await downloadSlots.runExclusive(() =>
      http.request<ArrayBuffer>({ url, responseType: 'arraybuffer', signal }),
    );
    return services.tileStore.writeFile(destination, new Uint8Array(body));
  };
}

/** Tries the saved areas, the cache and the server, in that order. */
function loadPart(
  tile: Tile,
  part: TilePart,
  { canDownload, signal }: LoadOptions,
): AppThunk<Promise<TileFileInfo>> {
  return async (dispatch, getState, { services }) => {
    const areaFiles = selectSavedAreas(getState())
      .filter(area => isTileInArea(area, tile))
      .map(area => getAreaFile(area, tile, part))
      .reverse();
    const cacheFile = { name: getFileName(tile, part, selectCoverage(getState())?.version ?? '') };
    for (const file of [...areaFiles, cacheFile]) {
      const storedFile = await services.tileStore.findFile(file);
      if (storedFile) {
        return storedFile;
      }
    }
    if (!canDownload) {
      throw new RequestError('no_connection', 'The tile is not stored, and canDownload is false');
    }
    const downloadedFile = await dispatch(downloadPart(tile, part, cacheFile, signal));
    dispatch(tileFileCached(downloadedFile.sizeBytes));
    return downloadedFile;
  };
}

function createContent(
  image: TileContent['image'],
  scheme: MapScheme,
  labels: StreetLabel[],
): TileContent {
  return { image, labels: labels.map(label => ({ ...label, scheme })) };
}

export function loadTile(
  tile: Tile,
  scheme: MapScheme,
  options: LoadOptions,
): AppThunk<Promise<TileContent>> {
  return async (dispatch, _getState, { services }) => {
    const bundledTile = findBundledTile(tile);
    if (bundledTile) {
      return createContent(bundledTile[scheme], scheme, bundledTile.readLabels());
    }
    const loadImage = async (imageScheme: MapScheme, imageOptions: LoadOptions) => {
      const { uri } = await dispatch(loadPart(tile, imageScheme, imageOptions));
      return { uri, scheme: imageScheme };
    };
    // A phone that turns dark at dusk without a connection keeps the streets that it saw by day.
    const loadOtherImage = () =>
      loadImage(scheme === 'dark' ? 'light' : 'dark', { ...options, canDownload: false });
    const [image, labelFile] = await Promise.all([
      loadImage(scheme, options).catch(loadOtherImage),
      dispatch(loadPart(tile, 'labels', options)),
    ]);
    const { labels } = JSON.parse(await services.tileStore.readText(labelFile.uri)) as StreetLabels;
    return createContent(image.uri, image.scheme, labels);
  };
}

/** Continues after the last tile that an earlier attempt stored. */
export function downloadArea(area: SavedArea, signal: AbortSignal): AppThunk<Promise<void>> {
  return async dispatch => {
    const tiles = listAreaTiles(area);
    let savedCount = Math.round(area.progress * tiles.length);
    let { sizeBytes } = area;
    for (const tile of tiles.slice(savedCount)) {
      const files = await Promise.all(
        TILE_PARTS.map(part =>
          dispatch(downloadPart(tile, part, getAreaFile(area, tile, part), signal)),
        ),
      );
      savedCount++;
      sizeBytes += files.reduce((sum, file) => sum + file.sizeBytes, 0);
      dispatch(areaUpdated({ id: area.id, sizeBytes, progress: savedCount / tiles.length }));
    }
  };
}
