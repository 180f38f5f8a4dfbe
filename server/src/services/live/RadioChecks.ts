import { randomUUID } from 'node:crypto';

import type { DomainEventBus } from '../../cluster/DomainEventBus.js';
import { ApiError } from '../../errors.js';
import type { CancelTimer, Clock } from '../../lib/clock.js';
import type { RealtimeHub } from '../../realtime/RealtimeHub.js';
import type { MediaRelay, RelayEvents } from '../../relay/MediaRelay.js';
import type { ClientEventOf } from '../../schemas/events.js';
import type { RadioCheckOutcome } from '../../schemas/radioCheck.js';
import { hasGap } from './walkie/hasGap.js';

/** Covers connecting, the longest turn and its playback. */
const CHECK_TIMEOUT_MS = 35_000;
const MAX_CHECK_COUNT = 500;

interface RadioCheck {
  userId: string;
  /** Names an `echo` room in the relay, and nothing in the database. */
  roomId: string;
  offerId: string;
  cancelTimer: CancelTimer;
}

interface Dependencies {
  clock: Clock;
  domainEvents: DomainEventBus;
  hub: RealtimeHub;
  relay: MediaRelay;
}

function getOutcome({
  hasSpeech,
  lostMs,
  totalMs,
}: RelayEvents['echoFinished'][0]): RadioCheckOutcome {
  if (totalMs === 0 || hasGap(lostMs, totalMs)) {
    return 'lossy';
  }
  return hasSpeech ? 'clear' : 'silent';
}

/** Lets each user on this instance hear their own voice through the relay, one check at a time. */
export class RadioChecks {
  /** Keyed by user id. */
  readonly #checks = new Map<string, RadioCheck>();

  constructor(private readonly dependencies: Dependencies) {
    const { domainEvents, relay } = dependencies;
    domainEvents.on('userDisconnected', userId => this.closeCheck(userId));
    relay.events.on('echoFinished', result => this.#finishCheck(result.roomId, getOutcome(result)));
    relay.events.on('roomLost', ({ roomId }) => this.#finishCheck(roomId, 'aborted'));
  }

  async openCheck(
    userId: string,
    { offerId, offerSdp }: ClientEventOf<'radioCheck.join'>,
  ): Promise<void> {
    const { clock, hub, relay } = this.dependencies;
    this.closeCheck(userId);
    if (this.#checks.size >= MAX_CHECK_COUNT) {
      throw new ApiError('service_unavailable', `${MAX_CHECK_COUNT} radio checks are running`);
    }
    const roomId = randomUUID();
    const cancelTimer = clock.setTimer(
      () => this.#finishCheck(roomId, 'aborted'),
      CHECK_TIMEOUT_MS,
    );
    this.#checks.set(userId, { userId, roomId, offerId, cancelTimer });
    relay.configureRoom({ roomId, mode: 'echo', replayEnabled: true });
    const answerSdp = await relay.connectPeer({ roomId, userId, offerSdp });
    hub.sendToUser(userId, { type: 'radioCheck.answer', offerId, answerSdp });
  }

  async startPlayback(userId: string, sentPacketCount: number | undefined): Promise<void> {
    const roomId = this.#checks.get(userId)?.roomId;
    if (roomId) {
      await this.dependencies.relay.endTurn({
        roomId,
        turnId: roomId,
        drain: true,
        sentPacketCount,
      });
    }
  }

  /** Also discards the audio. */
  closeCheck(userId: string): void {
    const check = this.#checks.get(userId);
    if (check) {
      this.#checks.delete(userId);
      check.cancelTimer();
      this.dependencies.relay.closeRoom(check.roomId);
    }
  }

  #finishCheck(roomId: string, outcome: RadioCheckOutcome): void {
    const check = [...this.#checks.values()].find(candidate => candidate.roomId === roomId);
    if (check) {
      const { userId, offerId } = check;
      this.dependencies.hub.sendToUser(userId, { type: 'radioCheck.closed', offerId, outcome });
      this.closeCheck(userId);
    }
  }
}
