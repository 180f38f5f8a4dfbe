import { randomUUID } from 'node:crypto';

import { createNumberedFrames, readFrameNumber } from '../dev/opusFrames.js';
import { RelayClient, type RelayClientOptions } from '../dev/RelayClient.js';
import type { ClientEventOf } from '../src/schemas/events.js';
import type { TurnPriority } from '../src/schemas/turns.js';
import type { TestSocket } from './TestSocket.js';
import type { TestUser } from './TestUser.js';

export function connectMedia(
  socket: TestSocket,
  roomId: string,
  media: RelayClient,
  fields: Pick<ClientEventOf<'media.join'>, 'mode' | 'keptRoomIds'> = {},
) {
  const offerId = randomUUID();
  return media.connect(async offerSdp => {
    socket.send({ type: 'media.join', roomId, offerId, offerSdp, ...fields });
    return (await socket.waitForEvent('media.answer', event => event.offerId === offerId))
      .answerSdp;
  });
}

/** A user in a room's audio, with a real socket and a real relay connection. */
export class TestParticipant {
  private constructor(
    readonly user: TestUser,
    readonly roomId: string,
    readonly socket: TestSocket,
    readonly media: RelayClient,
  ) {}

  static async join(
    user: TestUser,
    roomId: string,
    options?: RelayClientOptions,
  ): Promise<TestParticipant> {
    const socket = await user.connect();
    const media = new RelayClient(options);
    await connectMedia(socket, roomId, media);
    return new TestParticipant(user, roomId, socket, media);
  }

  /** The numbers of the `createNumberedFrames` frames that have arrived. */
  get frameNumbers(): number[] {
    return this.media.audioFrames.map(readFrameNumber);
  }

  /** Resolves when the server lists this participant, which a podium room never does. */
  async waitUntilListed(): Promise<this> {
    await this.socket.waitForEvent('room.state', event => event.listenerIds.includes(this.user.id));
    return this;
  }

  takeTurn(priority?: TurnPriority) {
    this.socket.send({ type: 'turn.request', roomId: this.roomId, priority });
    return this.socket.waitForEvent('turn.granted', event => event.speakerId === this.user.id);
  }

  /** Takes a turn and sends audio until the connection closes. */
  async startTalking(priority?: TurnPriority) {
    const turn = await this.takeTurn(priority);
    void this.media.playFrames(createNumberedFrames(3000));
    return turn;
  }

  async releaseTurn(): Promise<void> {
    const { sentPacketCount } = this.media;
    await this.socket.request({ type: 'turn.end', roomId: this.roomId, sentPacketCount });
  }

  /** Takes a turn, sends `frames` at once and releases. Returns the turn's id. */
  async sendTurn(frames: Buffer[]): Promise<string> {
    const { turnId } = await this.takeTurn();
    this.media.sendFrames(frames);
    await this.releaseTurn();
    return turnId;
  }

  close(): void {
    this.media.close();
    this.socket.close();
  }
}
