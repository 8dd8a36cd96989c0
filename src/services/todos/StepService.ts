import type { RecordStore } from '../../db/recordStore';
import { listSteps } from '../../db/repositories/stepRepository';
import { draftStep } from '../../domain/drafts';
import { SORT_GAP } from '../../domain/ordering';
import type { Step } from '../../types/records';
import { reorder } from '../reorder';
import { deleteChildrenIfOrphaned, saveTitle } from './textEdits';

export class StepService {
  constructor(private readonly records: RecordStore) {}

  list(todoId: string): Promise<Step[]> {
    return this.records.read(db => listSteps(db, todoId));
  }

  /** Adds them at the end of the list. */
  add(todoId: string, ...titles: string[]): Promise<void> {
    return this.records.write(async writer => {
      const end = (await listSteps(writer.db, todoId)).at(-1)?.sortIndex ?? 0;
      await writer.save(
        'step',
        titles.map((title, index) =>
          draftStep({ todoId, title, sortIndex: end + (index + 1) * SORT_GAP }),
        ),
      );
      await deleteChildrenIfOrphaned(writer, ['todo', todoId]);
    });
  }

  rename(id: string, title: string): Promise<void> {
    return this.records.write(writer => saveTitle(writer, 'step', id, title));
  }

  setDone(id: string, done: boolean): Promise<void> {
    return this.records.write(writer => writer.update('step', id, { done }));
  }

  reorder(id: string, afterId: string | null): Promise<void> {
    return this.records.write(writer => reorder(writer, 'step', id, afterId));
  }
}
