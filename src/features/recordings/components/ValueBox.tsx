import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';

/** A link or a hash that the user can select. */
export function ValueBox({ label, value }: { label: string; value: string }) {
  const styles = useStyles();

  return (
    <View style={styles.box}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text variant="bodyStrong" color="primary" isTabular selectable>
        {value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  box: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.primaryContainer,
  },
}));
