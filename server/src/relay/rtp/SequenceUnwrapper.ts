import { subtractSequenceNumbers } from './rtpPacket.js';

/** Maps one stream's 16-bit sequence numbers to numbers that start at 0 and do not wrap. */
export class SequenceUnwrapper {
  /** The highest number so far, or -1. */
  highest = -1;

  /** Adding it to an unwrapped number gives the sender's. */
  #offset = 0;

  /** A step above `maxStep` is a restart of the stream, and counts as a step of 1. */
  constructor(private readonly maxStep: number) {}

  /** Like `unwrap`, for a packet that has arrived. */
  add(wrappedNumber: number): number {
    if (this.highest < 0 || Math.abs(this.unwrap(wrappedNumber) - this.highest) > this.maxStep) {
      this.#offset = wrappedNumber - this.highest - 1;
    }
    const sequenceNumber = this.unwrap(wrappedNumber);
    this.highest = Math.max(this.highest, sequenceNumber);
    return sequenceNumber;
  }

  unwrap(wrappedNumber: number): number {
    return this.highest + subtractSequenceNumbers(wrappedNumber, this.wrap(this.highest));
  }

  wrap(sequenceNumber: number): number {
    return (sequenceNumber + this.#offset) & 0xffff;
  }
}
