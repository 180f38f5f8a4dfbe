import { View } from 'react-native';

import { makeStyles } from '../theme/theme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" size="compact" style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -spacing.md, marginHorizontal: -spacing.lg },
}));
