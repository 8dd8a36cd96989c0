import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useStore';
import { useScheme } from '../../hooks/useTheme';
import type { DatePickerProps } from '../../ports/DatePicker';

/** The platform's date or time picker, in the app's scheme. */
export function DateInput(
  props: Omit<DatePickerProps, 'scheme'>,
): ReactElement {
  const { DatePicker } = useServices().ports;
  return <DatePicker {...props} scheme={useScheme()} />;
}
