import type { RecordStore } from '../../db/recordStore';
import { listSteps } from '../../db/repositories/stepRepository';
import { draftStep } from '../../domain/drafts';
import { SORT_GAP } from '../../domain/ordering';
import type { Step } from '../../types/records';
import { reorder } from '../reorder';

export class StepService {
  constructor(private readonly records: RecordStore) {}

  list(todoId: string): Promise<Step[]> {
    return this.records.read(db => listSteps(db, todoId));
  }

  /** Adds them at the end of the list. */
  add(todoId: string, ...titles: string[]): Promise<void> {
    return this.records.write(async writer => {
      await writer.require('todo', todoId);
      const end = (await listSteps(writer.db, todoId)).at(-1)?.sortIndex ?? 0;
      await writer.save(
        'step',
        titles.map((title, index) =>
          draftStep({ todoId, title, sortIndex: end + (index + 1) * SORT_GAP }),
        ),
      );
    });
  }

  update(
    id: string,
    changes: Partial<Pick<Step, 'title' | 'done'>>,
  ): Promise<void> {
    return this.records.write(writer => writer.update('step', id, changes));
  }

  reorder(id: string, afterId: string | null): Promise<void> {
    return this.records.write(writer => reorder(writer, 'step', id, afterId));
  }
}
