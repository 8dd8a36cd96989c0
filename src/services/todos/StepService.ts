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

  /** Adds it last, and returns its id. */
  add(todoId: string, title: string): Promise<string> {
    return this.records.write(async writer => {
      await writer.require('todo', todoId);
      const last = (await listSteps(writer.db, todoId)).at(-1);
      const step = draftStep({
        todoId,
        title,
        sortIndex: (last?.sortIndex ?? 0) + SORT_GAP,
      });
      await writer.save('step', [step]);
      return step.id;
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
