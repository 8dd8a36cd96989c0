import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from '../../src/db/database';
import migrations from '../../src/db/migrations/migrations.json';
import { createSqlite, driverFor } from '../support/sqlite';
import { TestDevice } from '../support/TestDevice';

const SCHEMA_2_ROWS = readFileSync(
  join(__dirname, 'fixtures/schema2Rows.sql'),
  'utf8',
);

async function createSchema2Database() {
  const sqlite = await createSqlite();
  migrations
    .slice(0, 2)
    .flat()
    .forEach(statement => sqlite.exec(statement));
  sqlite.exec(`${SCHEMA_2_ROWS} pragma user_version = 2`);
  return sqlite;
}

function dumpTables(sqlite) {
  const tableNames = sqlite.selectValues(
    "select name from pragma_table_list where type = 'table' and name not like 'sqlite%' order by name",
  );
  return JSON.stringify(
    tableNames.map(name => [
      name,
      sqlite.selectArrays(`select * from ${name}`),
    ]),
  );
}

async function findKinds({ app }, query) {
  const { items } = await app.search.find(query, 30);
  return items.map(item => item.kind);
}

describe('a schema 2 database', () => {
  let sqlite;
  beforeEach(async () => {
    sqlite = await createSchema2Database();
  });

  test('keeps every row', async () => {
    const expected = dumpTables(sqlite);
    await TestDevice.start({ sqlite });
    expect(sqlite.selectValue('pragma user_version')).toBe(migrations.length);
    expect(dumpTables(sqlite)).toBe(expected);
  });

  test.each([
    ['viva', 'todo'],
    ['文', 'todo'],
    ['q3', 'note'],
  ])('finds %j in a %s', async (query, kind) => {
    const device = await TestDevice.start({ sqlite });
    expect(await findKinds(device, query)).toEqual([kind]);
  });

  test('indexes the contents of a deleted project when it is restored', async () => {
    const device = await TestDevice.start({ sqlite });
    const [garden] = (await device.app.trash.list(10)).items;
    await device.app.trash.restore('project', garden.id);
    expect(await findKinds(device, 'barley')).toEqual(['todo', 'note']);
  });

  test('stays at schema 2 when the migration fails, and migrates at the next launch', async () => {
    const failingDriver = driverFor(sqlite, statement => {
      if (statement.includes('fts5vocab')) {
        throw new Error('SQLITE_FULL');
      }
    });
    await expect(openDatabase(failingDriver)).rejects.toThrow('fts5vocab');
    expect(sqlite.selectValue('pragma user_version')).toBe(2);

    const device = await TestDevice.start({ sqlite });
    expect(await findKinds(device, 'q3')).toEqual(['note']);
  });
});
