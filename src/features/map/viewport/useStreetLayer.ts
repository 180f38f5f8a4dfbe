import { useCallback, useMemo, useState } from 'react';

import { useGetStreetMapQuery } from '../../../api/generated';
import { type RootState, useAppSelector } from '../../../app/redux';
import type { Size } from '../../../components/useMeasuredSize';
import { selectIsOffline } from '../../base/connection/connectionSlice';
import { selectIsRoomEncrypted } from '../../base/rooms/roomsSlice';
import { type Camera, getVisibleBounds } from '../lib/camera';
import { findBundledTile } from '../lib/findBundledTile';
import { isTileInArea, type SavedArea } from '../lib/savedAreas';
import {
  getMountKey,
  isTileCovered,
  listMountedTiles,
  listTargetTiles,
  type TileResult,
  type TileResults,
} from '../lib/streetTiles';
import type { Tile } from '../lib/tiles';
import { selectCoverage, selectSavedAreas } from '../streets/streetsSlice';
import { MOUNT_MARGIN } from './useMapCamera';

export type StreetLayer = ReturnType<typeof useStreetLayer>;

/** A tile request reveals the viewed area. Undefined until the user of an encrypted room has answered. */
function selectHasConsent(state: RootState, roomId: string): boolean | undefined {
  return !selectIsRoomEncrypted(state, roomId) || state.streets.consentByRoomId[roomId];
}

/** Keeps a download's progress from rendering the map. */
function haveSameIds(first: SavedArea[], second: SavedArea[]): boolean {
  return first.length === second.length && first.every(({ id }, index) => id === second[index]?.id);
}

/** Decides which street tiles `BaseMap` mounts, and collects what they show. */
export function useStreetLayer(roomId: string, view: Camera, size: Size) {
  const coverage = useAppSelector(selectCoverage);
  const savedAreas = useAppSelector(selectSavedAreas, haveSameIds);
  const hasConsent = useAppSelector(state => selectHasConsent(state, roomId));
  const isOffline = useAppSelector(selectIsOffline);
  const [results, setResults] = useState<TileResults>(new Map());
  useGetStreetMapQuery(undefined, { skip: isOffline, refetchOnMountOrArgChange: true });

  const setResult = useCallback((tile: Tile, result?: TileResult) => {
    setResults(previousResults => {
      const nextResults = new Map(previousResults);
      if (result) {
        nextResults.set(getMountKey(tile), { ...result, tile });
      } else {
        nextResults.delete(getMountKey(tile));
      }
      return nextResults;
    });
  }, []);

  return useMemo(() => {
    const isOnServer = (tile: Tile) => coverage !== null && isTileCovered(coverage, tile);
    const isOnPhone = (tile: Tile) =>
      findBundledTile(tile) !== undefined || savedAreas.some(area => isTileInArea(area, tile));
    const isAvailable = (tile: Tile) => isOnPhone(tile) || (hasConsent && isOnServer(tile));

    const targetTiles = listTargetTiles(getVisibleBounds(view, size, MOUNT_MARGIN), view.zoom);
    const mountedTiles = listMountedTiles(targetTiles.filter(isAvailable), results).filter(
      isAvailable,
    );
    const shownResults = mountedTiles
      .map(tile => results.get(getMountKey(tile)))
      .filter(result => result?.status === 'shown');

    return {
      mountedTiles,
      shownTiles: shownResults.map(({ tile }) => tile),
      labels: shownResults.flatMap(({ labels }) => labels),
      isViewCovered: targetTiles.some(isOnServer),
      hasConsent,
      canDownload: hasConsent === true && !isOffline,
      setResult,
    };
  }, [coverage, savedAreas, hasConsent, isOffline, view, size, results, setResult]);
}
