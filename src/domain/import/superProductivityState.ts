import * as z from 'zod';
import { fieldsOf, tidy } from './fileText';
import type { Warnings } from './Warnings';

/** Below this a timestamp is in seconds: in milliseconds it would be before 1974. */
const FIRST_IN_MS = 1e11;
const LAST_INSTANT = Date.UTC(9000, 0);

const text = z
  .union([z.string(), z.number()])
  .nullish()
  .transform(value => tidy(String(value ?? '')));
const amount = z.coerce.number().nullish();
const flag = z.union([z.boolean(), z.stringbool()]).nullish();
const ids = z.array(text).catch([]);
const instant = z.coerce
  .number()
  .nonnegative()
  .max(LAST_INSTANT)
  .nullish()
  .transform(at =>
    at ? Math.round(at < FIRST_IN_MS ? at * 1000 : at) : undefined,
  );

export const linkSchema = z.object({ title: text, path: text });

export const taskSchema = z.object({
  title: text,
  notes: text,
  isDone: flag,
  doneOn: instant,
  wontDoOn: instant,
  created: instant,
  projectId: text,
  parentId: text,
  subTaskIds: ids,
  dueWithTime: instant,
  plannedAt: instant,
  dueDay: text,
  deadlineWithTime: instant,
  deadlineDay: text,
  repeatCfgId: text,
  timeSpentOnDay: z.record(z.string(), z.unknown()).nullish(),
  attachments: z.array(linkSchema).nullish(),
  timeEstimate: amount,
  tagIds: ids,
  priority: text,
  remindAt: instant,
});
export type Task = z.infer<typeof taskSchema>;

export const projectSchema = z.object({
  title: text,
  isArchived: flag,
  taskIds: ids,
  backlogTaskIds: ids,
  theme: z.object({ primary: text }).nullish(),
});

export const noteSchema = z.object({
  content: text,
  imgUrl: text,
  projectId: text,
  created: instant,
  modified: instant,
});

export const repeatSchema = z.looseObject({
  title: text,
  isPaused: flag,
  repeatCycle: text,
  repeatEvery: amount,
  startDate: text,
  repeatUntilDay: text,
  monthlyWeekOfMonth: amount,
  monthlyLastDay: flag,
});
export type RepeatRule = z.infer<typeof repeatSchema>;

export const sectionSchema = z.object({ title: text });

/**
 * The entities of `{ids, entities}` collections by id, in order. The first
 * collection to hold an id wins. A field that can't be read is reported and
 * costs nothing else.
 */
export function entitiesOf<T>(
  collections: unknown[],
  schema: z.ZodType<T>,
  warnings: Warnings,
): Map<string, T> {
  const found = new Map<string, T>();
  for (const collection of collections.map(fieldsOf)) {
    const entities = new Map(Object.entries(fieldsOf(collection.entities)));
    for (const id of [
      ...ids.parse(collection.ids),
      ...[...entities.keys()].sort(),
    ]) {
      if (found.has(id) || !entities.get(id)) {
        continue;
      }
      const entity = fieldsOf(entities.get(id));
      const { data, error } = schema.safeParse(entity);
      const blanks = error?.issues.map(issue => [issue.path[0], null]) ?? [];
      if (error) {
        warnings.add(
          'Damaged details are left out of these items',
          text.catch('').parse(entity.title ?? entity.content),
        );
      }
      found.set(
        id,
        data ?? schema.parse({ ...entity, ...Object.fromEntries(blanks) }),
      );
    }
  }
  return found;
}
