import { selectionAsync } from 'expo-haptics';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** Like `disabled`, but not dimmed, for a control that still shows a result. */
  isReadOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a pressed state, a disabled state and a haptic tick. */
export function Touchable({ onPress, disabled, isReadOnly, style, ...props }: TouchableProps) {
  function handlePress() {
    void selectionAsync();
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled || isReadOnly}
      onPress={onPress && handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.48 },
});
