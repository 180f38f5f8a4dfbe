import type { DateTimeInputProps } from '../platform/dateTimePicker';
import { makeStyles } from '../theme/theme';
import { formatTime } from '../utils/format';
import { Button } from './Button';

interface Props extends Omit<DateTimeInputProps, 'onChange'> {
  onPress: () => void;
}

/** Shows the value of a date or time picker that opens as a dialog. */
export function DateTimeButton({ mode, label, value, onPress }: Props) {
  const styles = useStyles();
  const text =
    mode === 'time'
      ? formatTime(value)
      : value.toLocaleDateString(undefined, { year: 'numeric', month: 'short', day: 'numeric' });
  return (
    <Button
      label={text}
      aria-label={`${label}, ${text}`}
      variant="secondary"
      size="compact"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  button: { paddingHorizontal: spacing.md, borderRadius: radius.md },
}));
