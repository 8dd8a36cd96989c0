import { and, eq, isNull } from 'drizzle-orm';
import type { Step } from '../../types/records';
import type { Db } from '../database';
import { steps } from '../schema/records';

export const listSteps = (db: Db, todoId: string): Promise<Step[]> =>
  db
    .select()
    .from(steps)
    .where(and(eq(steps.todoId, todoId), isNull(steps.deletedAt)))
    .orderBy(steps.sortIndex, steps.id);
