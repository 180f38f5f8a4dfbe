import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { CODE_LENGTH, parseSignInCode } from '../lib/signInCode';

interface Props {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one transparent input, so that paste and autofill fill them all. */
export function CodeInput({ code, hasError, onChange }: Props) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              hasError && styles.invalidBox,
            ]}
          >
            <Text variant="display" maxFontSizeMultiplier={1.2} isTabular>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={text => onChange(parseSignInCode(text))}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
