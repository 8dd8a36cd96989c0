import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const migrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map(
  migration => migration.sql.map(statement => statement.trim()),
);

writeFileSync(
  'src/db/migrations/migrations.json',
  `${JSON.stringify(migrations, null, 2)}\n`,
);
