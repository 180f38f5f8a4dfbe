import type { LiveContext } from '../../../context.js';
import type { LivePodium } from '../base/LiveRooms.js';

/** In listeners. An edge worker with a higher load delays and then drops audio. */
const EDGE_WORKER_CAPACITY = 3500;
/** Sending a screen to one viewer costs as much as sending audio to this many listeners. */
const VIEWER_LOAD = 20;
const SHARER_NOTICE_INTERVAL_MS = 2000;

/** All podiums of an instance share its edge workers. */
function getFreeCapacity({ config, liveRooms }: LiveContext): number {
  const podiums = liveRooms.listPodiums();
  const load = podiums.reduce(
    (sum, { peers, screenViewerIds }) => sum + peers.size + VIEWER_LOAD * screenViewerIds.size,
    0,
  );
  return config.RELAY_EDGE_WORKER_COUNT * EDGE_WORKER_CAPACITY - load;
}

function publishScreenDenial(
  { coalescer, hub }: LiveContext,
  liveRoom: LivePodium,
  userId: string,
): void {
  const event = { type: 'video.full', roomId: liveRoom.roomId } as const;
  hub.sendToUser(userId, event);
  coalescer.schedule(`video.full:${liveRoom.roomId}`, SHARER_NOTICE_INTERVAL_MS, () => {
    const sharerIds = [...liveRoom.participants].flatMap(([id, { uplinks }]) =>
      uplinks.has('screen') ? id : [],
    );
    hub.sendToUsers(sharerIds, event);
  });
}

/** Returns `false`, and tells the listener and the sharer, if another viewer would overload audio. */
export function admitScreenViewer(
  context: LiveContext,
  liveRoom: LivePodium,
  userId: string,
): boolean {
  if (!liveRoom.screenViewerIds.has(userId) && getFreeCapacity(context) < VIEWER_LOAD) {
    publishScreenDenial(context, liveRoom, userId);
    return false;
  }
  liveRoom.screenViewerIds.add(userId);
  return true;
}

/** Call it after each join. Under overload, the most watched screen loses the viewer who joined last. */
export function shedScreenViewer(context: LiveContext): void {
  const [liveRoom] = context.liveRooms
    .listPodiums()
    .sort((first, second) => second.screenViewerIds.size - first.screenViewerIds.size);
  if (!liveRoom || getFreeCapacity(context) >= 0) {
    return;
  }
  const userId = [...liveRoom.peers.keys()].findLast(id => liveRoom.screenViewerIds.has(id));
  if (userId) {
    liveRoom.screenViewerIds.delete(userId);
    context.relay.setVideoSubscriptions({ roomId: liveRoom.roomId, userId, subscriptions: [] });
    publishScreenDenial(context, liveRoom, userId);
  }
}
