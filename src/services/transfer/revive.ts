import { chunk } from 'es-toolkit/array';
import type { RecordKind, RecordOf } from '../../db/recordKinds';
import { getRecords } from '../../db/repositories/recordRepository';
import type { DraftOf, Writer } from '../../db/Writer';
import { planRestoreCascade } from '../trash/cascade';
import { BATCH_RECORDS, idsOf } from './batches';

/** A project's contents come back in one go, so a few projects make a batch. */
const PROJECTS_AT_ONCE = 10;

/**
 * Writes drafts over their own deletions, stamped afresh. `replaced` holds the
 * deleted rows that had not been purged yet.
 */
export async function revive<K extends RecordKind>(
  writer: Writer,
  kind: K,
  drafts: DraftOf<K>[],
): Promise<{ written: RecordOf<K>[]; replaced: RecordOf<K>[] }> {
  if (drafts.length === 0) {
    return { written: [], replaced: [] };
  }
  const byId = new Map(drafts.map(draft => [draft.id, draft]));
  const replaced = await getRecords(writer.db, kind, idsOf(drafts));
  await writer.keepLosers(
    kind,
    replaced.map(loser => ({
      loser,
      winner: byId.get(loser.id) as Partial<RecordOf<K>>,
    })),
  );
  return { written: await writer.save(kind, drafts), replaced };
}

/** Brings back what was deleted along with revived records, as Recently Deleted would. */
export async function reviveContents(
  writer: Writer,
  kind: RecordKind,
  revivedIds: string[],
): Promise<void> {
  for (const ids of chunk(
    revivedIds,
    kind === 'project' ? PROJECTS_AT_ONCE : BATCH_RECORDS,
  )) {
    await writer.revise(planRestoreCascade(kind, ids));
  }
}
