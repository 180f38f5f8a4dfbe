import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { makeStyles } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without `message`. */
export function InlineError({ message }: { message?: string }) {
  const styles = useStyles();

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.row}>
      <Icon icon={CircleAlert} size={18} color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  message: { flexShrink: 1 },
}));
