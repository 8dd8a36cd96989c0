import type { TimeZone } from '../ports/Clock';
import type { Instant } from '../types/fields';
import type { Draft, FocusSession } from '../types/records';
import type { SessionEntry } from '../types/sessionEntry';
import { instantAt, MINUTE_MS, wallTime } from './days';
import { draftSession } from './drafts';
import { wholeMinutes } from './wording';

type Start = Pick<FocusSession, 'startedAt' | 'day' | 'utcOffsetMin'>;

/** HH:mm on the local clock. */
export const timeOfDay = (at: Instant, utcOffsetMin: number): string =>
  new Date(wallTime(at, utcOffsetMin)).toISOString().slice(11, 16);

function startOf({ day, time }: SessionEntry, zone: TimeZone): Start {
  const startedAt = instantAt(
    day,
    Date.parse(`1970-01-01T${time}:00Z`) / MINUTE_MS,
    zone,
  );
  return { startedAt, day, utcOffsetMin: zone.utcOffsetMin(startedAt) };
}

export const entryOf = (session: FocusSession): SessionEntry => ({
  projectId: session.projectId,
  day: session.day,
  time: timeOfDay(session.startedAt, session.utcOffsetMin),
  minutes: Math.max(1, wholeMinutes(session.actualSec)),
  note: session.note,
});

export const sessionFrom = (
  entry: SessionEntry,
  zone: TimeZone,
): Draft<FocusSession> =>
  draftSession({
    ...startOf(entry, zone),
    projectId: entry.projectId,
    actualSec: entry.minutes * 60,
    note: entry.note,
    source: 'manual',
  });

/** Applies only what the user changed, so that seconds, pauses and the original time zone survive. */
export function corrected(
  session: FocusSession,
  entry: SessionEntry,
  zone: TimeZone,
): FocusSession {
  const shown = entryOf(session);
  let result = { ...session, note: entry.note };
  if (entry.projectId !== shown.projectId) {
    result = {
      ...result,
      projectId: entry.projectId,
      deletedProjectId: null,
      todoId: null,
    };
  }
  if (entry.day !== shown.day || entry.time !== shown.time) {
    const start = startOf(
      entry,
      entry.day === shown.day
        ? { utcOffsetMin: () => session.utcOffsetMin }
        : zone,
    );
    result = {
      ...result,
      ...start,
      endedAt: start.startedAt + session.endedAt - session.startedAt,
    };
  }
  if (entry.minutes !== shown.minutes) {
    const actualSec = entry.minutes * 60;
    const completed = session.completed || actualSec >= session.plannedSec;
    const plannedSec = completed ? actualSec : session.plannedSec;
    result = {
      ...result,
      actualSec,
      plannedSec,
      completed,
      endedAt: result.startedAt + actualSec * 1000,
    };
  }
  return result;
}

/** The offset to show a session's end in. It differs from the start's if daylight saving changed meanwhile. */
export const endOffsetMin = (
  { startedAt, endedAt, utcOffsetMin }: FocusSession,
  zone: TimeZone,
): number =>
  zone.utcOffsetMin(startedAt) === utcOffsetMin
    ? zone.utcOffsetMin(endedAt)
    : utcOffsetMin;
