import { listenToEvent } from '../../../app/listenToEvent';
import type { StartListening } from '../../../app/redux';

/**
 * Events from different server instances can arrive in any order. The returned function records an
 * item's `version`, and returns `false` if a higher one has arrived, also with a deletion.
 */
export function trackItemVersions(
  startListening: StartListening,
): (itemId: string, version: number) => boolean {
  const versionsByItem = new Map<string, number>();
  // Every cached item is fetched again then.
  listenToEvent(startListening, 'connection.ready', () => versionsByItem.clear());

  return (itemId, version) => {
    if (version < (versionsByItem.get(itemId) ?? 0)) {
      return false;
    }
    versionsByItem.set(itemId, version);
    return true;
  };
}
