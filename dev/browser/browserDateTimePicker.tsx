import { format } from 'date-fns/format';
import { useRef } from 'react';
import { View } from 'react-native';

import { DateTimeButton } from '../../src/components/DateTimeButton';
import type { DateTimeInputProps, DateTimePicker } from '../../src/platform/dateTimePicker';

/** Opens the browser's picker, anchored to a transparent input behind the button. */
function BrowserInput({ onChange, ...props }: DateTimeInputProps) {
  const { mode, label, value } = props;
  const inputRef = useRef<HTMLInputElement>(null);
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function changePart(text: string) {
    const nextParts = { ...parts, [mode]: text };
    const nextValue = new Date(`${nextParts.date}T${nextParts.time}`);
    if (!Number.isNaN(nextValue.getTime())) {
      onChange(nextValue);
    }
  }

  return (
    <View>
      <input
        ref={inputRef}
        type={mode}
        aria-label={label}
        tabIndex={-1}
        value={parts[mode]}
        onChange={event => changePart(event.target.value)}
        style={{ position: 'absolute', bottom: 0, width: '100%', opacity: 0 }}
      />
      <DateTimeButton {...props} onPress={() => inputRef.current?.showPicker()} />
    </View>
  );
}

export const browserDateTimePicker: DateTimePicker = { Input: BrowserInput };
