import type { AttachmentRole } from '../../../api/generated';

export const WAVEFORM_LEVEL_COUNT = 64;

function isLevel(value: unknown): value is number {
  return typeof value === 'number' && value >= 0 && value <= 100;
}

/** Validates a role from an envelope, which the server could not. An invalid one is dropped. */
export function parseAttachmentRole(value: unknown): AttachmentRole | undefined {
  const { type, durationMs, waveform } = Object(value) as Record<string, unknown>;
  if (typeof durationMs !== 'number' || !Number.isSafeInteger(durationMs) || durationMs < 0) {
    return undefined;
  }
  if (type === 'voice' && Array.isArray(waveform)) {
    return { type, durationMs, waveform: waveform.slice(0, WAVEFORM_LEVEL_COUNT).filter(isLevel) };
  }
  return type === 'poster' ? { type, durationMs } : undefined;
}
