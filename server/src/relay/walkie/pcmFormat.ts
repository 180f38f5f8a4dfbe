/** Captured speech is mono, with 16-bit little-endian samples. */
export const PCM_SAMPLE_RATE = 16_000;
export const PCM_BYTES_PER_MS = (2 * PCM_SAMPLE_RATE) / 1000;
