import type { Instant } from '../types/fields';
import type { Note, Stamp } from '../types/records';

/** Where records with derived ids start, so that any real edit beats them. */
export const LOWEST_STAMP = 0;

const WRITERS_REMEMBERED = 32;

export const nextStamp = (now: Instant, previous?: Stamp): Instant =>
  Math.max(now, (previous?.updatedAt ?? LOWEST_STAMP) + 1);

export const isSameVersion = (a: Stamp, b: Stamp): boolean =>
  a.updatedAt === b.updatedAt && a.writerId === b.writerId;

export const isNewer = (a: Stamp, b: Stamp): boolean =>
  a.updatedAt === b.updatedAt
    ? a.writerId > b.writerId
    : a.updatedAt > b.updatedAt;

export function withSeen(seen: Note['seen'], stamp: Stamp): Note['seen'] {
  return Object.fromEntries(
    Object.entries({ ...seen, [stamp.writerId]: stamp.updatedAt })
      .sort(([, a], [, b]) => b - a)
      .slice(0, WRITERS_REMEMBERED),
  );
}
