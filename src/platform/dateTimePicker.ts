import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  /** The part of `value` that the input shows and changes, in the phone's time zone. */
  mode: 'date' | 'time';
  /** Read by screen readers. */
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

export interface DateTimePicker {
  /** Shows `value` and opens the system picker. A component, because iOS has no imperative API. */
  Input: ComponentType<DateTimeInputProps>;
}
