import type { LiveContext } from '../../../context.js';
import type { CapturedStill, PeerAddress } from '../../../relay/MediaRelay.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import type { LivePodium } from '../base/LiveRooms.js';
import { sendPeerState } from '../base/peerState.js';
import type { StillQueue, StillReason } from '../base/StillQueue.js';
import { createStill } from './createStill.js';

// An instance sends at most 800 stills and 25 MB a second, whatever the size of its audiences.
const BATCH_INTERVAL_MS = 25;
const MAX_BATCH_RECIPIENT_COUNT = 20;
const MAX_BATCH_BYTES = 625_000;
const IDLE_INTERVAL_MS = 200;

function findScreenShare({ participants }: LivePodium) {
  for (const [senderId, { uplinks }] of participants) {
    const uplink = uplinks.get('screen');
    if (uplink) {
      return { senderId, uplink };
    }
  }
  return undefined;
}

function notifySharer({ hub }: LiveContext, podium: LivePodium): void {
  const share = findScreenShare(podium);
  if (share) {
    const isFull = podium.stillQueue.size > 0;
    hub.sendToUser(share.senderId, { type: 'video.full', roomId: podium.roomId, isFull });
  }
}

/** Sends batches until the share ends or nobody needs stills. */
function scheduleBatch(context: LiveContext, roomId: string, intervalMs = BATCH_INTERVAL_MS): void {
  const { clock, coalescer, hub, liveRooms } = context;
  coalescer.schedule(`video.still:${roomId}`, intervalMs, () => {
    const podium = liveRooms.findPodium(roomId);
    const share = podium && findScreenShare(podium);
    if (!podium?.stillQueue.size || !share?.uplink.still) {
      return;
    }
    const { id, imageBase64 } = share.uplink.still;
    const maxCount = Math.min(
      MAX_BATCH_RECIPIENT_COUNT,
      Math.floor(MAX_BATCH_BYTES / imageBase64.length),
    );
    const userIds = podium.stillQueue.takeRecipients(id, maxCount, clock.now().getTime());
    if (userIds.length === 0) {
      scheduleBatch(context, roomId, IDLE_INTERVAL_MS);
      return;
    }
    hub.sendToUsers(userIds, {
      type: 'video.still',
      roomId,
      senderId: share.senderId,
      imageBase64,
    });
    const podiumCount = liveRooms.listPodiums().filter(({ stillQueue }) => stillQueue.size).length;
    scheduleBatch(context, roomId, podiumCount * BATCH_INTERVAL_MS);
  });
}

async function storeStill(
  context: LiveContext,
  { roomId, senderId, image }: CapturedStill,
): Promise<void> {
  const podium = context.liveRooms.findPodium(roomId);
  const uplink = podium?.participants.get(senderId)?.uplinks.get('screen');
  if (!podium || !uplink) {
    return;
  }
  const still = await createStill(image, uplink.still).catch((error: unknown) => {
    context.logger.warn({ err: error, roomId }, 'A key frame of a shared screen does not decode');
    return undefined;
  });
  if (!still || podium.stillQueue.size === 0) {
    return;
  }
  const isFirstStill = !uplink.still;
  uplink.still = still;
  if (isFirstStill) {
    notifySharer(context, podium);
    scheduleBatch(context, roomId);
  }
}

/** Applies `update`, and has the relay capture stills only while the queue has users. */
function updateQueue(
  context: LiveContext,
  podium: LivePodium,
  update: (queue: StillQueue) => void,
): void {
  const wasEnabled = podium.stillQueue.size > 0;
  update(podium.stillQueue);
  const isEnabled = podium.stillQueue.size > 0;
  if (isEnabled !== wasEnabled) {
    context.relay.setStillCapture({ roomId: podium.roomId, isEnabled });
    delete findScreenShare(podium)?.uplink.still;
    notifySharer(context, podium);
  }
}

function setStillReason(
  context: LiveContext,
  { roomId, userId }: PeerAddress,
  reason: StillReason,
  applies: boolean,
): void {
  const podium = context.liveRooms.findPodium(roomId);
  // Only a member with `view` has a peer.
  if (podium?.peers.has(userId)) {
    updateQueue(context, podium, queue => queue.setReason(userId, reason, applies));
    const isFull = podium.stillQueue.has(userId);
    sendPeerState(context, userId, 'stills', { type: 'video.full', roomId, isFull });
  }
}

/** Call it when the user's peer is removed. */
export function stopStills(context: LiveContext, podium: LivePodium, userId: string): void {
  updateQueue(context, podium, queue => queue.remove(userId));
}

export function acknowledgeStill(
  { clock, liveRooms }: LiveContext,
  userId: string,
  { roomId }: ClientEventOf<'video.stillAck'>,
): void {
  liveRooms.findPodium(roomId)?.stillQueue.acknowledgeStill(userId, clock.now().getTime());
}

/** Sends stills of a podium's shared screen to those who ask for it and get no video. */
export function subscribeToStillEvents(context: LiveContext): void {
  const { coalescer, relay } = context;
  relay.events.on('viewerLimitChanged', ({ isLimited, ...address }) =>
    setStillReason(context, address, 'viewerLimit', isLimited),
  );
  relay.events.on('downlinkChanged', ({ isWeak, ...address }) =>
    setStillReason(context, address, 'weakDownlink', isWeak),
  );
  relay.events.on('stillCaptured', still =>
    coalescer.schedule(`storeStill:${still.roomId}`, 0, () => storeStill(context, still)),
  );
}
