import { sumBy } from 'es-toolkit/math';
import { isAnyOf } from '../../db/bulk';
import { recordKinds } from '../../db/recordKinds';
import { getRecords } from '../../db/repositories/recordRepository';
import { idsAddedTo } from '../../db/repositories/transferRepository';
import type { Writer } from '../../db/Writer';
import { isSameVersion } from '../../domain/versions';
import type { Stamp } from '../../types/records';
import type { Services } from '../createServices';
import { planDeletionCascade } from '../trash/cascade';
import { idsOf, progressThrough, unwatched, type Progress } from './batches';
import { LONG_AGO, type Receipt } from './importing';

type Batch = Receipt[number];

interface Member {
  id: string;
  projectId?: string | null;
  todoId?: string | null;
}

/** The batch's live records. Those changed or added to since go into `worked`, with their projects. */
async function survey(
  { db }: Writer,
  { kind, stamps }: Batch,
  worked: Set<unknown>,
): Promise<Member[]> {
  const live = (await getRecords(db, kind, [...stamps.keys()])).filter(
    record => record.deletedAt === null,
  );
  const addedTo = await idsAddedTo(db, kind, idsOf(live));
  return live.map(record => {
    const { id, projectId, todoId }: Member = record;
    if (addedTo.has(id) || !isSameVersion(record, stamps.get(id) as Stamp)) {
      worked.add(id).add(projectId ?? id);
    }
    return { id, todoId };
  });
}

async function takeBack(
  writer: Writer,
  { kind, fromTrash }: Batch,
  ids: Set<string>,
): Promise<void> {
  const returning = fromTrash.filter(record => ids.delete(record.id));
  if (returning.length > 0) {
    await writer.save(
      kind,
      returning.map(record => ({ ...record, deletedAt: writer.now })),
    );
    await writer.revise(
      planDeletionCascade(kind, idsOf(returning), writer.now),
    );
  }
  // A project waits in Recently Deleted, for whatever another device has put in it meanwhile.
  await writer.revise([
    {
      kind,
      where: isAnyOf(recordKinds[kind].table.id, [...ids]),
      changes: { deletedAt: kind === 'project' ? writer.now : LONG_AGO },
    },
  ]);
}

/**
 * Takes back what an import added. Whatever has been changed or added to since
 * stays, with its whole todo and in its project. Tells whether anything did.
 */
export const undoImport = (
  { records }: Services,
  receipt: Receipt,
  progress: Progress = unwatched,
): Promise<{ keptChanges: boolean }> =>
  records.write(async writer => {
    const advance = progressThrough(
      2 * sumBy(receipt, batch => batch.stamps.size),
      progress,
    );
    const worked = new Set<unknown>();
    const surveyed: [Batch, Member[]][] = [];
    for (const batch of receipt) {
      surveyed.push([batch, await survey(writer, batch, worked)]);
      advance(batch.stamps.size);
    }
    for (const [batch, members] of surveyed.reverse()) {
      const leaving = members.filter(
        ({ id, todoId }) => !worked.has(id) && !worked.has(todoId),
      );
      await takeBack(writer, batch, new Set(idsOf(leaving)));
      advance(batch.stamps.size);
    }
    return { keptChanges: worked.size > 0 };
  });
