import { groupBy, sortBy } from 'es-toolkit/array';
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { dayAt } from '../src/domain/days';
import type { Imported } from '../src/domain/import/shape';
import { openFile } from '../src/services/transfer/openFile';
import type { Backup } from '../src/services/transfer/readBackup';
import { describeError, UserError } from '../src/types/errors';
import type { Day, Instant } from '../src/types/fields';
import type { Version } from '../src/types/records';

/** Only these fields are printed, in this order. None is an id or a clock time. */
const SHOWN = (
  'source projects name color archived title done doneOn dueDate repeat unit interval weekdays ' +
  'todos note steps notes body resources kind value sessions day seconds quickNotes warnings'
).split(' ');

const clock = {
  now: Date.now,
  utcOffsetMin: (at: Instant): number => -new Date(at).getTimezoneOffset(),
};

const dayOf = (at: Instant | null): Day | null =>
  at === null ? null : dayAt(at, clock);

const outlineImport = (imported: Imported): object => ({
  ...imported,
  projects: imported.projects.map(project => ({
    ...project,
    todos: project.todos.map(todo => ({ ...todo, doneOn: dayOf(todo.doneAt) })),
  })),
});

function liveBy<T extends Version>(
  records: T[],
  parentOf: (record: T) => string | null,
): (parent: string) => T[] {
  const live = records.filter(record => record.deletedAt === null);
  const groups = groupBy(live, record => parentOf(record) ?? '');
  return parent => groups[parent] ?? [];
}

function outlineBackup({ records, warnings }: Backup): object {
  const projects = liveBy(sortBy(records.project, ['sortIndex']), () => null);
  const todos = liveBy(
    sortBy(records.todo, ['sortIndex']),
    todo => todo.projectId,
  );
  const steps = liveBy(
    sortBy(records.step, ['sortIndex']),
    step => step.todoId,
  );
  const notes = liveBy(records.note, note => note.todoId ?? note.projectId);
  const resources = liveBy(records.resource, resource => resource.projectId);
  const sessions = liveBy(records.session, session => session.projectId);
  return {
    source: 'Furrow',
    projects: projects('').map(({ id, ...project }) => ({
      ...project,
      archived: project.status === 'archived',
      todos: todos(id).map(todo => ({
        ...todo,
        doneOn: dayOf(todo.completedAt),
        note: notes(todo.id)[0]?.body ?? '',
        steps: steps(todo.id),
      })),
      notes: notes(id),
      resources: resources(id),
      sessions: sessions(id)
        .filter(session => session.phase === 'focus')
        .map(({ day, actualSec }) => ({ day, seconds: actualSec })),
    })),
    quickNotes: notes(''),
    warnings,
  };
}

async function main([given]: string[]): Promise<void> {
  if (!given) {
    throw new UserError('Usage: npm run -s preview-import -- FILE');
  }
  // npm runs scripts from the project's root, and says where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', given);
  const { size } = await stat(path);
  const opened = await openFile(
    { name: basename(path), size, read: () => readFile(path) },
    clock,
  );
  const outline =
    'backup' in opened
      ? outlineBackup(opened.backup)
      : outlineImport(opened.imported);
  console.log(JSON.stringify(outline, SHOWN, 2));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(describeError(error, error.message));
  process.exitCode = 1;
});
