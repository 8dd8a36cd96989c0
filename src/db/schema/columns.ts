import { integer, text } from 'drizzle-orm/sqlite-core';

export const stampColumns = {
  updatedAt: integer().notNull(),
  writerId: text().notNull(),
  deletedAt: integer(),
};

export const versionColumns = { id: text().primaryKey(), ...stampColumns };

export const childColumns = { ...versionColumns, deletedWith: text() };
