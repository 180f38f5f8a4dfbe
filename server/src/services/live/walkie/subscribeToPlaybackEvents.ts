import type { LiveContext } from '../../../context.js';
import type { PlaybackResult, RelayEvents } from '../../../relay/MediaRelay.js';
import { listTurns } from '../../../repositories/turns.js';
import type { ServerEventOf } from '../../../schemas/events.js';
import { sendPeerState, storePeerState } from '../base/peerState.js';
import { hasGap } from './hasGap.js';
import { discardReceipts, queueDeliveryTask, sendMissedTurns } from './receipts.js';
import { queueReplayTurn } from './replay.js';

/** `durationMs` leaves out the speaker's own gaps, so those never count against a listener. */
function getOutcome({
  isFinished,
  durationMs,
  deliveredMs,
  longestGapMs,
}: PlaybackResult): ServerEventOf<'playback.ended'>['outcome'] {
  if (!isFinished) {
    return 'interrupted';
  }
  return hasGap(durationMs - deliveredMs, durationMs, longestGapMs) ? 'partial' : 'delivered';
}

async function announcePlayback(
  context: LiveContext,
  { roomId, userId, turnId, kind, positionMs }: RelayEvents['playbackStarted'][0],
): Promise<void> {
  const { db, liveRooms } = context;
  const recentSpeaker = liveRooms.findWalkie(roomId)?.speakersByTurn.get(turnId);
  const speaker = recentSpeaker ?? (await listTurns(db, [turnId]))[0]?.speaker;
  if (speaker) {
    sendPeerState(context, userId, 'playback', {
      type: 'playback.started',
      roomId,
      turnId,
      kind,
      speaker,
      positionMs,
    });
  }
}

/** Tells each listener what the relay plays to them, and each speaker what it received. */
export function subscribeToPlaybackEvents(context: LiveContext): void {
  const { hub, relay } = context;

  relay.events.on('playbackStarted', playback =>
    queueDeliveryTask(context, playback.userId, () => announcePlayback(context, playback)),
  );
  relay.events.on('playbackEnded', result => {
    const { roomId, userId, turnId, hasNext } = result;
    const event = { type: 'playback.ended', roomId, turnId, hasNext } as const;
    queueDeliveryTask(context, userId, () => {
      hub.sendToUser(userId, { ...event, outcome: getOutcome(result) });
      // A repeated `delivered` would confirm a turn that the phone had silenced.
      storePeerState(context, userId, 'playback', { ...event, outcome: 'interrupted' });
    });
  });
  // Not queued, so that an emergency never waits for the query of `announcePlayback`.
  relay.events.on('pendingTurnChanged', ({ roomId, userId, turn }) =>
    sendPeerState(context, userId, 'pendingTurn', { type: 'playback.pending', roomId, turn }),
  );
  relay.events.on('backlogExpired', ({ roomId, userId }) =>
    queueDeliveryTask(context, userId, () => sendMissedTurns(context, userId, roomId)),
  );
  relay.events.on('turnAudioCompleted', completion => {
    const { roomId, turnId, speakerId, durationMs, missingMs, longestGapMs } = completion;
    if (durationMs === 0) {
      discardReceipts(context, turnId);
    }
    hub.sendToUser(speakerId, {
      type: 'turn.completed',
      roomId,
      turnId,
      receivedMs: Math.round(durationMs),
      hasGap: hasGap(missingMs, durationMs + missingMs, longestGapMs),
    });
  });
  relay.events.on('replayTurnAdded', turn => queueReplayTurn(context, turn));
  relay.events.on('linkQualityChanged', ({ roomId, userId, isWeak }) =>
    sendPeerState(context, userId, 'linkQuality', { type: 'media.quality', roomId, isWeak }),
  );
}
