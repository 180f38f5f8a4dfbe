import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { DateTimeButton } from '../../components/DateTimeButton';
import { useTheme } from '../../theme/theme';
import type { DateTimeInputProps, DateTimePicker } from '../dateTimePicker';

function IosInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <SystemPicker
      accessibilityLabel={label}
      display="compact"
      mode={mode}
      value={value}
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function AndroidInput({ onChange, ...props }: DateTimeInputProps) {
  function openDialog() {
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: props.value,
      onValueChange: (_event, date) => onChange(date),
    });
  }
  return <DateTimeButton {...props} onPress={openDialog} />;
}

export const nativeDateTimePicker: DateTimePicker = {
  Input: Platform.OS === 'ios' ? IosInput : AndroidInput,
};
