import type { Day, Instant } from '../types/fields';
import type { TemplateInput } from '../types/records';
import { daysBetween, formatDay, wallTime } from './days';

const NEARBY_DAYS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "1 note", "3 notes". */
export const countOf = (
  count: number,
  noun: string,
  plural = `${noun}s`,
): string => `${count} ${count === 1 ? noun : plural}`;

/** Joins the details that are present: "Tomorrow · 25 min focused". */
export const joinDetails = (
  ...details: (string | false | null | undefined)[]
): string => details.filter(Boolean).join(' · ');

export const wholeMinutes = (seconds: number): number =>
  Math.floor(seconds / 60);

/** "25 min", "2 h", "4 h 10". */
export function formatMinutes(minutes: number): string {
  if (minutes < 60) {
    return `${minutes} min`;
  }
  const hours = `${Math.floor(minutes / 60)} h`;
  const rest = minutes % 60;
  return rest === 0 ? hours : `${hours} ${String(rest).padStart(2, '0')}`;
}

/** "8 Jan", with the year when it is not this one. */
export const shortDate = (day: Day, today: Day): string =>
  formatDay(
    day,
    day.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY',
  );

/** "Today", "Tomorrow", "Yesterday", else the short date. */
export const relativeDate = (day: Day, today: Day): string =>
  NEARBY_DAYS[daysBetween(today, day)] ?? shortDate(day, today);

let timeFormat: Intl.DateTimeFormat | undefined;

/** "14:05" or "2:05 PM", as the device's region writes it. */
export function clockTime(at: Instant, utcOffsetMin: number): string {
  timeFormat ??= new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  return timeFormat.format(wallTime(at, utcOffsetMin));
}

/** "05:00". */
export const countdownText = (seconds: number): string =>
  [wholeMinutes(seconds), seconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

/** The countdown as a screen reader says it. */
export const spokenCountdown = (seconds: number): string =>
  seconds < 60
    ? 'Less than a minute left'
    : `${countOf(wholeMinutes(seconds), 'minute')} left`;

/** "8 todos · 1 note". */
export const describeTemplate = ({
  todos,
  notes,
  resources,
}: TemplateInput): string =>
  joinDetails(
    countOf(todos.length, 'todo'),
    notes.length > 0 && countOf(notes.length, 'note'),
    resources.length > 0 && countOf(resources.length, 'resource'),
  );
