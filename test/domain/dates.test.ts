import fc from 'fast-check';
import { addDays, dayAt, startOfDay } from '../../src/domain/days';
import { findTrailingDate } from '../../src/domain/trailingDate';
import { TestClock } from '../support/TestClock';

const THURSDAY = '2027-01-07';

test.each([
  ['Book the venue friday', 'Book the venue', '2027-01-08'],
  ['Pay rent today', 'Pay rent', THURSDAY],
  ['Pay rent, Tomorrow ', 'Pay rent', '2027-01-08'],
  ['Pay rent tomorrow.', 'Pay rent', '2027-01-08'],
  ['Send it by 15 March', 'Send it', '2027-03-15'],
  ['Renew on Jan 2', 'Renew', '2028-01-02'],
  ['Follow up in 2 weeks', 'Follow up', '2027-01-21'],
  ['File it 2027-04-30', 'File it', '2027-04-30'],
  ['Call May tomorrow', 'Call May', '2027-01-08'],
  ['Call May friday', 'Call May', '2027-01-08'],
  ['Read chapter 5 monday', 'Read chapter 5', '2027-01-11'],
  ['Ship - friday', 'Ship', '2027-01-08'],
  ['Slides for Monday', 'Slides for Monday', '2027-01-11'],
  ['Gym tomorrow morning', 'Gym tomorrow morning', '2027-01-08'],
  ['Report next week', 'Report', '2027-01-14'],
  ['Dentist friday at 3pm', 'Dentist friday at 3pm', '2027-01-08'],
])('%j becomes %j, due %s', (typed, title, dueDate) => {
  expect(findTrailingDate(typed, THURSDAY)).toEqual({ title, dueDate });
});

test.each([
  'Call May',
  'Read chapter 5',
  'Friday',
  'Friday drinks',
  'Get some sun',
  'Plan for March',
  'Read pages 3-5',
  'Add flour 1/2',
  'Run for 30 minutes',
  'Do it now',
  'Review last week',
  'Ship 1.2.27',
  'Call at 5pm',
  'Plan the week',
  'Word of the day',
  'Run twice a week',
  'Learn 3D',
  'Charger 65W',
  'Book hotel 2 days',
  'Water plants every monday',
  'Notes from January 3',
])('%j stays as typed', typed => {
  expect(findTrailingDate(typed, THURSDAY)).toBeNull();
});

test('a day starts at its first instant, also where midnight is skipped', () => {
  const zones = fc.constantFrom(
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'America/Havana',
  );
  fc.assert(
    fc.property(zones, fc.nat(365), (zone, count) => {
      const clock = new TestClock(undefined, zone);
      const day = addDays('2027-01-01', count);
      const start = startOfDay(day, clock);
      expect([dayAt(start - 1, clock), dayAt(start, clock)]).toEqual([
        addDays(day, -1),
        day,
      ]);
    }),
    {
      examples: [
        ['America/Santiago', 247],
        ['America/Havana', 72],
        ['America/Havana', 310],
      ],
    },
  );
});
