import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** The control's name for a screen reader. */
  label: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD for a date, HH:mm for a time. Neither has a time zone. */
  value: string;
  scheme: 'light' | 'dark';
  onChange(value: string): void;
}

/** A compact control that shows its value and opens the system's picker. */
export type DatePicker = ComponentType<DatePickerProps>;
