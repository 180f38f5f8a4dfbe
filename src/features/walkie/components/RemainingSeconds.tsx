import { useSyncExternalStore } from 'react';

function subscribeToTime(onChange: () => void) {
  const timer = setInterval(onChange, 200);
  return () => clearInterval(timer);
}

/** The whole seconds until `endsAtMs`, for use inside a `Text`. Only this node renders as they pass. */
export function RemainingSeconds({ endsAtMs }: { endsAtMs: number }) {
  return useSyncExternalStore(subscribeToTime, () =>
    Math.max(0, Math.ceil((endsAtMs - Date.now()) / 1000)),
  );
}
