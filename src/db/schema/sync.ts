import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import { stampColumns } from './columns';

/** The current stamps of every record this device has known. They outlive the purge. */
export const versions = sqliteTable(
  'versions',
  {
    kind: text().notNull(),
    id: text().notNull(),
    ...stampColumns,
    unsent: integer({ mode: 'boolean' }).notNull(),
    /** The row is gone and only these stamps remain. */
    purged: integer({ mode: 'boolean' }).notNull(),
    /** The store's version tag. */
    tag: text(),
    /** Fields from a newer app version, sent back untouched. */
    extra: text({ mode: 'json' }).$type<Record<string, unknown>>(),
  },
  t => [
    primaryKey({ columns: [t.kind, t.id] }),
    index('versions_unsent')
      .on(t.kind, t.id)
      .where(sql`unsent = 1`),
    index('versions_to_purge')
      .on(t.deletedAt)
      .where(sql`deletedAt is not null and purged = 0`),
  ],
);
