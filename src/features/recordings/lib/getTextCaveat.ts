import type { Language, Recording } from '../../../api/generated';

/** Says what the texts on screen lack, if anything. */
export function getTextCaveat(
  { aiState, hasOmittedSpeech, transcript, translations }: Recording,
  language: Language | null,
): string | undefined {
  if (aiState === 'delayed') {
    return 'The AI service is busy. The rest will follow.';
  }
  if (aiState !== 'ready') {
    return 'This transcript may be incomplete.';
  }
  const untranslatedCount = (language && translations[language]?.omittedSegmentCount) ?? 0;
  if (untranslatedCount > 0) {
    return untranslatedCount < transcript.length
      ? 'Some parts aren’t translated, because not everyone allowed AI features.'
      : 'Not translated, because the speakers haven’t allowed AI features.';
  }
  return hasOmittedSpeech
    ? 'Some parts are left out, because not everyone allowed AI features.'
    : undefined;
}
