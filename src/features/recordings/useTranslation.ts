import { useMemo, useState } from 'react';

import {
  type AiState,
  type Language,
  type Recording,
  useTranslateRecordingMutation,
} from '../../api/generated';
import { useToast } from '../base/toast/useToast';
import { applyTranslation } from './lib/applyTranslation';

/** `language` is null for the original. Selecting one requests its translation unless a complete one is stored. */
export function useTranslation(recording: Recording) {
  const { id: recordingId, roomId, translations } = recording;
  const { showError } = useToast();
  const [language, setLanguage] = useState<Language | null>(null);
  const [requestTranslation, { isLoading }] = useTranslateRecordingMutation();
  const translatedRecording = useMemo(
    () => applyTranslation(recording, language),
    [recording, language],
  );

  function selectLanguage(nextLanguage: Language | null) {
    setLanguage(nextLanguage);
    const translation = nextLanguage && translations[nextLanguage];
    const isComplete = translation?.state === 'ready' && !translation.omittedSegmentCount;
    if (nextLanguage && !isComplete) {
      requestTranslation({ roomId, recordingId, language: nextLanguage })
        .unwrap()
        .catch((error: unknown) => {
          setLanguage(null);
          showError(error);
        });
    }
  }

  const storedState = language ? translations[language]?.state : 'ready';
  const state: AiState = isLoading || !storedState ? 'pending' : storedState;
  return { language, selectLanguage, state, translatedRecording };
}
