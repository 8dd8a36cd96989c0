import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { COLORS } from '../src/constants/colors';
import { dayAt, instantAt, MINUTE_MS, wallTime } from '../src/domain/days';
import type { DatePickerProps } from '../src/ports/DatePicker';
import type { Instant } from '../src/types/fields';
import { clock } from './clock';

const NOON = 12 * 60;
/** No zone changed its clocks on this day, so it has every time of day once. */
const PLAIN_DAY = '2024-01-15';

interface Conversion {
  toInstant(value: string): Instant;
  toValue(at: Instant): string;
}

// The system's picker shows an instant in the device's zone, which only the clock knows.
const CONVERSIONS: Record<DatePickerProps['mode'], Conversion> = {
  date: {
    toInstant: day => instantAt(day, NOON, clock),
    toValue: at => dayAt(at, clock),
  },
  time: {
    toInstant: time =>
      instantAt(
        PLAIN_DAY,
        Date.parse(`1970-01-01T${time}Z`) / MINUTE_MS,
        clock,
      ),
    toValue: at =>
      new Date(wallTime(at, clock.utcOffsetMin(at)))
        .toISOString()
        .slice(11, 16),
  },
};

export function DatePicker({
  label,
  mode,
  value,
  scheme,
  onChange,
}: DatePickerProps): ReactElement {
  const { toInstant, toValue } = CONVERSIONS[mode];
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      themeVariant={scheme}
      accentColor={COLORS[scheme].accent}
      value={new Date(toInstant(value))}
      onValueChange={(_event, date) => onChange(toValue(date.getTime()))}
    />
  );
}
