import type { Room } from '../../../api/generated';

/** The recording indicator of a surface that shows only text. */
export function addRecordingPrefix(room: Room, label: string): string {
  return room.recordingStartedAt ? `Recording · ${label}` : label;
}
