import { createWriteStream, type WriteStream } from 'node:fs';
import path from 'node:path';
import { finished } from 'node:stream/promises';

import { AudioRewriter } from '../rtp/AudioRewriter.js';
import type { RtpPacket } from '../rtp/rtpPacket.js';
import { createPacketFileName, encodeRecord } from './packetFile.js';

interface SpeakerFile {
  stream: WriteStream;
  closed: Promise<void>;
  rewriter: AudioRewriter;
  lastOffsetSamples: number;
}

/** Appends each speaker's packets to a file of their own. */
export class RoomRecorder {
  readonly #files = new Map<string, SpeakerFile>();
  readonly #startedAtMs: number;
  #hasFailed = false;

  constructor(
    private readonly directory: string,
    offsetMs: number,
    private readonly onFailure: (error: unknown) => void,
  ) {
    this.#startedAtMs = performance.now() - offsetMs;
  }

  /** `spokenAtMs` is on the clock of `performance.now()`. It is in the past for a repaired packet. */
  write(speakerId: string, packet: RtpPacket, spokenAtMs = performance.now()): void {
    if (this.#hasFailed) {
      return;
    }
    const file = this.#files.get(speakerId) ?? this.#openFile(speakerId);
    const output = file.rewriter.rewrite(packet, spokenAtMs - this.#startedAtMs);
    if (output && output.timestamp > file.lastOffsetSamples) {
      file.lastOffsetSamples = output.timestamp;
      file.stream.write(encodeRecord(output.timestamp, output.payload));
    }
  }

  async close(): Promise<void> {
    this.#files.forEach(file => file.stream.end());
    await Promise.all([...this.#files.values()].map(file => file.closed));
  }

  #openFile(speakerId: string): SpeakerFile {
    const stream = createWriteStream(path.join(this.directory, createPacketFileName(speakerId)));
    const file = {
      stream,
      closed: finished(stream).catch((error: unknown) => this.#handleFailure(error)),
      rewriter: new AudioRewriter(),
      lastOffsetSamples: -1,
    };
    this.#files.set(speakerId, file);
    return file;
  }

  #handleFailure(error: unknown): void {
    if (!this.#hasFailed) {
      this.#hasFailed = true;
      this.onFailure(error);
    }
  }
}
