import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { TimeZone } from '../ports/Clock';
import type { Day, Instant } from '../types/fields';
import type { Settings } from '../types/settings';

// Everything is worked out in UTC plus an offset from the clock port, because
// Hermes keeps the old time zone after the device's changes.
dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The instant whose UTC reading is what the local clock showed. */
export const wallTime = (at: Instant, utcOffsetMin: number): Instant =>
  at + utcOffsetMin * MINUTE_MS;

export const utcDay = (at: Instant): Day =>
  new Date(at).toISOString().slice(0, 10);

export const getDayAtOffset = (at: Instant, utcOffsetMin: number): Day =>
  utcDay(wallTime(at, utcOffsetMin));

export const dayAt = (at: Instant, zone: TimeZone): Day =>
  getDayAtOffset(at, zone.utcOffsetMin(at));

/** The first instant at which the local clock reads that time, or has passed it. */
export function instantAt(
  day: Day,
  minuteOfDay: number,
  zone: TimeZone,
): Instant {
  const wall = Date.parse(day) + minuteOfDay * MINUTE_MS;
  const candidates = [wall - DAY_MS, wall + DAY_MS]
    .map(near => wall - zone.utcOffsetMin(near) * MINUTE_MS)
    .filter(at => wallTime(at, zone.utcOffsetMin(at)) >= wall);
  return Math.min(...candidates);
}

export const startOfDay = (day: Day, zone: TimeZone): Instant =>
  instantAt(day, 0, zone);

export const addDays = (day: Day, count: number): Day =>
  utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (day: Day): number =>
  (new Date(day).getUTCDay() + 6) % 7;

export const startOfWeek = (day: Day, weekStart: Settings['weekStart']): Day =>
  addDays(day, -((weekdayOf(day) + (weekStart === 'sun' ? 1 : 0)) % 7));

/** `pattern` uses Day.js tokens, such as "dddd D MMMM". */
export const formatDay = (day: Day, pattern: string): string =>
  dayjs.utc(day).format(pattern);
