import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * Folded text of records. Triggers mirror it into the `search_index` FTS5 table.
 * Removing thousands of entries is slow, so those of a cascade stay until the purge.
 */
export const searchEntries = sqliteTable(
  'search_entries',
  {
    /** Rises with each write, so that higher means more recently changed. */
    entry: integer().primaryKey(),
    kind: text().notNull(),
    id: text().notNull().unique(),
    title: text().notNull(),
    body: text().notNull(),
  },
  t => [
    index('search_entries_of_projects')
      .on(t.entry, t.title)
      .where(sql`kind = 'project'`),
  ],
);

/**
 * When each project, or anything in it, was last edited or focused on. It lists
 * every project id that a record has named, whether or not that project is here.
 */
export const projectActivity = sqliteTable(
  'project_activity',
  { projectId: text().primaryKey(), activeAt: integer().notNull() },
  t => [index('project_activity_in_order').on(t.activeAt)],
);
