import { parse } from 'chrono-node/en';
import { fields, type Day, type Instant } from '../../types/fields';
import { DAY_MS, formatDay, utcDay } from '../days';
import { fold } from '../text';
import type { ReadContext, SourceTask } from './shape';

const LONGEST_DATE = 80;
const YEAR_FIRST = /^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)(?!\d)[.日]?/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const ISO_TIME =
  /^[T ](\d\d:\d\d(?::\d\d)?)(?:\.\d+)? ?(?:Z|([+-]\d\d):?(\d\d))?$/;
const TIME = /^,? (at )?\d\d?(:\d\d){0,2} ?([ap]m)?$/i;
/** Chrono would read these month first. */
const NUMERIC_PAIR = /\d[-/.]\d/;

export interface ReadDate {
  day: Day;
  /** If it has a time of day: that moment, taken as UTC unless it gives an offset. */
  at?: Instant;
  /** It leaves out its year, or counts from the day that it was written. */
  isRelative?: boolean;
}

function validDay(
  ...parts: (string | number | null | undefined)[]
): Day | null {
  const day = parts.map(part => String(part).padStart(2, '0')).join('-');
  return day > '1900' && day < '9999' && fields.day.safeParse(day).success
    ? day
    : null;
}

/** Null where day and month could be swapped. */
function dayInFigures(text: string): { day: Day | null; rest: string } | null {
  const yearFirst = YEAR_FIRST.exec(text);
  const [whole, a, b, c = ''] = yearFirst ?? YEAR_LAST.exec(text) ?? [];
  if (whole === undefined) {
    return null;
  }
  const year = c.padStart(4, '20');
  const readings = yearFirst
    ? [validDay(a, b, c)]
    : [validDay(year, a, b), validDay(year, b, a)];
  const [day = null, other = day] = readings.filter(Boolean);
  return { day: day === other ? day : null, rest: text.slice(whole.length) };
}

function dateInWords(text: string, today: Day): ReadDate | null {
  const [found] = parse(
    text,
    { instant: new Date(Date.parse(today) + DAY_MS / 2), timezone: 0 },
    { forwardDate: !/\b(last|past|ago)\b/i.test(text) },
  );
  if (!found || found.end || found.text.length < text.length) {
    return null;
  }
  const { start } = found;
  const hasYear = /\d{4}|\d-[a-z]+-\d/i.test(text);
  // Apps leave the year out for this year's dates, overdue ones included.
  const year =
    start.isCertain('month') && !start.isCertain('year')
      ? today.slice(0, 4)
      : start.get('year');
  const day = validDay(year, start.get('month'), start.get('day'));
  if (!day || !(start.isCertain('day') || start.isCertain('weekday'))) {
    return null;
  }
  const at = start.isCertain('hour') ? start.date().getTime() : undefined;
  return { day, at, isRelative: !hasYear };
}

/** Null unless the whole text is one date that can be read only one way. */
export function readDate(written: string, today: Day): ReadDate | null {
  if (written.length > LONGEST_DATE) {
    return null;
  }
  const text = written.normalize('NFKC').trim().replace(/\s+/g, ' ');
  const figures = dayInFigures(text);
  if (!figures) {
    return NUMERIC_PAIR.test(text) ? null : dateInWords(text, today);
  }
  const { day, rest } = figures;
  if (!day || !rest) {
    return day ? { day } : null;
  }
  const [, time, hours = '+00', minutes = '00'] = ISO_TIME.exec(rest) ?? [];
  if (!time) {
    return TIME.test(rest) ? dateInWords(day + rest, today) : null;
  }
  const at = Date.parse(`${day}T${time}${hours}:${minutes}`);
  return Number.isNaN(at) ? null : { day, at };
}

/** Rewrites a language's month names in English, from the device's own locale data. */
export function monthTranslator(language: string): (text: string) => string {
  const english = new Map<string, string>();
  const WORD = /[^\s\d.,]+/g;
  try {
    for (const month of ['long', 'short'] as const) {
      const format = new Intl.DateTimeFormat(language.replace('_', '-'), {
        day: 'numeric',
        month,
        timeZone: 'UTC',
      });
      for (let index = 0; index < 12; index++) {
        const at = Date.UTC(2001, index, 15);
        const name = format.format(at).match(WORD)?.at(-1) ?? '';
        english.set(fold(name), formatDay(utcDay(at), 'MMM'));
      }
    }
  } catch {
    // Not a language: its dates are read as they stand.
  }
  return text =>
    text.replace(
      /^(\d\d?)\.? (?:de )?([^\s\d.,]+)\.?(?: de\b)?/,
      (whole, day: string, name: string) =>
        english.has(fold(name)) ? `${day} ${english.get(fold(name))}` : whole,
    );
}

/** Tells the day at an instant in the zone with that IANA name. Null if there is no such zone. */
export function calendarOf(timeZone: string): ((at: Instant) => Day) | null {
  try {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    return at => format.format(at).replace(/(\d+)\D(\d+)\D(\d+)/, '$3-$1-$2');
  } catch {
    return null;
  }
}

/** Returns the date and says what was assumed or, if it was not read, keeps its text with the task. */
export function accountFor(
  date: ReadDate | null,
  written: { label: string; text: string },
  task: Pick<SourceTask, 'notes'>,
  { today, warnings }: ReadContext,
): ReadDate | null {
  if (!date) {
    task.notes.push(`${written.label}: ${written.text}`);
    warnings.add(
      YEAR_LAST.test(written.text)
        ? 'Dates with an unclear day and month are kept as text in the note'
        : 'Dates and repeats that Furrow can’t read are kept as text in the note',
      written.text,
    );
  } else if (date.isRelative) {
    warnings.add(
      `The file doesn’t say when it was made, so these dates count from ${formatDay(today, 'D MMMM YYYY')}`,
      written.text,
    );
  }
  return date;
}

/** Reads one of a task's dates, if it has one. */
export const dateOf = (
  task: Pick<SourceTask, 'notes'>,
  label: string,
  text: string,
  context: ReadContext,
): ReadDate | null =>
  text === ''
    ? null
    : accountFor(readDate(text, context.today), { label, text }, task, context);
