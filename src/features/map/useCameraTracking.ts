import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '../../app/redux';
import type { Size } from '../../components/useMeasuredSize';
import { useRoom } from '../base/rooms/RoomContext';
import {
  alignCamera,
  type Camera,
  fitCamera,
  getInsetCenter,
  type Insets,
  MAX_ZOOM,
  STREET_ZOOM,
  zoomCamera,
} from './lib/camera';
import type { MapItem } from './lib/mapItems';
import type { ReadablePlan } from './lib/readableSite';
import { getTimeZoneCamera, listStartCircles } from './lib/startView';
import { viewSettled } from './mapSlice';
import { animateCamera, readCamera } from './viewport/sharedCamera';
import { useMapCamera } from './viewport/useMapCamera';

const VIEW_SAVE_DELAY_MS = 1000;

/** What the camera keeps in view until the user moves it. */
type Target = { type: 'start' | 'all' } | { type: 'item'; id: string };

interface Options {
  items: MapItem[];
  plan?: ReadablePlan;
  size: Size;
  insets: Insets;
}

function fitStartView({ items, plan, size, insets }: Options): Camera | undefined {
  const circles = listStartCircles(items, plan);
  return circles.length > 0
    ? fitCamera(circles, size, insets, plan ? MAX_ZOOM : STREET_ZOOM)
    : undefined;
}

/** The camera starts at the site, the people, the last view or the phone's time zone. */
export function useCameraTracking(options: Options) {
  const { items, plan, size, insets } = options;
  const store = useStore<RootState>();
  const isEncrypted = useRoom().encrypted;
  const { camera, view } = useMapCamera(
    () =>
      fitStartView(options) ??
      store.getState().map.lastView ??
      getTimeZoneCamera(Intl.DateTimeFormat().resolvedOptions().timeZone),
  );
  const [target, setTarget] = useState<Target | undefined>({ type: 'start' });
  const trackedItem = items.find(({ id }) => target?.type === 'item' && id === target.id);

  function findTargetCamera(): Camera | undefined {
    if (trackedItem?.radius === 0) {
      return alignCamera(
        trackedItem,
        getInsetCenter(insets),
        Math.max(camera.zoom.get(), STREET_ZOOM),
      );
    }
    if (!target || target.type === 'item') {
      return trackedItem && fitCamera([trackedItem], size, insets);
    }
    return target.type === 'all' && items.length > 0
      ? fitCamera(items, size, insets)
      : fitStartView(options);
  }

  const moveToTarget = useEffectEvent(() => {
    const targetCamera = findTargetCamera();
    if (targetCamera) {
      animateCamera(camera, targetCamera);
    }
  });

  // The whole group is fitted again when someone appears or leaves, not with each step they take.
  useEffect(
    () => moveToTarget(),
    [
      target,
      items.length,
      plan?.id,
      trackedItem?.x,
      trackedItem?.y,
      size.width,
      size.height,
      insets.bottom,
    ],
  );

  // The view is stored as plaintext, and would tell where an encrypted room's members are.
  useEffect(() => {
    if (isEncrypted) {
      return undefined;
    }
    const timer = setTimeout(
      () => store.dispatch(viewSettled(readCamera(camera))),
      VIEW_SAVE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [store, camera, view, isEncrypted]);

  const stopTracking = useCallback(() => setTarget(undefined), []);

  return {
    camera,
    view,
    trackedItem,
    stopTracking,
    trackStart: () => setTarget({ type: 'start' }),
    trackAll: () => setTarget({ type: 'all' }),
    trackItem: useCallback((id: string) => setTarget({ type: 'item', id }), []),
    changeZoom: (zoomChange: number) => {
      stopTracking();
      animateCamera(camera, zoomCamera(readCamera(camera), zoomChange, getInsetCenter(insets)));
    },
  };
}
