import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { Size } from '../../components/useMeasuredSize';
import {
  alignCamera,
  fitCamera,
  getInsetCenter,
  type Insets,
  STREET_ZOOM,
  zoomCamera,
} from './lib/camera';
import type { MapItem } from './lib/mapItems';
import { animateCamera, readCamera, type SharedCamera } from './viewport/sharedCamera';

/** What the camera keeps in view until the user moves it. */
type Target = { type: 'all' } | { type: 'item'; id: string };

interface Options {
  camera: SharedCamera;
  items: MapItem[];
  size: Size;
  insets: Insets;
}

export function useCameraTracking({ camera, items, size, insets }: Options) {
  const [target, setTarget] = useState<Target | undefined>({ type: 'all' });
  const trackedItem = items.find(({ id }) => target?.type === 'item' && id === target.id);

  const moveToTarget = useEffectEvent(() => {
    if (trackedItem?.radius === 0) {
      const zoom = Math.max(camera.zoom.get(), STREET_ZOOM);
      animateCamera(camera, alignCamera(trackedItem, getInsetCenter(insets), zoom));
    } else if (trackedItem) {
      animateCamera(camera, fitCamera([trackedItem], size, insets));
    } else if (target?.type === 'all' && items.length > 0) {
      animateCamera(camera, fitCamera(items, size, insets));
    }
  });

  // The whole group is fitted again when someone appears or leaves, not with each step they take.
  useEffect(
    () => moveToTarget(),
    [target, items.length, trackedItem?.x, trackedItem?.y, size.width, size.height, insets.bottom],
  );

  const stopTracking = useCallback(() => setTarget(undefined), []);

  return {
    stopTracking,
    trackAll: () => setTarget({ type: 'all' }),
    trackItem: (id: string) => setTarget({ type: 'item', id }),
    changeZoom: (zoomChange: number) => {
      stopTracking();
      animateCamera(camera, zoomCamera(readCamera(camera), zoomChange, getInsetCenter(insets)));
    },
  };
}
