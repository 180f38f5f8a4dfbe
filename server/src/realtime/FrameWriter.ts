import type { Duplex } from 'node:stream';

import type { WebSocket } from 'ws';

/** A client that is further behind is dropped. It reconnects and resumes. */
const MAX_BUFFERED_BYTES = 1024 * 1024;
/** Covers a full walkie room or conference. */
const MAX_IMMEDIATE_RECIPIENT_COUNT = 100;
/** Under half a millisecond of work. A turn grant waits for one batch at each of its steps. */
const BATCH_SIZE = 16;
const MAX_DEFERRAL_MS = 15;

export interface Recipient {
  socket: WebSocket;
  /** The TCP connection under `socket`. */
  transport: Duplex;
}

/**
 * Writes frames to each recipient in order. A frame for a large audience is written in batches, so
 * that it does not delay other rooms, and frames that wait for the same recipient share one write.
 */
export class FrameWriter {
  readonly #backlog = new Map<Recipient, Buffer[]>();
  #isBatchScheduled = false;
  #isDeferring = false;

  sendFrame(recipients: Recipient[], frame: Buffer): void {
    for (const recipient of recipients) {
      const frames = this.#appendFrame(recipient, frame);
      if (recipients.length <= MAX_IMMEDIATE_RECIPIENT_COUNT) {
        this.#writeFrames(recipient, frames);
      }
    }
    this.#scheduleBatch();
  }

  /**
   * Like `sendFrame`, but while such frames follow each other closely, each waits for up to
   * `MAX_DEFERRAL_MS`. Writes are most of the cost of a busy chat.
   */
  deferFrame(recipients: Recipient[], frame: Buffer): void {
    recipients.forEach(recipient => this.#appendFrame(recipient, frame));
    if (!this.#isDeferring) {
      this.#flushDeferredFrames();
    }
  }

  #flushDeferredFrames(): void {
    this.#isDeferring = this.#backlog.size > 0;
    if (this.#isDeferring) {
      this.#scheduleBatch();
      setTimeout(() => this.#flushDeferredFrames(), MAX_DEFERRAL_MS);
    }
  }

  #appendFrame(recipient: Recipient, frame: Buffer): Buffer[] {
    const frames = this.#backlog.get(recipient) ?? [];
    frames.push(frame);
    this.#backlog.set(recipient, frames);
    return frames;
  }

  #scheduleBatch(): void {
    if (this.#backlog.size > 0 && !this.#isBatchScheduled) {
      this.#isBatchScheduled = true;
      setImmediate(() => this.#writeBatch());
    }
  }

  #writeBatch(): void {
    let remainingCount = BATCH_SIZE;
    for (const [recipient, frames] of this.#backlog) {
      this.#writeFrames(recipient, frames);
      if (--remainingCount === 0) {
        break;
      }
    }
    this.#isBatchScheduled = false;
    this.#scheduleBatch();
  }

  #writeFrames(recipient: Recipient, frames: Buffer[]): void {
    const { socket, transport } = recipient;
    this.#backlog.delete(recipient);
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
      return;
    }
    transport.cork();
    frames.forEach(frame => socket.send(frame, { binary: false }));
    transport.uncork();
  }
}
