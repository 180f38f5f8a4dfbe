export const OPUS_SAMPLES_PER_MS = 48;
/** 20 ms of CELT with its silence flag set. */
export const OPUS_SILENCE_FRAME = Buffer.from([0xf8, 0xff, 0xfe]);

const MAX_PACKET_DURATION_MS = 120;
const SILK_DURATIONS_MS = [10, 20, 40, 60];
const HYBRID_DURATIONS_MS = [10, 20];
const CELT_DURATIONS_MS = [2.5, 5, 10, 20];

function getFrameDurationMs(configuration: number): number {
  let durations = CELT_DURATIONS_MS;
  if (configuration < 12) {
    durations = SILK_DURATIONS_MS;
  } else if (configuration < 16) {
    durations = HYBRID_DURATIONS_MS;
  }
  return durations[configuration % durations.length] ?? 0;
}

/** Reads the number of 48 kHz samples from the packet's TOC byte (RFC 6716, section 3.1). */
export function getOpusSampleCount(payload: Buffer): number {
  const toc = payload[0] ?? 0;
  const frameCountCode = toc & 0b11;
  const frameCount =
    frameCountCode === 3 ? (payload[1] ?? 0) & 0x3f : Math.min(frameCountCode + 1, 2);
  const durationMs = Math.max(frameCount, 1) * getFrameDurationMs(toc >> 3);
  return Math.min(durationMs, MAX_PACKET_DURATION_MS) * OPUS_SAMPLES_PER_MS;
}
