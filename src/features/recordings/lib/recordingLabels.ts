import type { Language } from '../../../api/generated';

export const LANGUAGE_NAMES: Record<Language, [english: string, native?: string]> = {
  en: ['English'],
  es: ['Spanish', 'Español'],
  fr: ['French', 'Français'],
  de: ['German', 'Deutsch'],
  pt: ['Portuguese', 'Português'],
  ja: ['Japanese', '日本語'],
  zh: ['Chinese', '中文'],
  ar: ['Arabic', 'العربية'],
};

/** Formats as "45 s", "24 min" or "1 h 5 min", with a no-break space before each unit. */
export function formatLength(durationSec: number): string {
  if (durationSec < 60) {
    return `${Math.floor(durationSec)}\u00A0s`;
  }
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours}\u00A0h`, minutes > 0 && `${minutes}\u00A0min`]
    .filter(Boolean)
    .join(' ');
}
