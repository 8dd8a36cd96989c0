import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { stampColumns } from './columns';

/** The current stamps of every record this device has known. They outlive the purge. */
export const versions = sqliteTable(
  'versions',
  {
    /** Its place in the queue. Parents are made before their contents, so they go first. */
    turn: integer().primaryKey(),
    kind: text().notNull(),
    id: text().notNull(),
    ...stampColumns,
    /** This deletion is sent after that of the parent which took it along. */
    deletedWith: text(),
    /** On a conflict copy: the note that is not sent until this has been. */
    precedes: text(),
    unsent: integer({ mode: 'boolean' }).notNull(),
    /** The row is gone and only these stamps remain. */
    purged: integer({ mode: 'boolean' }).notNull(),
    /** The store's version tag. */
    tag: text(),
    /** Fields that no row holds: those of a newer app version, or of a marker. */
    extra: text({ mode: 'json' }).$type<Record<string, unknown>>(),
  },
  t => [
    uniqueIndex('versions_by_record').on(t.id, t.kind),
    index('versions_unsent')
      .on(t.unsent)
      .where(sql`unsent = 1`),
    index('versions_preceding')
      .on(t.precedes)
      .where(sql`precedes is not null`),
    index('versions_to_purge')
      .on(t.deletedAt)
      .where(sql`deletedAt is not null and purged = 0`),
  ],
);

/** The store that this device is bound to: one row, from its first pull on. */
export const binding = sqliteTable('binding', {
  storeId: text().primaryKey(),
  cursor: text(),
  syncedAt: integer(),
});

/** Pulled records that this version of the app can't read, exactly as they came. */
export const setAside = sqliteTable('set_aside', {
  key: text().primaryKey(),
  tag: text(),
  payload: text().notNull(),
});

/** Records whose contents or position must be checked once a pull is complete. */
export const unchecked = sqliteTable('unchecked', {
  entry: integer().primaryKey(),
  id: text().notNull(),
});
