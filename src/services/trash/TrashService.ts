import { RETENTION_DAYS } from '../../constants/retention';
import type { RecordStore } from '../../db/recordStore';
import {
  getLiveRecord,
  getRecords,
} from '../../db/repositories/recordRepository';
import {
  isRestorable,
  listDeleted,
} from '../../db/repositories/trashRepository';
import { LIVE } from '../../domain/drafts';
import type { Clock } from '../../ports/Clock';
import { UserError } from '../../types/errors';
import type { DeletableKind, DeletedItem, Page } from '../../types/views';
import {
  planDeletionCascade,
  planProjectDeletion,
  planRestoreCascade,
} from './cascade';
import { getParent } from './parents';
import { getRetentionStart } from './purge';
import { restoreAsNote } from './restoreAsNote';

export class TrashService {
  constructor(
    private readonly records: RecordStore,
    private readonly clock: Clock,
  ) {}

  list(limit: number): Promise<Page<DeletedItem>> {
    const since = getRetentionStart(this.clock.now());
    return this.records.read(db => listDeleted(db, since, limit));
  }

  remove<K extends DeletableKind>(kind: K, id: string): Promise<void> {
    if (kind === 'project') {
      // The cascade can revise thousands of rows, and a batch runs in parallel with rendering.
      return this.records.deleteInBatch(
        planProjectDeletion(id, this.clock.now()),
      );
    }
    return this.records.write(async writer => {
      const record = await getLiveRecord(writer.db, kind, id);
      if (record) {
        await writer.save(kind, [{ ...record, deletedAt: writer.now }]);
        await writer.revise(planDeletionCascade(kind, [id], writer.now));
      }
    });
  }

  /** Returns the kind that the record is restored as: a note, if its parent can't be restored. */
  restore<K extends DeletableKind>(
    kind: K,
    id: string,
  ): Promise<DeletableKind> {
    return this.records.write(async writer => {
      const [record] = await getRecords(writer.db, kind, [id]);
      if (!record) {
        throw new UserError(
          `That was deleted over ${RETENTION_DAYS} days ago and can’t be restored.`,
        );
      }
      if (record.deletedAt === null) {
        return kind;
      }
      const parent = getParent(kind, record);
      if (!parent || (await getLiveRecord(writer.db, ...parent))) {
        await writer.save(kind, [{ ...record, ...LIVE }]);
        await writer.revise(planRestoreCascade(kind, [id]));
        return kind;
      }
      const [parentKind, parentId] = parent;
      if (
        await isRestorable(writer.db, parentId, getRetentionStart(writer.now))
      ) {
        throw new UserError(
          `Its ${parentKind} is deleted too. Restore that first.`,
        );
      }
      await restoreAsNote(writer, kind, record);
      return 'note';
    });
  }
}
