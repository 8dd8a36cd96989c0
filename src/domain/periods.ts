import type { Day } from '../types/fields';
import type { Settings } from '../types/settings';
import { addDays, startOfWeek } from './days';

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

export function weekOf(day: Day, weekStart: Settings['weekStart']): Period {
  const from = startOfWeek(day, weekStart);
  return { from, to: addDays(from, 6) };
}

const startOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export function monthOf(day: Day): Period {
  const from = startOfMonth(day);
  return { from, to: addDays(startOfMonth(addDays(from, 31)), -1) };
}
