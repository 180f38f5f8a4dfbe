import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppSelector } from '../../app/redux';
import { selectIsForeground } from '../base/connection/connectionSlice';

export const HOLD_DURATION_MS = 2000;

/** Unlike `onLongPress`, which a movement of 10 points cancels, this tolerates a shaking hand. */
export function useEmergencyHold(onComplete: () => void) {
  // Set by the touch, so that rendering does not lengthen the hold.
  const [deadlineMs, setDeadlineMs] = useState<number>();
  const [isCompleted, setIsCompleted] = useState(false);
  const isForeground = useAppSelector(selectIsForeground);
  const completeHold = useEffectEvent(() => {
    onComplete();
    setDeadlineMs(undefined);
    setIsCompleted(true);
  });

  if (!isForeground && deadlineMs !== undefined) {
    setDeadlineMs(undefined);
  }

  useEffect(() => {
    if (deadlineMs === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => completeHold(), deadlineMs - Date.now());
    return () => clearTimeout(timer);
  }, [deadlineMs]);

  function startHold() {
    void impactAsync(ImpactFeedbackStyle.Heavy);
    setDeadlineMs(Date.now() + HOLD_DURATION_MS);
    setIsCompleted(false);
  }

  return {
    isHolding: deadlineMs !== undefined,
    /** The latest press lasted `HOLD_DURATION_MS`. */
    isCompleted,
    pressProps: {
      pressRetentionOffset: 48,
      onPressIn: startHold,
      onPressOut: () => setDeadlineMs(undefined),
    },
  };
}
