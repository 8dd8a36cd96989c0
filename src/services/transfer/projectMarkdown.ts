import { and, eq, isNull } from 'drizzle-orm';
import { groupBy, sortBy } from 'es-toolkit/array';
import { isAnyOf } from '../../db/bulk';
import {
  findRecords,
  getLiveRecord,
} from '../../db/repositories/recordRepository';
import { readProjectAsTemplate } from '../../db/repositories/templateRepository';
import * as tables from '../../db/schema/records';
import { fileName } from '../../domain/export/fileName';
import { projectMarkdown } from '../../domain/export/markdown';
import type { SharedFile } from '../../ports/Files';
import { UserError } from '../../types/errors';
import type { Services } from '../createServices';
import { idsOf } from './batches';

/** A project's todos, notes and resources, in a form that imports again. */
export const makeProjectMarkdown = (
  { records, ports }: Services,
  id: string,
): Promise<SharedFile> =>
  records.read(async db => {
    const project = await getLiveRecord(db, 'project', id);
    if (!project) {
      throw new UserError('This project has been deleted.');
    }
    const todos = await findRecords(
      db,
      'todo',
      and(eq(tables.todos.projectId, id), isNull(tables.todos.deletedAt)),
    );
    const inTodos = (
      table: typeof tables.steps | typeof tables.notes,
    ): ReturnType<typeof and> =>
      and(isAnyOf(table.todoId, idsOf(todos)), isNull(table.deletedAt));
    const steps = groupBy(
      await findRecords(db, 'step', inTodos(tables.steps)),
      step => step.todoId,
    );
    const todoNotes = new Map(
      (await findRecords(db, 'note', inTodos(tables.notes))).map(note => [
        note.todoId,
        note.body,
      ]),
    );
    const { notes, resources } = await readProjectAsTemplate(db, id);

    const text = projectMarkdown(
      {
        name: project.name,
        todos: sortBy(todos, ['done', 'sortIndex', 'id']).map(todo => ({
          ...todo,
          note: todoNotes.get(todo.id) ?? '',
          steps: sortBy(steps[todo.id] ?? [], ['sortIndex', 'id']),
        })),
        notes,
        resources,
      },
      ports.clock,
    );
    return {
      name: `${fileName(project.name)}.md`,
      mimeType: 'text/markdown',
      parts: [text],
    };
  });
