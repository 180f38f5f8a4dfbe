import type { ServerContext } from '../../context.js';
import type { Splash } from '../../schemas/stage.js';
import type { LiveRoom } from '../live/LiveRooms.js';

const SPLASH_DURATION_MS = 10_000;

export function getSplash({ clock, liveRooms }: ServerContext, roomId: string): Splash | null {
  const splash = liveRooms.rooms.get(roomId)?.splash;
  return splash
    ? { kind: splash.kind, remainingMs: Math.max(0, splash.endsAtMs - clock.now().getTime()) }
    : null;
}

/** The server announces the end, because Android runs no timers for an app in the background. */
export function endSplash({ hub, liveRooms }: ServerContext, roomId: string): void {
  const liveRoom = liveRooms.rooms.get(roomId);
  if (liveRoom?.splash) {
    liveRoom.splash.cancelTimer();
    liveRoom.splash = undefined;
    hub.sendToRoom(roomId, { type: 'stage.splash', roomId, splash: null });
  }
}

export function startSplash(
  context: ServerContext,
  liveRoom: LiveRoom,
  kind: Splash['kind'],
): void {
  liveRoom.splash?.cancelTimer();
  liveRoom.splash = {
    kind,
    endsAtMs: context.clock.now().getTime() + SPLASH_DURATION_MS,
    cancelTimer: context.clock.setTimer(
      () => endSplash(context, liveRoom.roomId),
      SPLASH_DURATION_MS,
    ),
  };
}
