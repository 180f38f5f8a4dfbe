import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/layout';
import { makeStyles, useTheme } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` sets a value. */
  optionRole?: 'tab' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  optionRole = 'tab',
  style,
}: Props<Value>) {
  const styles = useStyles();
  const selectedColor = useTheme().isDark ? 'onPrimary' : 'onSurface';
  const isTabList = optionRole === 'tab';

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={optionRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="label"
                color={isSelected ? selectedColor : 'onSurfaceVariant'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, isDark, radius, spacing }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  option: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  selectedPill: {
    backgroundColor: isDark ? colors.primary : colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
