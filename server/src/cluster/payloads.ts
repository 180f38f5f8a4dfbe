/** PostgreSQL rejects a NOTIFY payload of 8,000 bytes. */
const MAX_CHUNK_LENGTH = 7900;

/**
 * Each payload starts with the number of payloads that follow it. That also makes them distinct:
 * PostgreSQL drops a payload that repeats within a transaction.
 */
export function splitIntoPayloads(text: string): string[] {
  const encodedText = Buffer.from(text).toString('base64');
  const chunkCount = Math.ceil(encodedText.length / MAX_CHUNK_LENGTH);
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = encodedText.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH);
    return `${chunkCount - index - 1} ${chunk}`;
  });
}

/** Needs no sender id, because the notifications of one transaction arrive together and in order. */
export class PayloadAssembler {
  readonly #chunks: string[] = [];

  /** Returns the text when `payload` is its last one. */
  addPayload(payload: string): string | undefined {
    const [remainingCount, chunk = ''] = payload.split(' ');
    this.#chunks.push(chunk);
    return remainingCount === '0'
      ? Buffer.from(this.#chunks.splice(0).join(''), 'base64').toString()
      : undefined;
  }
}
