import type { TranscriptSegmentRow } from '../../db/tables/recordings.js';
import { foldText } from '../../lib/textMatching.js';
import type { Profile } from '../../schemas/users.js';

// The language model sees labels instead of names, and the stored text keeps them, so that a
// deleted account leaves no name behind.
const LABEL_PATTERN = /SPEAKER_(\d+)/g;

export const LABEL_INSTRUCTIONS =
  'People have labels such as SPEAKER_1. Refer to a speaker only by that label, copied exactly.';

export function formatSpeakerLabel(speakerNumber: number): string {
  return `SPEAKER_${speakerNumber}`;
}

/**
 * Returns a distinct name for each speaker number. If two names match, all get their number, so that
 * no chosen name can equal a numbered one.
 */
export function assignSpeakerNames(
  segments: TranscriptSegmentRow[],
  speakers: Pick<Profile, 'id' | 'displayName'>[],
): Map<number, string> {
  const idsByNumber = new Map(segments.map(segment => [segment.speakerNumber, segment.speakerId]));
  const entries = [...idsByNumber].map(([speakerNumber, speakerId]) => ({
    speakerNumber,
    name: speakers.find(({ id }) => id === speakerId)?.displayName ?? 'Deleted user',
  }));
  const areDistinct = new Set(entries.map(({ name }) => foldText(name))).size === entries.length;
  return new Map(
    entries.map(({ speakerNumber, name }) => [
      speakerNumber,
      areDistinct ? name : `${name} (speaker ${speakerNumber})`,
    ]),
  );
}

export function getSpeakerName(namesByNumber: Map<number, string>, speakerNumber: number): string {
  return namesByNumber.get(speakerNumber) ?? 'Someone';
}

export function replaceSpeakerLabels(text: string, namesByNumber: Map<number, string>): string {
  return text.replace(LABEL_PATTERN, (_label, digits: string) =>
    getSpeakerName(namesByNumber, Number(digits)),
  );
}
