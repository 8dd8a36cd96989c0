import type { Repeat } from '../types/records';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** "Every day", "Every 2 weeks on Mon, Thu". */
export function describeRepeat({
  unit,
  interval,
  weekdays,
}: Omit<Repeat, 'anchor'>): string {
  const rhythm =
    interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`;
  const days = WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index)).map(
    name => name.slice(0, 3),
  );
  return unit === 'week' && days.length > 0
    ? `${rhythm} on ${days.join(', ')}`
    : rhythm;
}
