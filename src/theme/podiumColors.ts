/** Ink and pointer lie on a document's paper, so they are the same in both themes. */
export const INK_COLORS = {
  orange: '#F25C05',
  blue: '#2563EB',
  green: '#12A150',
  black: '#111A2B',
} as const;

export const POINTER_COLORS = { dot: '#FF2233', halo: 'rgba(255, 34, 51, 0.24)' } as const;

export const PAPER_COLOR = '#FFFFFF';

/** A mid tone behind a splash image, on which both a black and a white transparent logo show. */
export const SPLASH_MATTE_COLOR = '#8892B5';

/** The backdrop of the stage and its default splash screens. Text on it is `onMedia`. */
export const ARTWORK_COLORS = {
  opening: { top: '#161B5C', bottom: '#4450CE', glow: '#FF8347' },
  live: { top: '#0B1030', bottom: '#161B5C', glow: '#4450CE' },
  closing: { top: '#070A1A', bottom: '#3A2A86', glow: '#919DFF' },
} as const;
