import { range } from 'es-toolkit/math';
import { recordKinds } from '../../../src/db/recordKinds';
import { MemoryZone } from '../support/MemoryZone';
import { playHistory } from './history';

const FIRST_SEED = Number(process.env.SEED ?? 1);
const HISTORIES = Number(process.env.HISTORIES ?? 25);

// Editors save when the history says so, not by their own timers.
beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test(
  `${HISTORIES} histories from seed ${FIRST_SEED} end in agreement, with nothing lost and nothing revived`,
  async () => {
    const failures = [];
    for (const seed of range(FIRST_SEED, FIRST_SEED + HISTORIES)) {
      const failure = await playHistory(seed);
      if (failure) {
        failures.push(
          `Seed ${seed}: ${failure.fault}${HISTORIES === 1 ? `\n${failure.story}` : ''}`,
        );
      }
    }
    expect(failures).toEqual([]);
  },
  HISTORIES * 10_000,
);

describe('the ledger finds a fault', () => {
  async function firstFault(sabotage = {}) {
    for (const seed of range(1, 100)) {
      const failure = await playHistory(seed, sabotage);
      if (failure) {
        return failure.fault;
      }
    }
  }

  test('when the cursor is a time', async () => {
    class ZoneByTime extends MemoryZone {
      async pull(since, storeId) {
        const stampOf = ({ payload }) => JSON.parse(payload).record.updatedAt;
        const after = Number(since ?? -1);
        const records = [...this.records.values()].filter(
          record => stampOf(record) > after,
        );
        const cursor = String(Math.max(after, ...records.map(stampOf)));
        return {
          ...(await super.pull(null, storeId)),
          records,
          cursor,
          more: false,
        };
      }
    }
    expect(await firstFault({ Zone: ZoneByTime })).toMatch(/^Diverged/);
  });

  test('when the purge leaves no marker', async () => {
    const afterEvent = ({ devices, zone }) => {
      devices.forEach(({ sqlite }) =>
        sqlite.exec('delete from versions where purged and deletedAt'),
      );
      zone.records.forEach(
        ({ key, payload }) => JSON.parse(payload).purged && zone.forget(key),
      );
    };
    expect(await firstFault({ afterEvent })).toMatch(
      /^(Diverged|Returned from deletion)/,
    );
  });

  test('when a losing note leaves no copy', async () => {
    jest.spyOn(recordKinds.note, 'copyOfLoser').mockReturnValue(null);
    expect(await firstFault()).toMatch(/^Lost note text/);
  });
});
