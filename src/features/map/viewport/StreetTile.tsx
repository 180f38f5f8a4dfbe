import { Image } from 'expo-image';
import { memo, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import type { TileResult } from '../lib/streetTiles';
import type { Tile } from '../lib/tiles';
import { selectCoverage } from '../streets/streetsSlice';
import { loadTile, type TileContent } from '../streets/tileThunks';
import { useMapScheme } from './useMapColors';

const RETRY_DELAY_MS = 10_000;

interface Props extends Tile {
  canDownload: boolean;
  /** Called without a result when the tile unmounts. */
  onResult: (tile: Tile, result?: TileResult) => void;
}

export const StreetTile = memo(function StreetTile({
  zoom,
  column,
  row,
  canDownload,
  onResult,
}: Props) {
  const dispatch = useAppDispatch();
  const scheme = useMapScheme();
  const version = useAppSelector(state => selectCoverage(state)?.version);
  const tile = useMemo(() => ({ zoom, column, row }), [zoom, column, row]);
  const [content, setContent] = useState<TileContent>();

  // The image of an earlier scheme or version stays if its replacement fails.
  const reportLoadFailure = useEffectEvent(() => {
    if (!content) {
      onResult(tile, { status: 'failed' });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadContent() {
      const loadedContent = await dispatch(loadTile(tile, scheme, { canDownload, signal })).catch(
        () => undefined,
      );
      if (signal.aborted) {
        return;
      }
      if (loadedContent) {
        setContent(loadedContent);
      } else {
        reportLoadFailure();
        retryTimer = canDownload ? setTimeout(() => void loadContent(), RETRY_DELAY_MS) : undefined;
      }
    }

    void loadContent();
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [dispatch, tile, scheme, version, canDownload]);

  useEffect(() => () => onResult(tile), [onResult, tile]);

  return (
    content && (
      <Image
        testID="street-tile"
        source={content.image}
        cachePolicy="none"
        onDisplay={() => onResult(tile, { status: 'shown', labels: content.labels })}
        onError={() => onResult(tile, { status: 'failed' })}
        style={StyleSheet.absoluteFill}
      />
    )
  );
});
