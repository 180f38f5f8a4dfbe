import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { makeStyles, useTheme } from '../../../../theme/theme';

const APPEARANCES = {
  plain: { color: 'primary', icon: undefined, description: undefined },
  selected: { color: 'primary', icon: CircleCheck, description: undefined },
  correct: { color: 'receive', icon: CircleCheck, description: 'correct answer' },
  incorrect: { color: 'error', icon: CircleX, description: 'wrong answer' },
} as const;

interface Props {
  label: string;
  /** Absent while a quiz is open. */
  percentage?: number;
  isSelected: boolean;
  /** Present once a quiz has closed. */
  isCorrect?: boolean;
  /** Absent when the vote can no longer change. */
  onPress?: () => void;
}

function getAppearance({ isSelected, isCorrect }: Props) {
  if (isCorrect) {
    return APPEARANCES.correct;
  }
  if (!isSelected) {
    return APPEARANCES.plain;
  }
  return isCorrect === false ? APPEARANCES.incorrect : APPEARANCES.selected;
}

export function PollOption(props: Props) {
  const { label, percentage, isSelected, onPress } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, icon, description } = getAppearance(props);
  const percentageLabel = percentage === undefined ? undefined : `${percentage}%`;
  const barScale = percentage === undefined ? Number(isSelected) : percentage / 100;
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(barScale, { duration: 450 }) }],
  }));

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[label, percentageLabel, description].filter(Boolean).join(', ')}
      isReadOnly={!onPress}
      onPress={onPress}
      style={styles.option}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, barStyle]} />
      {icon && <View style={[styles.outline, { borderColor: colors[color] }]} />}
      <View style={styles.labelRow}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        {icon && <Icon icon={icon} size={18} color={color} />}
      </View>
      <Text variant="bodyStrong" isTabular>
        {percentageLabel}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, isDark, radius, spacing }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  bar: { position: 'absolute', inset: 0, opacity: isDark ? 0.28 : 0.16, transformOrigin: 'left' },
  outline: { position: 'absolute', inset: 0, borderRadius: radius.lg, borderWidth: 1.5 },
  labelRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
}));
