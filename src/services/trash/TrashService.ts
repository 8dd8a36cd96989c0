import { RETENTION_DAYS } from '../../constants/retention';
import type { RecordOf } from '../../db/recordKinds';
import type { RecordStore } from '../../db/recordStore';
import {
  getLiveRecord,
  getRecords,
} from '../../db/repositories/recordRepository';
import { listDeleted } from '../../db/repositories/trashRepository';
import { DAY_MS } from '../../domain/days';
import { LIVE } from '../../domain/drafts';
import type { Clock } from '../../ports/Clock';
import { UserError } from '../../types/errors';
import type { DeletableKind, DeletedItem, Page } from '../../types/views';
import {
  planDeletionCascade,
  planProjectDeletion,
  planRestoreCascade,
} from './cascade';

/** The parent without which a restored record would not show anywhere. */
const parents: {
  [K in DeletableKind]?: (record: RecordOf<K>) => ['project' | 'todo', string];
} = {
  todo: todo => ['project', todo.projectId],
  resource: resource => ['project', resource.projectId],
  step: step => ['todo', step.todoId],
};

export class TrashService {
  constructor(
    private readonly records: RecordStore,
    private readonly clock: Clock,
  ) {}

  list(limit: number): Promise<Page<DeletedItem>> {
    const since = this.clock.now() - RETENTION_DAYS * DAY_MS;
    return this.records.read(db => listDeleted(db, since, limit));
  }

  remove<K extends DeletableKind>(kind: K, id: string): Promise<void> {
    if (kind === 'project') {
      // Thousands of rows can follow, so they go as one batch that does not wait for renders.
      return this.records.revise(planProjectDeletion(id, this.clock.now()));
    }
    return this.records.write(async writer => {
      const record = await getLiveRecord(writer.db, kind, id);
      if (record) {
        await writer.save(kind, [{ ...record, deletedAt: writer.now }]);
        await writer.revise(planDeletionCascade(kind, [id], writer.now));
      }
    });
  }

  restore<K extends DeletableKind>(kind: K, id: string): Promise<void> {
    return this.records.write(async writer => {
      const [record] = await getRecords(writer.db, kind, [id]);
      if (!record) {
        throw new UserError(
          `That was deleted over ${RETENTION_DAYS} days ago and can’t be restored.`,
        );
      }
      if (record.deletedAt === null) {
        return;
      }
      const parent = parents[kind]?.(record);
      if (parent && !(await getLiveRecord(writer.db, ...parent))) {
        throw new UserError(
          `Its ${parent[0]} is deleted too. Restore that first.`,
        );
      }
      await writer.save(kind, [{ ...record, ...LIVE }]);
      await writer.revise(planRestoreCascade(kind, [id]));
    });
  }
}
