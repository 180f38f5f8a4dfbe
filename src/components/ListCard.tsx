import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../theme/theme';
import { Card } from './Card';

/** A card of rows with dividers. For a virtualized list, wrap each row in `ListCardItem` instead. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** Draws the part of a `ListCard` that surrounds the row at `index`. */
export function ListCardItem({
  index,
  count,
  children,
}: PropsWithChildren<{ index: number; count: number }>) {
  const styles = useStyles();
  return (
    <View
      style={[styles.item, index === 0 && styles.firstItem, index === count - 1 && styles.lastItem]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.outline },
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstItem: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
