/** These can move the cursor, recolour or reorder text, or start a line that imitates a field. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;
const LABEL_WIDTH = 12;

export function escapeText(text: string): string {
  return text.replace(UNSAFE_CHARACTER_PATTERN, character =>
    character === '\n' ? '\\n' : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns one escaped line for each field that has a value. */
export function formatRecord(fields: Record<string, string | null | undefined>): string {
  return Object.entries(fields)
    .flatMap(([label, value]) => (value ? label.padEnd(LABEL_WIDTH) + escapeText(value) : []))
    .join('\n');
}

export function formatTime(time: Date): string {
  return `${time.toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}
