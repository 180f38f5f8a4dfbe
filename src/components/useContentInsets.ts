import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_COLUMN_WIDTH = 640;
const MAX_SPLIT_WIDTH = 960;

/** `split` is for content that is one column in portrait, and two in landscape. */
export type ContentWidth = 'column' | 'split' | 'full';

/** Returns the safe area's insets, widened at the sides to centre the content in a wide window. */
export function useContentInsets(contentWidth: ContentWidth = 'column') {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const maxWidths = {
    column: MAX_COLUMN_WIDTH,
    split: width > height ? MAX_SPLIT_WIDTH : MAX_COLUMN_WIDTH,
    full: width,
  };
  const margin = (width - maxWidths[contentWidth]) / 2;

  return { ...insets, left: Math.max(insets.left, margin), right: Math.max(insets.right, margin) };
}
