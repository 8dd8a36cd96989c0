import {
  getTableColumns,
  sql,
  type InferModelFromColumns,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './database';

// Lists travel as one JSON parameter: one round trip, and no limit on their length.

/** `values` is a list, or a subquery with one column. */
export const isAnyOf = (
  column: SQLWrapper,
  values: readonly (string | number)[] | SQL,
): SQL =>
  Array.isArray(values)
    ? sql`${column} in (select value from json_each(${JSON.stringify(values)}))`
    : sql`${column} in (${values})`;

/** Rows come back as JSON too, since a driver spends more on each value than SQLite does. */
export async function selectRows<C extends Record<string, SQLiteColumn>>(
  db: Db,
  columns: C,
  from: SQL,
): Promise<InferModelFromColumns<C>[]> {
  const fields = Object.entries(columns);
  const names = fields.map(([, column]) => `"${column.name}"`).join();
  const rows = await db.values<[string]>(
    sql`select json_array(${sql.raw(names)}) from ${from}`,
  );
  return rows.map(([json]) => {
    const values: unknown[] = JSON.parse(json);
    const row: Record<string, unknown> = {};
    fields.forEach(([key, column], index) => {
      const value = values[index];
      row[key] = value === null ? null : column.mapFromDriverValue(value);
    });
    return row as InferModelFromColumns<C>;
  });
}

/**
 * Inserts the rows, or updates those that exist and meet `onlyIf`. Only the
 * columns that the first row has are written.
 */
export async function upsertRows<T extends SQLiteTable>(
  db: Db,
  table: T,
  rows: readonly T['$inferInsert'][],
  onlyIf: SQL = sql`true`,
): Promise<void> {
  const [first] = rows;
  if (!first) {
    return;
  }
  const columns = Object.entries(getTableColumns(table)).filter(
    ([key]) => key in first,
  );
  const values = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) =>
      row[key] === null ? null : column.mapToDriverValue(row[key]),
    ),
  );
  const list = (item: (name: string, index: number) => string): SQL =>
    sql.raw(
      columns
        .map(([, column], index) => item(`"${column.name}"`, index))
        .join(),
    );

  // `json_each` serialises `value` again for each column that reads it, so each row is materialised once.
  await db.run(sql`
    with input as materialized (select jsonb(value) as value from json_each(${JSON.stringify(values)}))
    insert into ${table} (${list(name => name)})
    select ${list((_, index) => `value ->> ${index}`)} from input where true
    on conflict do update set ${list(name => `${name} = excluded.${name}`)} where ${onlyIf}`);
}
