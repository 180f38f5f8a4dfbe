import type { RecordingTexts } from './recordingViews.js';

const OMITTED_SPEECH_NOTE = 'Some parts are left out, because not everyone allowed AI features.';
const UNTRANSLATED_NOTE = 'Some parts aren’t translated, because not everyone allowed AI features.';

/** Formats as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatOffset(offsetSec: number): string {
  const clockTime = new Date(offsetSec * 1000).toISOString().slice(11, 19);
  return clockTime.replace(/^(00:)?0?/, '');
}

/** Lists the languages whose translation is ready, each with its name in that language. */
export function listTranslatedLanguages({ translations }: RecordingTexts) {
  return Object.entries(translations)
    .filter(([, translation]) => translation.state === 'ready')
    .map(([code]) => ({ code, name: new Intl.DisplayNames(code, { type: 'language' }).of(code) }));
}

/** The texts of a recording as the public page and the export show them. */
export function toReadableTexts(
  { summary, chapters, transcript, translations, hasOmittedSpeech }: RecordingTexts,
  language?: string,
) {
  const translation = language ? translations[language] : undefined;
  return {
    omissionNotes: [
      ...(hasOmittedSpeech ? [OMITTED_SPEECH_NOTE] : []),
      ...(translation?.omittedSegmentCount ? [UNTRANSLATED_NOTE] : []),
    ],
    summary: translation?.summary ?? summary,
    chapters: chapters.map(({ startSec, title }, index) => ({
      startSec,
      time: formatOffset(startSec),
      title: translation?.chapterTitles[index] ?? title,
    })),
    transcript: transcript.map(({ startSec, speakerName, text }, index) => ({
      startSec,
      time: formatOffset(startSec),
      speakerName,
      text: translation?.transcriptTexts[index] ?? text,
    })),
  };
}
