import type { ChangedKind } from '../../db/Writer';

// Each batch waits for the database, which lets the screen draw and Cancel be pressed.
export const BATCH_RECORDS = 1000;
const BATCH_CHARACTERS = 400_000;

/** Is told the share done, from 0 to 1. If it throws, the work stops and nothing has changed. */
export type Progress = (share: number) => void;

export const unwatched: Progress = () => undefined;

/** Returns a function that counts records as done. */
export function progressThrough(
  total: number,
  progress: Progress,
): (count: number) => void {
  let done = 0;
  return count => {
    done += count;
    progress(done / Math.max(done, total, 1));
  };
}

export function* inBatches<T extends object>(
  records: Iterable<T>,
): Generator<T[]> {
  let batch: T[] = [];
  let characters = 0;
  for (const record of records) {
    batch.push(record);
    characters += 'body' in record ? String(record.body).length : 0;
    if (batch.length >= BATCH_RECORDS || characters >= BATCH_CHARACTERS) {
      yield batch;
      batch = [];
      characters = 0;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

export const idsOf = (records: readonly { id: string }[]): string[] =>
  records.map(record => record.id);

export type Counts = Partial<Record<ChangedKind, number>>;

/** Counts records as the user does, to whom a todo's note is part of the todo and a break is no session. */
export function tally(
  counts: Counts,
  kind: ChangedKind,
  records: readonly object[],
): void {
  const { length } = records.filter(
    record =>
      !(kind === 'note' && 'todoId' in record && record.todoId) &&
      !('phase' in record && record.phase !== 'focus'),
  );
  if (length > 0) {
    counts[kind] = (counts[kind] ?? 0) + length;
  }
}

/** What importing or restoring a file would do. */
export interface Preview {
  /** What is missing here, or deleted. */
  added: Counts;
  /** How many records it would write, those that the user never sees included. */
  writes: number;
  /** How many of its records are here already and stay as they are. */
  kept: number;
  /** How many replace an older version. */
  updated: number;
}
