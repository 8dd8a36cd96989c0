// The ledger reads SQLite directly, so that it shares no code with what it judges.

export const TABLES = {
  project: 'projects',
  todo: 'todos',
  step: 'steps',
  note: 'notes',
  resource: 'resources',
  template: 'templates',
  session: 'sessions',
  position: 'positions',
};

const asJson = new Map<string, (row: string) => string>();

/** Logs every row written. A transaction that is rolled back takes its part of the log along. */
export function logWrites(sqlite) {
  sqlite.exec('create temp table written (row)');
  for (const [kind, table] of Object.entries(TABLES)) {
    if (!asJson.has(table)) {
      const columns = sqlite.selectValues(
        `select name from pragma_table_info('${table}')`,
      );
      asJson.set(
        table,
        row =>
          `json_object('type', '${kind}', ${columns.map(name => `'${name}', ${row}."${name}"`)})`,
      );
    }
    for (const event of ['insert', 'update of updatedAt']) {
      sqlite.exec(`create temp trigger "${event} ${table}" after ${event} on ${table}
        begin insert into written values (${asJson.get(table)('new')}); end`);
    }
  }
}

const parseAll = (texts: string[]) =>
  Array.from(texts, text => JSON.parse(text));

/** A cascade writes a todo's steps and note before the todo, and the ledger checks a child against its parent. */
function orderParentsFirst(rows) {
  const orderedRows = [];
  for (const row of rows) {
    const isChildInCascade = other =>
      row.type === 'todo' &&
      ['step', 'note'].includes(other.type) &&
      other.writerId === row.writerId &&
      isLive(other) === isLive(row);
    const index =
      orderedRows.findLastIndex(other => !isChildInCascade(other)) + 1;
    orderedRows.splice(index, 0, row);
  }
  return orderedRows;
}

export const takeWrites = sqlite =>
  orderParentsFirst(
    parseAll(sqlite.selectValues('delete from written returning row')),
  );

export const allRows = sqlite =>
  Object.values(TABLES).flatMap(table =>
    parseAll(
      sqlite.selectValues(
        `select ${asJson.get(table)(table)} from ${table} order by id`,
      ),
    ),
  );

export const keyOf = row => `${row.type} ${row.id}`;

export const isLive = row => row?.deletedAt === null;

/** The project or todo without which the row can't be shown. */
export const parentIdOf = row =>
  ({ todo: row.projectId, resource: row.projectId, step: row.todoId })[
    row.type
  ];
