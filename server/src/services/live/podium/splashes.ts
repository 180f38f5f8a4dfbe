import type { LiveContext } from '../../../context.js';
import type { Splash } from '../../../schemas/podium.js';
import { requirePermission } from '../../access/permissions.js';
import type { LivePodium } from '../base/LiveRooms.js';

const SPLASH_DURATION_MS = 10_000;

export function getSplash({ clock, liveRooms }: LiveContext, roomId: string): Splash | null {
  const splash = liveRooms.findPodium(roomId)?.splash;
  const nowMs = clock.now().getTime();
  return splash && splash.endsAtMs > nowMs
    ? { kind: splash.kind, remainingMs: splash.endsAtMs - nowMs }
    : null;
}

export function startSplash(
  { clock }: LiveContext,
  liveRoom: LivePodium,
  kind: Splash['kind'],
): void {
  liveRoom.splash = { kind, endsAtMs: clock.now().getTime() + SPLASH_DURATION_MS };
}

export async function skipSplash(
  { db, hub, liveRooms }: LiveContext,
  userId: string,
  roomId: string,
): Promise<void> {
  await requirePermission(db, userId, roomId, 'controlBroadcast');
  const liveRoom = liveRooms.findPodium(roomId);
  if (liveRoom?.splash) {
    liveRoom.splash = undefined;
    hub.sendToRoom(roomId, { type: 'stage.splash', roomId, splash: null });
  }
}
