import { parse } from 'chrono-node/en';
import type { Day } from '../types/fields';
import { DAY_MS, utcDay } from './days';

export interface DatedTitle {
  title: string;
  dueDate: Day;
}

/** Endings that read as dates but are far more often ordinary words, fractions or durations. */
const NOT_A_DATE =
  /^(sun|sat|wed|now|weekend|weekday|\d{1,2}[./-]\d{1,2}([./-]\d+)?|for .*)$|\b(sec|min|hour|hr)|\d\s*[a-z]$/i;
/** "In 2 days" is a date; "2 days" and "the week" are not. */
const BARE_DURATION =
  /^(?!(in|within|next|end of)\b).*\b(day|week|month|quarter|year|wk|mo|yr)s?$/i;
/** After these, a day is not when the todo is due. */
const NOT_DUE_THEN = /\b(every|each|from|since|of|last|about)$/i;
/** These would dangle without the day. */
const NEEDS_THE_DAY = /\b(for|before|after|until|till|to|the|a|and|or)$/i;
const TIME_OF_DAY = /\b(morning|afternoon|evening|night|noon)\b/i;

/** Finds a date at the very end of a todo's title, as in "Book the venue friday". */
export function findTrailingDate(typed: string, today: Day): DatedTitle | null {
  const text = typed.trim();
  const noon = new Date(Date.parse(today) + DAY_MS / 2);
  const found = parse(
    text,
    { instant: noon, timezone: 0 },
    { forwardDate: true },
  ).at(-1);
  if (
    !found ||
    found.end ||
    /[^.!]/.test(text.slice(found.index + found.text.length)) ||
    NOT_A_DATE.test(found.text) ||
    BARE_DURATION.test(found.text)
  ) {
    return null;
  }

  const { start } = found;
  const before = text
    .slice(0, found.index)
    .replace(/(\s+(on|by|due))*[\s,:@–—-]*$/i, '');
  const dueDate = utcDay(
    Date.UTC(
      start.get('year') ?? 0,
      (start.get('month') ?? 1) - 1,
      start.get('day') ?? 1,
    ),
  );
  if (
    !before ||
    NOT_DUE_THEN.test(before) ||
    dueDate < today ||
    !(start.isCertain('day') || start.isCertain('weekday'))
  ) {
    return null;
  }
  // A due date has no time of day, so words that give one stay in the title.
  const hasTime = start.isCertain('hour') || TIME_OF_DAY.test(found.text);
  return {
    title: hasTime || NEEDS_THE_DAY.test(before) ? text : before,
    dueDate,
  };
}
