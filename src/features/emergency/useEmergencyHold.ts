import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppSelector } from '../../app/redux';
import { selectIsForeground } from '../base/connection/connectionSlice';

export const HOLD_DURATION_MS = 2000;

/** Unlike `onLongPress`, which a movement of 10 points cancels, this tolerates a shaking hand. */
export function useEmergencyHold(onComplete: () => void) {
  const [status, setStatus] = useState<'idle' | 'holding' | 'completed'>('idle');
  const isHolding = useAppSelector(selectIsForeground) && status === 'holding';
  const completeHold = useEffectEvent(() => {
    onComplete();
    setStatus('completed');
  });

  useEffect(() => {
    if (!isHolding) {
      return undefined;
    }
    void impactAsync(ImpactFeedbackStyle.Heavy);
    const timer = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHolding]);

  return {
    isHolding,
    /** The latest press lasted `HOLD_DURATION_MS`. */
    isCompleted: status === 'completed',
    pressProps: {
      pressRetentionOffset: 48,
      onPressIn: () => setStatus('holding'),
      onPressOut: () => setStatus(current => (current === 'holding' ? 'idle' : current)),
    },
  };
}
