import type { ServerContext } from '../../../context.js';
import type { LiveRoom } from '../base/LiveRooms.js';

/** In listeners. An edge worker with a higher load delays and then drops audio. */
const EDGE_WORKER_CAPACITY = 3500;
/** Sending a screen to one viewer costs as much as sending audio to this many listeners. */
const VIEWER_LOAD = 20;
const SHARER_NOTICE_INTERVAL_MS = 2000;

function listPodiums({ liveRooms }: ServerContext): LiveRoom[] {
  return [...liveRooms.rooms.values()].filter(({ mode }) => mode === 'podium');
}

/** All podiums of an instance share its edge workers. */
function getFreeCapacity(context: ServerContext): number {
  const load = listPodiums(context).reduce(
    (sum, { peers, screenViewerIds }) => sum + peers.size + VIEWER_LOAD * screenViewerIds.size,
    0,
  );
  return context.config.RELAY_EDGE_WORKER_COUNT * EDGE_WORKER_CAPACITY - load;
}

function publishScreenDenial(
  { coalescer, hub }: ServerContext,
  liveRoom: LiveRoom,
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
  context: ServerContext,
  liveRoom: LiveRoom,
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
export function shedScreenViewer(context: ServerContext): void {
  const [liveRoom] = listPodiums(context).sort(
    (first, second) => second.screenViewerIds.size - first.screenViewerIds.size,
  );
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
