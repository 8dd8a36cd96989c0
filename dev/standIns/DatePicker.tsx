import { useState, type ReactElement } from 'react';
import { COLORS } from '../../src/constants/colors';
import type { DatePickerProps } from '../../src/ports/DatePicker';

export function DatePicker({
  label,
  mode,
  value,
  scheme,
  onChange,
}: DatePickerProps): ReactElement {
  // Unlike the phone's picker, this one passes through half-typed values.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      className="date-picker"
      style={{
        colorScheme: scheme,
        background: COLORS[scheme].track,
        color: COLORS[scheme].text,
      }}
      type={mode}
      aria-label={label}
      required
      {...(mode === 'date' && { min: '1900-01-01', max: '9999-12-31' })}
      value={typed ?? value}
      onBlur={() => setTyped(null)}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
    />
  );
}
