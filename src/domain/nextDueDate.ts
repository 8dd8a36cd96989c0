import { RRule, type Options } from 'rrule';
import type { Day } from '../types/fields';
import type { Repeat } from '../types/records';
import { utcDay } from './days';

function ruleOptions(
  { unit, weekdays }: Repeat,
  anchor: Date,
): Partial<Options> {
  // The earlier of the anchor's day and the last day: the 31st becomes 28 February.
  const sameDayOrLast = { bymonthday: [anchor.getUTCDate(), -1], bysetpos: 1 };
  switch (unit) {
    case 'day':
      return { freq: RRule.DAILY };
    case 'week':
      return {
        freq: RRule.WEEKLY,
        byweekday: weekdays.length > 0 ? weekdays : null,
      };
    case 'month':
      return { freq: RRule.MONTHLY, ...sameDayOrLast };
    case 'year':
      return {
        freq: RRule.YEARLY,
        bymonth: anchor.getUTCMonth() + 1,
        ...sameDayOrLast,
      };
  }
}

/** The series' first day later than `after`. Null past the year 9999. */
export function nextDueDate(repeat: Repeat, after: Day): Day | null {
  const dtstart = new Date(repeat.anchor);
  const rule = new RRule({
    dtstart,
    interval: repeat.interval,
    ...ruleOptions(repeat, dtstart),
  });
  const next = rule.after(new Date(after));
  return next && utcDay(next.getTime());
}
