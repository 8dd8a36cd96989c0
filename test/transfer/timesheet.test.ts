import Papa from 'papaparse';
import { draftSession } from '../../src/domain/drafts';
import { monthOf, weekOf } from '../../src/domain/periods';
import { makeTimesheet, totalOf } from '../../src/services/transfer/timesheet';
import { TestDevice } from '../support/TestDevice';

const JANUARY = { ...monthOf('2027-01-07'), projectId: null };

let device: TestDevice;
beforeEach(async () => {
  device = await TestDevice.start({
    time: '2027-02-10T12:00Z',
    zone: 'Europe/Berlin',
  });
});

const add = (projectId, entry = {}) =>
  device.app.sessions.add({
    projectId,
    day: '2027-01-07',
    time: '09:00',
    minutes: 25,
    note: '',
    ...entry,
  });

const save = (...sessions) =>
  device.app.records.write(writer =>
    writer.save(
      'session',
      sessions.map(session =>
        draftSession({
          projectId: null,
          day: '2027-01-07',
          startedAt: 0,
          utcOffsetMin: 0,
          actualSec: 60,
          ...session,
        }),
      ),
    ),
  );

const csv = async (filter = JANUARY, mark = '.') =>
  (await makeTimesheet(device.app, filter, mark)).parts.join('');
const rows = async (filter = JANUARY) =>
  Papa.parse(await csv(filter), { header: true, skipEmptyLines: true }).data;

test('X3: a name with quotes and separators, and a two-line note, read back as one row', async () => {
  const { projectId } = await device.addProject('North, "Ost"; Süd');
  await add(projectId, { note: 'First line\nSecond line' });
  expect(await rows()).toEqual([
    {
      Day: '2027-01-07',
      Start: '09:00',
      End: '09:25',
      Minutes: '25',
      Project: 'North, "Ost"; Süd',
      Todo: '',
      Note: 'First line\nSecond line',
    },
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nmore', '＝1'])(
  '%j stays text',
  async text => {
    const { projectId, todoIds } = await device.addProject(text, [text]);
    await save({ projectId, todoId: todoIds[0], note: text });
    expect(await rows()).toMatchObject([
      { Project: `'${text}`, Todo: `'${text}`, Note: `'${text}` },
    ]);
  },
);

test('it holds the focus sessions of the days and project asked for, earliest first', async () => {
  const [{ projectId: kept }, { projectId: gone }] = [
    await device.addProject('Kept'),
    await device.addProject('Gone'),
  ];
  await add(kept, { day: '2027-01-31', time: '23:50' });
  await add(gone);
  await add(null, { day: '2027-01-01', time: '00:10' });
  await add(kept, { day: '2027-02-01' });
  await device.app.trash.remove('session', await add(kept));
  await save({ projectId: kept, phase: 'shortBreak' });
  await device.app.trash.remove('project', gone);
  device.clock.zone = 'Asia/Tokyo';

  expect(
    (await rows()).map(row =>
      [row.Day, row.Start, row.End, row.Project].join(' '),
    ),
  ).toEqual([
    '2027-01-01 00:10 00:35 No project',
    '2027-01-07 09:00 09:25 Deleted project',
    '2027-01-31 23:50 00:15 Kept',
  ]);
  expect(await rows({ ...JANUARY, projectId: kept })).toMatchObject([
    { Day: '2027-01-31' },
  ]);
  expect(await totalOf(device.app, JANUARY)).toEqual({
    sessionCount: 3,
    focusSec: 4500,
  });
});

test('imported time has no clock times, and decimals follow the region', async () => {
  await save({ source: 'import', actualSec: 90 });
  expect(await csv()).toBe(
    '\ufeffDay,Start,End,Minutes,Project,Todo,Note\r\n2027-01-07,,,1.5,No project,,\r\n',
  );
  expect(await csv(JANUARY, ',')).toContain(
    '\r\n2027-01-07;;;"1,5";No project;;\r\n',
  );
});

test('no session is lost or repeated between pages', async () => {
  await save(
    ...Array.from({ length: 1001 }, (_, at) => ({ note: `Note ${at}` })),
  );
  const notes = (await rows()).map(row => row.Note);
  expect([notes.length, new Set(notes).size]).toEqual([1001, 1001]);
});

test('weeks follow the setting, and months their length', () => {
  expect(weekOf('2027-01-03', 'mon')).toEqual({
    from: '2026-12-28',
    to: '2027-01-03',
  });
  expect(weekOf('2027-01-03', 'sun')).toEqual({
    from: '2027-01-03',
    to: '2027-01-09',
  });
  expect(monthOf('2028-02-10')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});
