import type { Socket } from 'node:net';
import { deserialize, serialize } from 'node:v8';

import type { SpeakerPacket } from '../conference/SpeakerTracks.js';
import type { VideoSourceId } from '../MediaRelay.js';
import type { VideoPacket } from '../video/videoPacket.js';

const LENGTH_PREFIX_BYTES = 4;

/** `sentAtMs` is from `getMonotonicTimeMs`. */
export type OriginMessage =
  | { type: 'audio'; speakerPacket: SpeakerPacket; sentAtMs: number }
  | { type: 'video'; id: VideoSourceId; packet: VideoPacket; sentAtMs: number }
  | { type: 'sourceAdded'; id: VideoSourceId; layerCount: number }
  | { type: 'sourceRemoved'; id: VideoSourceId };

export type EdgeMessage =
  | { type: 'demand'; id: VideoSourceId; layerCount: number }
  | { type: 'keyFrame'; id: VideoSourceId; layer: number };

/** Messages between two workers. They bypass the server process, whose pauses would be jitter. */
export class WorkerLink<Outgoing, Incoming> {
  #buffer = Buffer.alloc(0);

  constructor(
    private readonly socket: Socket,
    private readonly onMessage: (message: Incoming) => void,
    onError: (error: Error) => void,
  ) {
    socket.on('data', chunk => this.#readMessages(chunk));
    socket.on('error', (error: NodeJS.ErrnoException) => {
      // These two mean that the other worker closed the room first, or crashed and was reported.
      if (error.code !== 'EPIPE' && error.code !== 'ECONNRESET') {
        onError(error);
      }
    });
  }

  send(message: Outgoing): void {
    const body = serialize(message);
    const prefix = Buffer.allocUnsafe(LENGTH_PREFIX_BYTES);
    prefix.writeUInt32BE(body.length);
    this.socket.write(Buffer.concat([prefix, body]));
  }

  close(): void {
    this.socket.destroy();
  }

  #readMessages(chunk: Buffer): void {
    this.#buffer = Buffer.concat([this.#buffer, chunk]);
    while (this.#buffer.length >= LENGTH_PREFIX_BYTES) {
      const end = LENGTH_PREFIX_BYTES + this.#buffer.readUInt32BE();
      if (end > this.#buffer.length) {
        return;
      }
      const body = this.#buffer.subarray(LENGTH_PREFIX_BYTES, end);
      this.#buffer = this.#buffer.subarray(end);
      this.onMessage(deserialize(body) as Incoming);
    }
  }
}
