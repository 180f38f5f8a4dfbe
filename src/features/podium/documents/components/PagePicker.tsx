import { useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';

interface Props {
  pageIndex: number;
  pageCount: number;
  onSelect: (pageIndex: number) => void;
}

function PageGrid({ pageIndex, pageCount, onSelect }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Pages" style={styles.grid}>
      {Array.from({ length: pageCount }, (_, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-label={`Page ${index + 1}`}
          aria-checked={index === pageIndex}
          style={styles.cell}
          onPress={() => onSelect(index)}
        >
          <View style={[styles.tile, index === pageIndex && styles.currentTile]}>
            <Text
              variant="heading"
              color={index === pageIndex ? 'onPrimary' : 'onSurface'}
              isTabular
              maxFontSizeMultiplier={1.5}
            >
              {index + 1}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** Shows the page number, and opens a sheet with every page. */
export function PagePicker({ pageIndex, pageCount, onSelect }: Props) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(selectedIndex: number) {
    setIsOpen(false);
    onSelect(selectedIndex);
  }

  return (
    <>
      <Touchable
        aria-label={`Page ${pageIndex + 1} of ${pageCount}. Go to page`}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Text
          variant="label"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}
        >
          {`${pageIndex + 1} / ${pageCount}`}
        </Text>
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Go to page">
        <PageGrid pageIndex={pageIndex} pageCount={pageCount} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '20%', padding: spacing.xs },
  tile: {
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceVariant,
  },
  currentTile: { backgroundColor: colors.primary },
}));
