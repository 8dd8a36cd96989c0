import { Linking, NativeModules, nativeEvents } from 'react-native';
import { notifier } from '../../device/alerts';
import { createLinks } from '../../device/links';
import { nativeSystem, ok, setZone } from './support/native';

jest.mock(
  '../../device/specs/NativeFurrowSystem',
  () => require('./support/native').nativeSystem,
);
// Notifee's own JavaScript runs, with its checks. Only what is below it stands in.
jest.mock('react-native/Libraries/vendor/emitter/EventEmitter', () =>
  require('node:events'),
);
jest.mock('react-native', () => {
  global.__DEV__ = false;
  const events = new (require('node:events'))();
  return {
    nativeEvents: events,
    Platform: { OS: 'ios' },
    NativeEventEmitter: jest.fn(() => events),
    NativeModules: {
      NotifeeApiModule: {
        requestPermission: jest.fn(),
        getNotificationSettings: jest.fn(),
        createTriggerNotification: jest.fn().mockResolvedValue(),
        cancelTriggerNotification: jest.fn(),
      },
    },
    Linking: {
      addEventListener: events.on.bind(events),
      getInitialURL: jest.fn(),
      openURL: jest.fn(),
      openSettings: jest.fn(),
    },
  };
});

const native = NativeModules.NotifeeApiModule;
const NOW = Date.parse('2027-01-07T09:00:00.400Z');

function setStatus(authorizationStatus: number) {
  native.requestPermission.mockResolvedValue({ authorizationStatus });
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeSystem.moveAlert.mockResolvedValue(ok());
  setZone('UTC');
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  setStatus(1);
});

describe('alerts', () => {
  test('an alert has sound, is time-sensitive, and can be cancelled by its id', async () => {
    await notifier.schedule('s1', NOW + 60_000, 'Focus finished.');
    expect(native.createTriggerNotification.mock.calls[0][0]).toMatchObject({
      id: 's1',
      body: 'Focus finished.',
      ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
    });
    await notifier.cancel('s1');
    expect(native.cancelTriggerNotification).toHaveBeenCalledWith('s1');
  });

  test.each([
    ['09:25:00.400', '09:25:01'],
    ['09:25:00.000', '09:25:00'],
    ['09:00:00.500', '09:00:02'],
    ['08:59:00.000', '09:00:02'],
  ])(
    'one for %s is set for %s: never early, never past',
    async (asked, set) => {
      await notifier.schedule(
        's1',
        Date.parse(`2027-01-07T${asked}Z`),
        'Done.',
      );
      const [, trigger] = native.createTriggerNotification.mock.calls[0];
      expect(trigger.timestamp).toBe(Date.parse(`2027-01-07T${set}Z`));
    },
  );

  test.each([
    ['01:55 EDT', 'America/New_York', '2027-11-07T05:55Z', 0],
    ['01:15 EST (T7)', 'America/New_York', '2027-11-07T06:15Z', 60],
    ['02:00 EST', 'America/New_York', '2027-11-07T07:00Z', 0],
    ['03:15 EDT', 'America/New_York', '2027-03-14T07:15Z', 0],
    ['the second 01:45', 'Australia/Lord_Howe', '2027-04-03T15:15Z', 30],
  ])(
    'one for %s in %s gets a reading that is still to come, then its instant',
    async (_reading, zone, end, minutesLater) => {
      const endsAt = Date.parse(end);
      setZone(zone);
      Date.now.mockReturnValue(endsAt - 25 * 60_000);
      await notifier.schedule('s1', endsAt, 'Done.');
      const created = native.createTriggerNotification.mock;
      const moved = nativeSystem.moveAlert.mock;
      expect(created.calls[0][1].timestamp).toBe(
        endsAt + minutesLater * 60_000,
      );
      expect(moved.calls).toEqual([['s1', endsAt]]);
      expect(moved.invocationCallOrder[0]).toBeGreaterThan(
        created.invocationCallOrder[0],
      );
    },
  );

  test.each([
    [-1, 'undecided', 'denied', 0],
    [0, 'denied', 'denied', 0],
    [1, 'granted', 'scheduled', 1],
    [2, 'granted', 'scheduled', 1],
  ])(
    'status %i is %s, and an alert is %s',
    async (status, permission, result, count) => {
      setStatus(status);
      expect(await notifier.permission()).toBe(permission);
      expect(native.requestPermission).not.toHaveBeenCalled();
      expect(await notifier.schedule('s1', NOW + 60_000, 'Done.')).toBe(result);
      expect(native.createTriggerNotification).toHaveBeenCalledTimes(count);
    },
  );
});

describe('links', () => {
  const [PRESS, DELIVERED] = [1, 3];
  const alertEvent = (type: number, suffix = '') =>
    nativeEvents.emit(`app.notifee.notification-event${suffix}`, {
      type,
      detail: {},
    });

  test('the link that launched the app is followed once', async () => {
    Linking.getInitialURL.mockResolvedValue('furrow://notes');
    const links = createLinks();
    expect(await links.initial()).toBe('furrow://notes');
    expect(await links.initial()).toBeNull();
  });

  test('a tap that comes before the screens are ready is kept for them', async () => {
    const links = createLinks();
    alertEvent(PRESS);
    expect(await links.initial()).toBe('furrow://timer');
  });

  test('widget links and tapped alerts come in, and a delivered alert does not', () => {
    const heard = [];
    createLinks().onIncoming(url => heard.push(url));
    nativeEvents.emit('url', { url: 'furrow://projects' });
    alertEvent(DELIVERED);
    alertEvent(PRESS);
    alertEvent(PRESS, '-background');
    expect(heard).toEqual([
      'furrow://projects',
      'furrow://timer',
      'furrow://timer',
    ]);
  });

  test('a link that iOS refuses to open is reported', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open'));
    await expect(createLinks().open('https://example.com')).rejects.toThrow(
      'Unable to open',
    );
  });
});
