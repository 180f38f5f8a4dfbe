import type { Language, Recording } from '../../../api/generated';

/** Returns `recording` unchanged until its translation into `language` is ready. */
export function applyTranslation(recording: Recording, language: Language | null): Recording {
  const translation = language && recording.translations[language];
  if (translation?.state !== 'ready') {
    return recording;
  }
  return {
    ...recording,
    summary: translation.summary,
    chapters: recording.chapters.map((chapter, index) => ({
      ...chapter,
      title: translation.chapterTitles[index] ?? chapter.title,
    })),
    transcript: recording.transcript.map((segment, index) => ({
      ...segment,
      text: translation.transcriptTexts[index] ?? segment.text,
    })),
  };
}
