import { sumBy } from 'es-toolkit/math';
import type { Day } from '../types/fields';
import type {
  DayTotal,
  FocusTotal,
  SessionOwner,
  Streaks,
} from '../types/views';
import { addDays } from './days';

/** Consecutive days with a completed focus session. */
export interface Run {
  lastDay: Day;
  length: number;
}

export const sumTotals = (totals: FocusTotal[]): FocusTotal => ({
  focusSec: sumBy(totals, total => total.focusSec),
  completedSec: sumBy(totals, total => total.completedSec),
  sessionCount: sumBy(totals, total => total.sessionCount),
});

/** `count` days from `first`, with zeros for those that have no sessions. */
export function everyDay(
  totals: DayTotal[],
  first: Day,
  count: number,
): DayTotal[] {
  return Array.from({ length: count }, (_, index) => {
    const day = addDays(first, index);
    return totals.find(total => total.day === day) ?? { day, ...sumTotals([]) };
  });
}

/** Whole percent, capped at 100. */
export const goalPercent = (completedSec: number, goalMin: number): number =>
  goalMin === 0
    ? 0
    : Math.min(100, Math.floor((completedSec * 100) / (goalMin * 60)));

export const streaksOf = (runs: Run[], today: Day): Streaks => ({
  current: runs.find(run => run.lastDay >= addDays(today, -1))?.length ?? 0,
  longest: Math.max(0, ...runs.map(run => run.length)),
});

export const ownerName = ({ projectName, hadProject }: SessionOwner): string =>
  projectName ?? (hadProject ? 'Deleted project' : 'No project');
