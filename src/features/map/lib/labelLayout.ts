import type { LabelKind, MapLabel } from './labels';

type LabelContent = Pick<MapLabel, 'text' | 'kind'>;

interface LabelLayout {
  fontSize: number;
  /** The text is above a dot, below an icon, or centred on the label's point. */
  symbol?: 'dot' | 'icon';
  isUpperCase?: boolean;
}

// These lengths are in screen points.
export const DOT_TEXT_OFFSET = 12;
export const ICON_SIZE = 17;
export const ICON_TEXT_WIDTH = 104;
export const ICON_TEXT_LINE_HEIGHT = 13;

const CHARACTER_WIDTH_EM = 0.56;
const UPPER_CASE_WIDTH_EM = 0.76;
/** Chinese, Japanese and Korean characters, which are one em wide. */
const FULL_WIDTH_PATTERN = /[\u2E80-\uD7AF\uFF00-\uFF60]/g;

const LANDMARK_LAYOUT: LabelLayout = { fontSize: 10.5, symbol: 'icon' };

const LAYOUTS: Partial<Record<LabelKind, LabelLayout>> = {
  ocean: { fontSize: 12 },
  country: { fontSize: 11, isUpperCase: true },
  city: { fontSize: 13, symbol: 'dot' },
  town: { fontSize: 11, symbol: 'dot' },
  district: { fontSize: 10, isUpperCase: true },
  street: { fontSize: 10 },
  route: { fontSize: 9 },
  water: { fontSize: 11 },
};

export function getLabelLayout(kind: LabelKind): LabelLayout {
  return LAYOUTS[kind] ?? LANDMARK_LAYOUT;
}

/** Returns the width of the text on one line, in screen points. */
export function estimateLabelWidth({ text, kind }: LabelContent): number {
  const { fontSize, isUpperCase } = getLabelLayout(kind);
  const fullWidthCount = text.match(FULL_WIDTH_PATTERN)?.length ?? 0;
  const widthEm = isUpperCase ? UPPER_CASE_WIDTH_EM : CHARACTER_WIDTH_EM;
  return (fullWidthCount + (text.length - fullWidthCount) * widthEm) * fontSize;
}

/** Returns the extent of text and symbol, in screen points from the label's point. */
export function getLabelBox(label: LabelContent) {
  const { fontSize, symbol } = getLabelLayout(label.kind);
  const width = estimateLabelWidth(label);
  if (symbol !== 'icon') {
    return { width, top: -fontSize / 2 - (symbol ? DOT_TEXT_OFFSET : 0), bottom: fontSize / 2 };
  }
  return {
    width: Math.max(Math.min(width, ICON_TEXT_WIDTH), ICON_SIZE),
    top: -ICON_SIZE / 2,
    bottom: ICON_SIZE / 2 + Math.ceil(width / ICON_TEXT_WIDTH) * ICON_TEXT_LINE_HEIGHT,
  };
}
