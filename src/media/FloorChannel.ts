import type { ClientEvent } from '../api/generated';
import type { ServerEventOf } from '../api/serverEvents';
import type { PeerConnection } from '../platform/webRtc';

/** The early copies repair a single loss, and the late ones a burst. */
const REPEAT_DELAYS_MS = [20, 60, 140, 300];

export type FloorCommand = Extract<ClientEvent, { type: 'turn.request' | 'turn.end' }>;
export type FloorReply = ServerEventOf<'turn.reply'>;

/**
 * Carries floor commands over a walkie room's media connection. It is unordered and unreliable, so
 * a lost copy delays no other, as it would on the socket.
 */
export class FloorChannel {
  private readonly channel: RTCDataChannel;
  private pendingRequest: { sequence: number; resolve(reply: FloorReply): void } | undefined;
  private repeatTimers: ReturnType<typeof setTimeout>[] = [];

  /** Must precede the connection's offer. */
  constructor(peer: PeerConnection) {
    this.channel = peer.createDataChannel('floor', {
      negotiated: true,
      id: 0,
      ordered: false,
      maxRetransmits: 0,
    });
    this.channel.onmessage = ({ data }) =>
      this.handleReply(JSON.parse(data as string) as FloorReply);
  }

  /** Replaces the previous request. Never settles if no copy is answered. */
  request(command: FloorCommand & { sequence: number }): Promise<FloorReply> {
    const sendCopy = () => {
      if (this.channel.readyState === 'open') {
        this.channel.send(JSON.stringify(command));
      }
    };
    this.stopRepeating();
    sendCopy();
    this.repeatTimers = REPEAT_DELAYS_MS.map(delayMs => setTimeout(sendCopy, delayMs));
    return new Promise(resolve => {
      this.pendingRequest = { sequence: command.sequence, resolve };
    });
  }

  private handleReply(reply: FloorReply): void {
    if (reply.sequence === this.pendingRequest?.sequence) {
      this.stopRepeating();
      this.pendingRequest.resolve(reply);
    }
  }

  private stopRepeating(): void {
    this.repeatTimers.forEach(timer => clearTimeout(timer));
  }
}
