import { Emitter } from '../domain/emitter';
import { newId } from '../domain/ids';
import type { Clock } from '../ports/Clock';
import type { Subscribe } from '../types/subscription';
import type { Database } from './database';
import { buildRevisionStatements, type Revision } from './revisions';
import { Writer, type Change } from './Writer';

export interface RecordStore {
  /** Made at each launch, so that a restored phone cannot clone it. */
  writerId: string;
  read: Database['read'];
  /** One transaction. Inside it, read through `writer.db`. */
  write<T>(job: (writer: Writer) => Promise<T>): Promise<T>;
  /** Applies the `revisions` of a deletion in one transaction and one round trip. A restore needs `Writer.revise`. */
  deleteInBatch(revisions: readonly Revision[]): Promise<void>;
  /** Fires after each commit that changed something. */
  onChange: Subscribe<Change>;
}

export function createRecordStore(
  database: Database,
  clock: Clock,
): RecordStore {
  // A UUID's last 48 bits are plenty, and every stored row repeats them.
  const writerId = newId().slice(-12);
  const changes = new Emitter<Change>();

  return {
    writerId,
    read: database.read,
    onChange: changes.subscribe,
    async write(job) {
      const { result, change } = await database.transaction(async db => {
        const writer = new Writer(db, clock.now(), writerId);
        return { result: await job(writer), change: writer.change };
      });
      if (change.kinds.size > 0) {
        changes.emit(change);
      }
      return result;
    },
    async deleteInBatch(revisions) {
      const now = clock.now();
      await database.runBatch(
        revisions.flatMap(revision =>
          buildRevisionStatements(revision, now, writerId),
        ),
      );
      changes.emit({
        kinds: new Set(revisions.map(({ kind }) => kind)),
        unsent: true,
      });
    },
  };
}
