import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { makeStyles } from '../../../theme/theme';

interface Props {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

export function PageControl({ pageIndex, pageCount, onChange }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.control}>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        variant="plain"
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <View
        accessible
        role="img"
        aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
        style={styles.dots}
      >
        {Array.from({ length: pageCount }, (_, index) => (
          <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </View>
      <IconButton
        icon={ChevronRight}
        label="Next page"
        variant="plain"
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  control: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    // The buttons are mostly empty space, which the gaps around the control already provide.
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.onSurfaceVariant },
  currentDot: { width: 18, backgroundColor: colors.primary },
}));
