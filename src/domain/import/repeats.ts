import { RRule, type Options, type Weekday } from 'rrule';
import type { Day } from '../../types/fields';
import { repeatSchema, type Repeat } from '../../types/records';
import { addDays, weekdayOf } from '../days';
import { WEEKDAY_NAMES } from '../repeatWording';
import { readDate } from './dates';

const LONGEST_REPEAT = 120;
const WORKDAYS = [0, 1, 2, 3, 4];
export const UNIT_OF_ADVERB = new Map([
  ['daily', 'day'],
  ['weekly', 'week'],
  ['monthly', 'month'],
  ['yearly', 'year'],
]);
const RHYTHM = /^(?:(\d+|other) )?(day|week|month|year)s?(?: on (.+))?$/;
const DAY_OF_MONTH = /^(?:the )?(3[01]|[12]\d|[1-9])(?:st|nd|rd|th)?$/;
export const AT_A_TIME =
  / (at |@ ?)?\d\d?(:\d\d( ?[ap]m)?| ?[ap]m)$| at \d\d?$/i;

export const validRepeat = (
  repeat: Record<keyof Repeat, unknown>,
): Repeat | null => repeatSchema.safeParse(repeat).data ?? null;

function weekdaysIn(list: string): number[] | null {
  if (/^(week|work) ?days?$/.test(list)) {
    return WORKDAYS;
  }
  const days = list
    .split(/,? and |, ?| /)
    .map(word => word.replace(/days$/, 'day'))
    .map(word =>
      WEEKDAY_NAMES.findIndex(
        name => word.length >= 3 && name.toLowerCase().startsWith(word),
      ),
    );
  return days.includes(-1) ? null : [...new Set(days)].sort();
}

/** The first day from `start` that fits, within the years that it takes a leap day to come. */
function firstDay(start: Day, fits: (day: Day) => boolean): Day | null {
  for (let ahead = 0; ahead <= 4 * 366; ahead++) {
    const day = addDays(start, ahead);
    if (fits(day)) {
      return day;
    }
  }
  return null;
}

/** What "monday, friday", "15th" or "4 jan" says about a series. */
function seriesOn(days: string, start: Day): Omit<Repeat, 'interval'> | null {
  const series = (
    unit: Repeat['unit'],
    fits: (day: Day) => boolean,
    weekdays: number[] = [],
  ): Omit<Repeat, 'interval'> | null => {
    const anchor = firstDay(start, fits);
    return anchor ? { unit, weekdays, anchor } : null;
  };
  const weekdays = weekdaysIn(days);
  if (weekdays) {
    return series('week', day => weekdays.includes(weekdayOf(day)), weekdays);
  }
  const dayOfMonth = DAY_OF_MONTH.exec(days)?.[1]?.padStart(2, '0');
  if (dayOfMonth) {
    return series('month', day => day.endsWith(dayOfMonth));
  }
  // In a leap year, so that 29 February reads too.
  const date = /\d/.test(days) ? readDate(`${days} 2000`, start) : null;
  return date?.day.startsWith('2000')
    ? series('year', day => day.endsWith(date.day.slice(4)))
    : null;
}

/**
 * Reads English such as "every monday" or "every 2 weeks on Mon, Thu". Its
 * anchor is the first such day from `start`. Null if Furrow has no such repeat.
 */
export function repeatInWords(written: string, start: Day): Repeat | null {
  if (written.length > LONGEST_REPEAT) {
    return null;
  }
  const text = written
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(AT_A_TIME, '');
  const rule = UNIT_OF_ADVERB.get(text) ?? /^ev(?:ery)?!? (.+)/.exec(text)?.[1];
  if (!rule) {
    return null;
  }
  const [, count = '1', unit, days] =
    RHYTHM.exec(rule) ?? /^(?:(other) )?()(.+)/.exec(rule) ?? [];
  const series = days
    ? seriesOn(days, start)
    : { unit, weekdays: [], anchor: start };
  return series && (!unit || unit === series.unit)
    ? validRepeat({
        ...series,
        interval: count === 'other' ? 2 : Number(count),
      })
    : null;
}

const UNITS: Record<number, Repeat['unit']> = {
  [RRule.DAILY]: 'day',
  [RRule.WEEKLY]: 'week',
  [RRule.MONTHLY]: 'month',
  [RRule.YEARLY]: 'year',
};

function parseRule(rule: string): Partial<Options> {
  try {
    return RRule.parseString(rule.toUpperCase().replace(/\s|;$/g, ''));
  } catch {
    return {};
  }
}

/** Null unless Furrow's repeat would fall on exactly the RRULE's days. */
export function repeatInRule(rule: string, anchor: Day): Repeat | null {
  const {
    freq = -1,
    interval = 1,
    byweekday,
    bymonthday,
    bymonth,
    wkst,
    ...others
  } = rule.length > LONGEST_REPEAT ? {} : parseRule(rule);
  const days = [byweekday ?? []].flat() as (Weekday | undefined)[];
  const weekdays = days.map(day => (day && !day.n ? day.weekday : -1)).sort();
  const unit =
    freq === RRule.DAILY && interval === 1 && days.length > 0
      ? 'week'
      : UNITS[freq];
  const [, month, dayOfMonth] = anchor.split('-').map(Number);
  // Furrow's weeks start on Monday. That matters only to several days in alternate weeks.
  const weekStart = (wkst as Weekday | undefined)?.weekday ?? 0;
  const straddlesWeeks =
    interval > 1 &&
    weekdays.some(day => day < weekStart) &&
    weekdays.some(day => day >= weekStart);
  const fits =
    Object.keys(others).length === 0 &&
    !straddlesWeeks &&
    (days.length === 0 || unit === 'week') &&
    (!bymonth || (unit === 'year' && bymonth === month)) &&
    (!bymonthday || (freq <= RRule.MONTHLY && bymonthday === dayOfMonth));
  return fits ? validRepeat({ unit, interval, weekdays, anchor }) : null;
}
