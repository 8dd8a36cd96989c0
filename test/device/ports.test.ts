import { open } from '@op-engineering/op-sqlite';
import Clipboard from '@react-native-clipboard/clipboard';
import fc from 'fast-check';
import { trigger } from 'react-native-haptic-feedback';
import { createPorts } from '../../device/ports';
import NativeFurrowWidgets from '../../device/specs/NativeFurrowWidgets';
import { DEFAULT_PROJECT_LOOK } from '../../src/constants/projectLooks';
import { addDays } from '../../src/domain/days';
import { createServices } from '../../src/services/createServices';
import { takeSnapshot } from '../../src/services/widgets/takeSnapshot';
import { createSqlite, driverFor } from '../support/sqlite';
import { failed, ok, setZone, signals } from './support/native';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({ getItem: () => null, setItem() {} }),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock(
  '../../device/specs/NativeFurrowSystem',
  () => require('./support/native').nativeSystem,
);
jest.mock('../../device/specs/NativeFurrowWidgets', () => ({
  publishSnapshot: jest.fn(),
  showActivity: jest.fn(),
  endActivity: jest.fn(),
}));
// These have test files of their own.
jest.mock('../../device/specs/NativeFurrowCloud', () => ({}));
jest.mock('../../device/specs/NativeFurrowStore', () => ({}));
jest.mock('../../device/alerts', () => ({}));
jest.mock('../../device/files', () => ({}));
jest.mock('../../device/links', () => ({ createLinks() {} }));

const ports = createPorts();

async function standInForOpSqlite(beforeStatement: (sql: string) => void) {
  const driver = driverFor(await createSqlite(), beforeStatement);
  const db = {
    execute: driver.run,
    executeBatch: driver.runBatch,
    executeRaw: async (sql, params) => ({
      rawRows: await driver.query(sql, params),
    }),
    close: jest.fn(),
  };
  open.mockReturnValue(db);
  return db;
}

beforeEach(() => setZone('UTC'));

test('the app runs on these ports, from a durable write to the widgets', async () => {
  const statements = [];
  await standInForOpSqlite(sql => statements.push(sql));
  NativeFurrowWidgets.publishSnapshot.mockResolvedValue(ok());

  const app = await createServices(ports);
  await app.projects.create({ name: 'Thesis', ...DEFAULT_PROJECT_LOOK });
  await ports.widgets.publish(await takeSnapshot(app));

  expect(statements.slice(0, 2)).toEqual([
    'pragma journal_mode = wal',
    'pragma synchronous = full',
  ]);
  expect(
    JSON.parse(NativeFurrowWidgets.publishSnapshot.mock.lastCall[0]),
  ).toMatchObject({
    topProjects: [{ name: 'Thesis' }],
  });
});

test('a database that fails to open is let go, so that it can be tried again', async () => {
  const db = await standInForOpSqlite(() => {
    throw new Error('disk I/O error');
  });
  await expect(ports.openDatabase()).rejects.toThrow('disk I/O error');
  expect(db.close).toHaveBeenCalledTimes(1);
});

test('the clock follows a new zone at once, and each signal reaches its own listener', () => {
  const heard = [];
  ports.clock.onJump(() => heard.push(ports.clock.utcOffsetMin(Date.now())));
  ports.onSyncHint(() => heard.push('hint'));
  setZone('Asia/Kathmandu');
  signals.emit('clock');
  signals.emit('cloud');
  setZone('Pacific/Honolulu');
  signals.emit('clock');
  expect(heard).toEqual([345, 'hint', -600]);
});

test('a Live Activity that iOS refuses to start is reported', async () => {
  NativeFurrowWidgets.showActivity.mockResolvedValue(
    failed('other', { message: 'Not in the foreground.' }),
  );
  NativeFurrowWidgets.endActivity.mockResolvedValue(ok());
  await expect(ports.liveActivity.show({ endsAt: null })).rejects.toThrow(
    'Not in the foreground.',
  );
  expect(NativeFurrowWidgets.showActivity).toHaveBeenCalledWith(
    '{"endsAt":null}',
  );
  await ports.liveActivity.end();
  expect(NativeFurrowWidgets.endActivity).toHaveBeenCalledTimes(1);
});

test('haptics and the clipboard reach their libraries', async () => {
  ['tap', 'selection', 'success'].forEach(ports.haptics.play);
  expect(trigger.mock.calls.flat()).toEqual([
    'impactLight',
    'selection',
    'notificationSuccess',
  ]);
  await ports.clipboard.copy('Room 4.12');
  expect(Clipboard.setString).toHaveBeenCalledWith('Room 4.12');
});

test('the date picker shows and gives back the same day and time in any zone', () => {
  const days = fc
    .nat(3650)
    .map(count => ['date', addDays('2022-01-01', count)]);
  const times = fc
    .nat(24 * 60 - 1)
    .map(minute => [
      'time',
      new Date(minute * 60_000).toISOString().slice(11, 16),
    ]);
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.oneof(days, times),
      (timeZone, [mode, value]) => {
        setZone(timeZone);
        const onChange = jest.fn();
        const { props } = ports.DatePicker({
          mode,
          value,
          scheme: 'dark',
          onChange,
        });
        expect(
          props.value.toLocaleString('sv', {
            timeZone,
            [`${mode}Style`]: 'short',
          }),
        ).toBe(value);
        props.onValueChange({}, props.value);
        expect(onChange).toHaveBeenCalledWith(value);
      },
    ),
  );
});
