import { isDeepStrictEqual } from 'node:util';
import { check, type Ledger } from './Ledger';
import { allRows, isLive, keyOf, parentIdOf } from './tables';

const contentOf = row => ({ ...row, sortIndex: null, seen: null });

function checkAgreement(devices) {
  const [first, ...others] = devices.map(device =>
    [
      ...allRows(device.sqlite).filter(
        row => isLive(row) && row.type !== 'position',
      ),
      device.app.settings.state.get(),
    ].map(item => JSON.stringify(item)),
  );
  for (const other of others) {
    const differences = [
      ...first.filter(item => !other.includes(item)),
      ...other.filter(item => !first.includes(item)),
    ];
    check(differences.length === 0, 'Diverged', differences);
  }
}

function checkLastWritesWon(ledger: Ledger, device, rows) {
  const byKey = new Map(rows.map(row => [keyOf(row), row]));
  const winners = ledger.winners();
  for (const winner of winners) {
    const row = byKey.get(keyOf(winner));
    if (winner.type === 'setting') {
      const value = device.app.settings.state.get()[winner.id];
      check(
        JSON.stringify(value) === JSON.stringify(winner.value),
        'Lost a setting',
        winner,
      );
    } else if (winner.type === 'position') {
      const placed = rows.find(
        ({ id, type }) => id === winner.id && type !== 'position',
      );
      check(
        !isLive(placed) || placed.sortIndex === winner.sortIndex,
        'Lost a reorder',
        winner,
      );
    } else if (isLive(winner)) {
      const isSame = isDeepStrictEqual(contentOf(row), contentOf(winner));
      check(isSame, `Lost a ${winner.type}`, { winner, row });
    } else {
      check(!isLive(row), 'Returned from deletion', { winner, row });
    }
  }
  for (const id of ledger.startedSessions) {
    check(
      winners.some(winner => winner.id === id),
      'Lost a session',
      id,
    );
  }
}

function checkFamilies(rows) {
  const isThere = id =>
    rows.some(row => row.id === id && row.type !== 'position' && isLive(row));
  for (const row of rows) {
    if (isLive(row)) {
      check(
        !parentIdOf(row) || isThere(parentIdOf(row)),
        'Left an orphan',
        row,
      );
      check(!isThere(row.deletedProjectId), 'Left a session unlinked', row);
    } else {
      check(!isThere(row.deletedWith), 'Did not return with its parent', row);
    }
  }
}

/** A text counts only where the user can open it. */
async function checkTexts(ledger: Ledger, { app }, rows) {
  const live = type => rows.filter(row => row.type === type && isLive(row));
  const shown = live('note')
    .filter(note => live('todo').some(todo => todo.id === note.todoId))
    .map(note => note.body);
  for (const projectId of [null, ...live('project').map(({ id }) => id)]) {
    shown.push(
      ...(await app.notes.list(projectId, 1000)).items.map(
        note => note.excerpt,
      ),
    );
  }
  for (const text of ledger.owedTexts()) {
    check(shown.includes(text), 'Lost note text', text);
  }
}

/** For devices that have all synced until nothing was left to send. */
export async function judge(ledger: Ledger, devices) {
  const rows = allRows(devices[0].sqlite);
  checkAgreement(devices);
  checkLastWritesWon(ledger, devices[0], rows);
  checkFamilies(rows);
  await checkTexts(ledger, devices[0], rows);
}

/** For over a month after the last deletion. */
export function judgePurge(devices, zone) {
  for (const { sqlite } of devices) {
    const rows = allRows(sqlite);
    for (const id of sqlite.selectValues('select id from search_entries')) {
      check(
        rows.some(row => row.id === id),
        'Left a search entry unpurged',
        id,
      );
    }
    for (const row of rows) {
      const owner = rows.find(({ id }) => id === row.id);
      check(
        isLive(owner) && owner.type !== 'position',
        'Left a row unpurged',
        row,
      );
    }
  }
  for (const { payload } of zone.records.values()) {
    const { record, purged } = JSON.parse(payload);
    check(
      isLive(record) || (purged && !record.body && !record.title),
      'Left content in iCloud',
      record,
    );
  }
}
