import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { type Audio, PeerConnection, type Track, type Video } from 'node-datachannel';

import { catchErrors, type WorkerContext } from '../worker/WorkerContext.js';
import { DATA_CHANNEL_CONFIG, MAX_MESSAGE_BYTES, MessageChannel } from './MessageChannel.js';
import { applyPublicAddress, createOfferError, type Offer } from './sdp.js';

const CONNECT_TIMEOUT_MS = 30_000;

export interface ConnectionEvents {
  connected: [];
  /** The transport failed or the client closed it. Not emitted after `close`. */
  disconnected: [];
}

/**
 * A shared port finds a new client's connection by `iceUfrag`, so a duplicate never connects. The
 * library's own has 24 bits, too few for thousands of listeners.
 */
function createIceCredentials() {
  return { iceUfrag: randomBytes(8).toString('hex'), icePwd: randomBytes(16).toString('hex') };
}

/** The answering side of one WebRTC connection. It shares its UDP port with other connections. */
export abstract class Connection<
  Events extends ConnectionEvents & Record<keyof Events, unknown[]>,
> extends EventEmitter<Events> {
  state: 'connecting' | 'connected' | 'closed' = 'connecting';
  messageChannel: MessageChannel | undefined;

  readonly #connection: PeerConnection;
  readonly #tracks: Track[] = [];
  readonly #connectTimer = setTimeout(() => this.#handleClosure(), CONNECT_TIMEOUT_MS);

  constructor(protected readonly context: WorkerContext) {
    super();
    this.#connection = new PeerConnection('relay', {
      iceServers: [],
      bindAddress: context.settings.bindAddress,
      enableIceUdpMux: true,
      disableAutoNegotiation: true,
      maxMessageSize: MAX_MESSAGE_BYTES,
      ...context.getNextPortRange(),
    });
    this.#connection.onStateChange(
      catchErrors(context, state => {
        if (state === 'connected') {
          this.#waitUntilTracksOpen();
        } else if (['disconnected', 'failed', 'closed'].includes(state)) {
          this.#handleClosure();
        }
      }),
    );
  }

  close(): void {
    if (this.state === 'closed') {
      return;
    }
    this.state = 'closed';
    clearTimeout(this.#connectTimer);
    // Closing only the connection leaks the native memory of its tracks.
    this.#tracks.forEach(track => track.close());
    this.messageChannel?.close();
    this.#connection.close();
  }

  /** Returns the answer. `addTracks` calls `addTrack` for each m-line. Closes after a failure. */
  protected acceptOffer(offer: Offer, addTracks: () => void): string {
    try {
      addTracks();
      return applyPublicAddress(this.#createAnswer(offer), this.context.settings.publicAddress);
    } catch (error) {
      this.close();
      throw error;
    }
  }

  /** `onMessage` receives the track's RTP and RTCP packets. */
  protected addTrack(description: Audio | Video, onMessage?: (data: Buffer) => void): Track {
    const track = this.#connection.addTrack(description);
    this.#tracks.push(track);
    track.onClosed(catchErrors(this.context, () => this.#handleClosure()));
    if (onMessage) {
      track.onMessage(
        catchErrors(this.context, data => {
          if (this.state !== 'closed') {
            onMessage(data);
          }
        }),
      );
    }
    return track;
  }

  /** Call it after the last `addTrack`. */
  protected addMessageChannel(onMessage: (message: string) => void): void {
    const handleClosure = catchErrors(this.context, () => this.#handleClosure());
    const channel = this.#connection.createDataChannel('floor', DATA_CHANNEL_CONFIG);
    channel.onClosed(handleClosure);
    this.messageChannel = new MessageChannel(
      channel,
      catchErrors(this.context, message => {
        if (this.state !== 'closed') {
          onMessage(message);
        }
      }),
    );
    // Nothing would read the messages of any other channel.
    this.#connection.onDataChannel(handleClosure);
    // The connection's own state now waits for the SCTP handshake, which audio does not need.
    this.#waitUntilTracksOpen();
  }

  #createAnswer(offer: Offer): string {
    try {
      this.#connection.setRemoteDescription(offer.sdp, 'offer');
    } catch (error) {
      throw createOfferError((error as Error).message, error);
    }
    // Without a STUN server, gathering completes within this call.
    this.#connection.setLocalDescription('answer', createIceCredentials());
    const answer = this.#connection.localDescription();
    if (!answer) {
      throw new Error('setLocalDescription produced no answer');
    }
    return answer.sdp;
  }

  /** Sets `onOpen` only where needed: libuv scans every native callback whenever one is called. */
  #waitUntilTracksOpen(): void {
    if (this.state !== 'connecting') {
      return;
    }
    const pendingTrack = this.#tracks.findLast(track => !track.isOpen());
    if (pendingTrack) {
      pendingTrack.onOpen(catchErrors(this.context, () => this.#waitUntilTracksOpen()));
      return;
    }
    this.state = 'connected';
    clearTimeout(this.#connectTimer);
    (this as EventEmitter).emit('connected');
  }

  #handleClosure(): void {
    if (this.state !== 'closed') {
      this.close();
      (this as EventEmitter).emit('disconnected');
    }
  }
}
