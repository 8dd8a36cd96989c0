import { sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { UserError } from '../../types/errors';
import migrations from './migrations.json';

export async function migrate(db: SqliteRemoteDatabase): Promise<void> {
  const [version] = await db.get<[number]>(sql`pragma user_version`);
  if (version > migrations.length) {
    throw new UserError(
      'Your data was saved by a newer version of Furrow. Update the app to open it.',
    );
  }
  if (version < migrations.length) {
    await db.transaction(async tx => {
      for (const statement of migrations.slice(version).flat()) {
        await tx.run(sql.raw(statement));
      }
      await tx.run(sql.raw(`pragma user_version = ${migrations.length}`));
    });
  }
}
