import { EventEmitter } from 'node:events';

import type { RelayEvents } from '../MediaRelay.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import { ReplayStore } from './ReplayStore.js';
import { WalkieRoom } from './WalkieRoom.js';

const MAX_TURN_DURATION_MS = 10_000;

/**
 * A walkie room for one user. Their turn, whose id is `roomId`, starts when they connect and is
 * replayed when it ends. Its events stay private, because no service has such a room.
 */
export function createEchoRoom(context: WorkerContext, roomId: string): WalkieRoom {
  const events = new EventEmitter<RelayEvents>();
  const replayStore = new ReplayStore();
  const emit = (name: keyof RelayEvents, payload: unknown) =>
    void events.emit(name, payload as never);
  const room = new WalkieRoom({ ...context, emit }, roomId, replayStore);

  events.once('peerConnected', ({ userId: speakerId }) =>
    room.startTurn({
      roomId,
      turnId: roomId,
      speakerId,
      maxDurationMs: MAX_TURN_DURATION_MS,
      wakingListenerIds: [],
    }),
  );
  events.once('turnAudioCompleted', ({ turnId, speakerId, durationMs, missingMs }) => {
    const [audio] = replayStore.list(roomId);
    const totalMs = durationMs + missingMs;
    const hasSpeech =
      audio?.listFrames().some(frame => frame.payload.length > 0 && !frame.isSilent) ?? false;
    const reportResult = ({ deliveredMs }: { deliveredMs: number }) =>
      context.emit('echoFinished', { roomId, hasSpeech, totalMs, lostMs: totalMs - deliveredMs });
    if (!hasSpeech) {
      reportResult({ deliveredMs: durationMs });
      return;
    }
    events.once('playbackEnded', reportResult);
    // The turn still holds the floor during this event.
    setImmediate(() => room.replayTurns(speakerId, [{ turnId }]));
  });
  return room;
}
