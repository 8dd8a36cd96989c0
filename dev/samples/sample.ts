import type { DraftOf } from '../../src/db/Writer';
import { addDays, dayAt, instantAt, MINUTE_MS } from '../../src/domain/days';
import type { Clock } from '../../src/ports/Clock';
import type { FocusSession } from '../../src/types/records';

export const SAMPLE_KINDS = [
  'session',
  'project',
  'todo',
  'step',
  'note',
  'resource',
] as const;

export type Sample = { [K in (typeof SAMPLE_KINDS)[number]]: DraftOf<K>[] };

export const emptySample = (): Sample => ({
  session: [],
  project: [],
  todo: [],
  step: [],
  note: [],
  resource: [],
});

type Timing = Pick<
  FocusSession,
  'day' | 'startedAt' | 'utcOffsetMin' | 'actualSec'
>;

/** A day's sessions of 25 minutes, on the half hour. Today's end before now. */
export function sessionTimes(
  clock: Clock,
  daysAgo: number,
  count: number,
): Timing[] {
  const day = addDays(dayAt(clock.now(), clock), -daysAgo);
  const gap = 30 * MINUTE_MS;
  const first = Math.min(
    instantAt(day, 9 * 60, clock),
    clock.now() - count * gap,
  );
  return Array.from({ length: count }, (_, index) => {
    const startedAt = first + index * gap;
    return {
      day: dayAt(startedAt, clock),
      startedAt,
      utcOffsetMin: clock.utcOffsetMin(startedAt),
      actualSec: 25 * 60,
    };
  });
}
