import type { Profile } from '../../schemas/users.js';

// The language model sees labels instead of names, and the stored text keeps them. A response
// therefore has each speaker's current name, and a deleted account leaves none behind.
const LABEL_PATTERN = /SPEAKER_(\d+)/g;

export const LABEL_INSTRUCTIONS =
  'People have labels such as SPEAKER_1. Refer to a speaker only by that label, copied exactly.';

export function formatSpeakerLabel(speakerNumber: number): string {
  return `SPEAKER_${speakerNumber}`;
}

export function getSpeakerName(speakers: Profile[], speakerId: string | null): string {
  return speakers.find(speaker => speaker.id === speakerId)?.displayName ?? 'Deleted user';
}

export function replaceSpeakerLabels(text: string, namesByNumber: Map<number, string>): string {
  return text.replace(
    LABEL_PATTERN,
    (_label, digits: string) => namesByNumber.get(Number(digits)) ?? 'Someone',
  );
}
