import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';
import type { Instant } from '../types/fields';
import { recordKinds, type RecordKind } from './recordKinds';

type RevisedColumn =
  'deletedAt' | 'deletedWith' | 'projectId' | 'deletedProjectId';

/**
 * A new version of every record of `kind` that matches `where`. The rows stay
 * in SQLite, so thousands cost little. Nothing is validated: it is for
 * deleting, restoring and relinking.
 */
export interface Revision {
  kind: RecordKind;
  where: SQL | undefined;
  /** New values, or columns to copy them from. */
  changes: Partial<Record<RevisedColumn, SQLWrapper | Instant | null>>;
}

/** Queues the new versions for sync, then updates the rows, after which `where` no longer matches them. */
export function buildRevisionStatements(
  { kind, where, changes }: Revision,
  now: Instant,
  writerId: string,
): SQL[] {
  const { table } = recordKinds[kind];
  const updatedAt = sql`max(${now}, updatedAt + 1)`;
  const rowValues: Record<string, unknown> = {
    ...changes,
    updatedAt,
    writerId,
  };
  if ('seen' in table) {
    // This can exceed the limit on writers, which the note's next save applies again.
    rowValues.seen = sql`json_patch(seen, json_object(${writerId}, ${updatedAt}))`;
  }
  const versionValues = Object.entries(
    pick(rowValues, ['updatedAt', 'writerId', 'deletedAt', 'deletedWith']),
  );

  const selection = versionValues.map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  const versionAssignments = versionValues.map(
    ([name]) => sql`${sql.identifier(name)} = revised.${sql.identifier(name)}`,
  );
  const rowAssignments = Object.entries(rowValues).map(
    ([name, value]) => sql`${sql.identifier(name)} = ${value}`,
  );
  const comma = sql`, `;
  return [
    sql`
      update versions set unsent = 1, ${sql.join(versionAssignments, comma)}
      from (select id, ${sql.join(selection, comma)} from ${table} where ${where}) revised
      where versions.id = revised.id and versions.kind = ${kind}`,
    sql`update ${table} set ${sql.join(rowAssignments, comma)} where ${where}`,
  ];
}
