import { useEffect, useEffectEvent, useState } from 'react';

import { useDependencies } from '../../app/dependencies';
import type { ButtonStatus, HardwareButton } from '../../platform/talkButtons';

/**
 * Searches for buttons of `kind`, and calls `onPaired` once one has reported a press and a release.
 * Other devices use the same Bluetooth service, so the user first selects a candidate.
 */
export function usePairing(
  kind: HardwareButton['kind'],
  onPaired: (button: HardwareButton) => void,
) {
  const { crashReporter, talkButtons } = useDependencies().services;
  const [status, setStatus] = useState<ButtonStatus>('searching');
  const [foundButtons, setFoundButtons] = useState<HardwareButton[]>([]);
  const [candidate, setCandidate] = useState<HardwareButton>();
  const [attemptCount, setAttemptCount] = useState(0);
  const finishPairing = useEffectEvent(onPaired);

  useEffect(() => {
    let wasPressed = false;
    function onPressChange(isPressed: boolean) {
      if (candidate && wasPressed && !isPressed) {
        finishPairing(candidate);
      }
      wasPressed = isPressed;
    }
    function onFound(button: HardwareButton) {
      if (kind === 'key') {
        finishPairing(button);
      } else {
        setFoundButtons(buttons =>
          buttons.some(({ id }) => id === button.id) ? buttons : [...buttons, button],
        );
      }
    }

    const controller = new AbortController();
    const task = candidate
      ? talkButtons.watchButton(
          candidate,
          { onStatus: setStatus, onPressChange },
          controller.signal,
        )
      : talkButtons.findButtons(kind, { onStatus: setStatus, onFound }, controller.signal);
    task.catch((error: unknown) => {
      crashReporter.reportError(error);
      setStatus('unsupported');
    });
    return () => controller.abort();
  }, [attemptCount, candidate, crashReporter, kind, talkButtons]);

  function restartSearch() {
    setStatus('searching');
    setCandidate(undefined);
    setAttemptCount(attemptCount + 1);
  }

  return { status, foundButtons, candidate, selectCandidate: setCandidate, restartSearch };
}
