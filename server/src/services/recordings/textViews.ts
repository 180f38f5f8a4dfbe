import type { RecordingTexts } from './recordingViews.js';
import { getSpeakerName } from './speakerLabels.js';

/** Formats as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatOffset(offsetSec: number): string {
  const clockTime = new Date(offsetSec * 1000).toISOString().slice(11, 19);
  return clockTime.replace(/^(00:)?0?/, '');
}

/** The texts of a recording as the public page and the export show them. */
export function toReadableTexts({ summary, chapters, transcript, speakers }: RecordingTexts) {
  return {
    summary,
    chapters: chapters.map(chapter => ({ ...chapter, time: formatOffset(chapter.startSec) })),
    transcript: transcript.map(({ startSec, speakerId, text }) => ({
      startSec,
      time: formatOffset(startSec),
      speakerName: getSpeakerName(speakers, speakerId),
      text,
    })),
  };
}
