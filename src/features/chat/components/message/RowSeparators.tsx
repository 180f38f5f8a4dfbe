import { View } from 'react-native';

import { Text } from '../../../../components/Text';
import { makeStyles } from '../../../../theme/theme';
import { formatDay } from '../../../../utils/format';
import { useServerTime } from '../../../base/connection/useServerTime';

export function DaySeparator({ timestamp }: { timestamp: string }) {
  const styles = useStyles();
  const nowMs = useServerTime(60_000);
  return (
    <View style={styles.separator}>
      <View style={styles.pill}>
        <Text role="heading" variant="micro" color="onSurfaceVariant">
          {formatDay(timestamp, nowMs)}
        </Text>
      </View>
    </View>
  );
}

export function UnreadDivider() {
  const styles = useStyles();
  return (
    <View style={styles.separator}>
      <View style={styles.line} />
      <View style={[styles.pill, styles.unreadPill]}>
        <Text role="heading" variant="micro" color="primary">
          Unread messages
        </Text>
      </View>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  unreadPill: { backgroundColor: colors.primaryContainer },
  line: { flex: 1, height: 1, opacity: 0.4, backgroundColor: colors.primary },
}));
