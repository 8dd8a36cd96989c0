import type { RecordStore } from '../../db/recordStore';
import {
  clearUnchecked,
  hasUnchecked,
  takeUnchecked,
  type Unchecked,
} from '../../db/repositories/syncRepository';
import type { Writer } from '../../db/Writer';
import type { TimeZone } from '../../ports/Clock';
import { resumeRepeats } from '../todos/repeats';
import { planOrphanDeletion, planRestoreCascade } from '../trash/cascade';
import { dropPositions, revivePositions } from '../trash/purge';

const BATCH_SIZE = 2000;

async function checkBatch(
  writer: Writer,
  zone: TimeZone,
  onlyKind?: string,
): Promise<number> {
  const taken = await takeUnchecked(writer.db, BATCH_SIZE, onlyKind);
  const forThose = async (
    matches: (record: Unchecked) => boolean,
    act: (ids: string[]) => Promise<void>,
  ): Promise<void> => {
    const ids = taken.filter(matches).map(({ id }) => id);
    if (ids.length > 0) {
      await act(ids);
    }
  };

  await forThose(
    ({ purged }) => purged === true,
    ids => dropPositions(writer, ids),
  );
  await forThose(
    ({ purged }) => purged === false,
    ids => revivePositions(writer, ids),
  );
  for (const parent of ['project', 'todo'] as const) {
    await forThose(
      ({ kind, deletedAt }) => kind === parent && deletedAt !== null,
      ids => writer.revise(planOrphanDeletion(parent, ids, writer.now)),
    );
    await forThose(
      ({ kind, deletedAt }) => kind === parent && deletedAt === null,
      ids => writer.revise(planRestoreCascade(parent, ids)),
    );
  }
  await forThose(
    ({ kind, deletedAt }) => kind === 'todo' && deletedAt === null,
    ids => resumeRepeats(writer, ids, zone),
  );
  return taken.length;
}

/**
 * Makes contents follow their parents: deleted with a deleted one, back with a
 * live one. Only a complete pull shows which a parent is.
 */
export async function settleOrphans(
  records: RecordStore,
  zone: TimeZone,
): Promise<void> {
  if (!(await records.read(hasUnchecked))) {
    return;
  }
  // Projects go first, since they decide whether their todos are live.
  for (const onlyKind of ['project', undefined]) {
    let checked: number;
    do {
      checked = await records.write(writer =>
        checkBatch(writer, zone, onlyKind),
      );
    } while (checked === BATCH_SIZE);
  }
  // The rest have not arrived, and are checked when they do.
  await records.write(({ db }) => clearUnchecked(db));
}
