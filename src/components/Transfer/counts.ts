import type { ChangedKind } from '../../db/Writer';
import type { Counts } from '../../services/transfer/batches';

const SHOWN_KINDS: ChangedKind[] = [
  'project',
  'todo',
  'step',
  'note',
  'resource',
  'session',
  'template',
  'setting',
];

/** "1,200" and "todos", for each kind that the user knows of. */
export const namedCounts = (
  counts: Counts,
): { figure: string; noun: string }[] =>
  SHOWN_KINDS.flatMap(kind => {
    const count = counts[kind];
    return count
      ? {
          figure: count.toLocaleString('en'),
          noun: count === 1 ? kind : `${kind}s`,
        }
      : [];
  });

/** "2 projects and 31 todos". */
export const describeCounts = (counts: Counts): string =>
  namedCounts(counts)
    .slice(0, 2)
    .map(({ figure, noun }) => `${figure} ${noun}`)
    .join(' and ') || 'notes of todos';
