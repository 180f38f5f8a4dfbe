import { useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera } from '../lib/camera';
import { getWorldSize } from '../lib/projection';
import { readCamera, type SharedCamera } from './sharedCamera';

/** In screen points. React renders once for each step that the camera pans. */
export const PAN_STEP = 96;
/** In screen points. Leaves React half a step of panning to mount the next tiles. */
export const MOUNT_MARGIN = 1.5 * PAN_STEP;
/** `view.zoom` is the camera's zoom, rounded down to a multiple of this. */
export const ZOOM_STEP = 0.25;

function floorZoom(zoom: number): number {
  'worklet';
  return Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP;
}

/**
 * `camera` changes each frame, on the UI thread. `view` follows it in steps, and selects which tiles,
 * labels and markers are mounted.
 */
export function useMapCamera(getInitialView: () => Camera) {
  const [view, setView] = useState(getInitialView);
  const x = useSharedValue(view.x);
  const y = useSharedValue(view.y);
  const zoom = useSharedValue(view.zoom);
  const camera: SharedCamera = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);
  const reportedView = useSharedValue(view);

  useAnimatedReaction(
    () => readCamera(camera),
    current => {
      const previous = reportedView.get();
      const next = { ...current, zoom: floorZoom(current.zoom) };
      const panDistance =
        Math.max(Math.abs(next.x - previous.x), Math.abs(next.y - previous.y)) *
        getWorldSize(next.zoom);
      if (next.zoom !== previous.zoom || panDistance >= PAN_STEP) {
        reportedView.set(next);
        scheduleOnRN(setView, next);
      }
    },
  );

  return { camera, view };
}
