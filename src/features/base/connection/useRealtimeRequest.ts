import type { ClientEvent } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { useToast } from '../toast/useToast';

/** Returns a function that sends an event and shows a toast if it fails. */
export function useRealtimeRequest(): (event: ClientEvent) => void {
  const { realtime } = useDependencies();
  const { showError } = useToast();
  return event => void realtime.request(event).catch(showError);
}
