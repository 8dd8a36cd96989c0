import type { TimeZone } from '../ports/Clock';
import type { Instant } from '../types/fields';
import type { Settings } from '../types/settings';
import type { TimerState } from '../types/timer';
import type { DayTotal } from '../types/views';
import type { WidgetEntry } from '../types/widgets';
import {
  addDays,
  dayAt,
  getDayAtOffset,
  MINUTE_MS,
  startOfDay,
  startOfWeek,
} from './days';
import { goalPercent, sumTotals } from './statistics';
import { wholeMinutes } from './wording';

const STALE_AFTER_MS = 30 * MINUTE_MS;

export interface TimelineFacts {
  now: Instant;
  zone: TimeZone;
  settings: Pick<Settings, 'weekStart' | 'weeklyGoalMin'>;
  /** From the start of this week on. */
  totals: DayTotal[];
  timer: TimerState;
}

/** A running focus session counts from its end, though it is saved only when the app next runs. */
function totalsAt(at: Instant, { totals, timer }: TimelineFacts): DayTotal[] {
  if (
    timer.status !== 'running' ||
    timer.phase !== 'focus' ||
    at < timer.endsAt
  ) {
    return totals;
  }
  const finished = {
    day: getDayAtOffset(timer.startedAt, timer.utcOffsetMin),
    focusSec: timer.plannedSec,
    completedSec: timer.plannedSec,
    sessionCount: 1,
  };
  return [...totals, finished];
}

function entryAt(at: Instant, facts: TimelineFacts): WidgetEntry {
  const { weekStart, weeklyGoalMin } = facts.settings;
  const today = dayAt(at, facts.zone);
  const totals = totalsAt(at, facts);
  const ofToday = sumTotals(totals.filter(({ day }) => day === today));
  const ofWeek = sumTotals(
    totals.filter(
      ({ day }) =>
        startOfWeek(day, weekStart) === startOfWeek(today, weekStart),
    ),
  );
  return {
    at,
    todayFocusMin: wholeMinutes(ofToday.focusSec),
    weekFocusMin: wholeMinutes(ofWeek.focusSec),
    towardGoalMin: wholeMinutes(ofWeek.completedSec),
    goalPercent: goalPercent(ofWeek.completedSec, weeklyGoalMin),
    isStale: at - facts.now >= STALE_AFTER_MS,
  };
}

/** An entry for now, and for each moment at which the widgets change with the app closed. */
export function widgetTimeline(
  facts: TimelineFacts,
): [WidgetEntry, ...WidgetEntry[]] {
  const { now, zone, settings, timer } = facts;
  const today = dayAt(now, zone);
  // After a flight west, a day that is still to come can have sessions.
  const days = [
    today,
    ...totalsAt(Infinity, facts)
      .map(({ day }) => day)
      .filter(day => day > today),
  ];
  const moments = new Set([
    now + STALE_AFTER_MS,
    timer.status === 'running' ? timer.endsAt : now,
    ...days
      .flatMap(day => [
        day,
        addDays(day, 1),
        addDays(startOfWeek(day, settings.weekStart), 7),
      ])
      .map(day => startOfDay(day, zone)),
  ]);
  const later = [...moments].filter(at => at > now).sort((a, b) => a - b);
  return [entryAt(now, facts), ...later.map(at => entryAt(at, facts))];
}
