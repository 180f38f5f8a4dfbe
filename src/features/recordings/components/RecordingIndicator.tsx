import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { StatusDot } from '../../../components/StatusDot';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatDuration } from '../../../utils/format';
import { useServerTime } from '../../base/connection/useServerTime';

interface Props {
  startedAt: string;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** `children` are its actions. */
export function RecordingIndicator({
  startedAt,
  label = 'This room is being recorded',
  style,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const elapsedSec = (useServerTime(1000) - Date.parse(startedAt)) / 1000;

  return (
    <View style={[styles.bar, style]}>
      <StatusDot color="error" />
      <Text
        variant="label"
        color="error"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant="caption" color="error" isTabular maxFontSizeMultiplier={1.2}>
        {formatDuration(elapsedSec)}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 28,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.errorContainer,
  },
  label: { flex: 1 },
}));
