import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { MediaFile } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import type { LocalFile } from '../../../platform/files';
import { usePickedFileCleanup } from '../../base/files/usePickedFileCleanup';
import { type PlanFrame, toPlacement, toPlanFrame } from '../lib/planFrame';
import type { ReadablePlan } from '../lib/readableSite';
import { usePlanImage } from './usePlanImage';

/** Decoded, a square image of this size takes 36 MB. */
const MAX_IMAGE_SIZE_PX = 3072;
const EMPTY_FRAME: PlanFrame = { x: 0, y: 0, size: 0, rotationDeg: 0 };

/** A plan that a host is aligning, which no other member sees yet. */
export interface PlanDraft {
  source: LocalFile | MediaFile;
  uri: string;
  frame: PlanFrame;
}

/** Returns the layer that shows the room's plan, or the draft in its place. */
export function useSitePlan(plan: ReadablePlan | undefined) {
  const { photoPicker } = useDependencies().services;
  const image = usePlanImage(plan?.image);
  const [draft, setDraft] = useState<PlanDraft>();
  const savedFrame = useMemo(() => plan && toPlanFrame(plan.placement), [plan]);
  const shownFrame = draft?.frame ?? savedFrame ?? EMPTY_FRAME;
  const frame = useSharedValue(shownFrame);
  const uri = draft?.uri ?? image.uri;
  const savedPlan = draft ? undefined : plan;

  useEffect(() => frame.set(shownFrame), [frame, shownFrame]);
  usePickedFileCleanup(draft && 'uri' in draft.source ? draft.source : undefined);

  const changeFrame = useCallback((newFrame: PlanFrame) => {
    setDraft(current => current && { ...current, frame: toPlanFrame(toPlacement(newFrame)) });
  }, []);

  /** A replacement starts where the current plan is, and a first plan at `defaultFrame`. */
  async function pickImage(defaultFrame: PlanFrame) {
    const [photo] = await photoPicker.pickPhotos({
      source: 'library',
      maxCount: 1,
      maxSizePx: MAX_IMAGE_SIZE_PX,
    });
    if (photo) {
      setDraft({
        source: photo,
        uri: photo.uri,
        frame: savedFrame ?? toPlanFrame(toPlacement(defaultFrame)),
      });
    }
  }

  function startAlignment() {
    if (plan && savedFrame && image.uri) {
      setDraft({ source: plan.image, uri: image.uri, frame: savedFrame });
    }
  }

  return {
    layer: useMemo(() => (uri ? { uri, frame, savedPlan } : undefined), [uri, frame, savedPlan]),
    frame,
    image,
    draft,
    pickImage,
    startAlignment,
    changeFrame,
    closeDraft: () => setDraft(undefined),
  };
}
