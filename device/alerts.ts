// The only file that imports Notifee, so that a fork can take its place here.
import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { DAY_MS, MINUTE_MS } from '../src/domain/days';
import type {
  AlertPermission,
  PhaseNotifier,
} from '../src/ports/PhaseNotifier';
import { clock } from './clock';
import { replyTo } from './reply';
import NativeFurrowSystem from './specs/NativeFurrowSystem';

const SECOND_MS = 1000;

function permissionIn(settings: NotificationSettings): AlertPermission {
  switch (settings.authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undecided';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

/** Notifee refuses a time that has passed, and drops the fraction of a second. */
const triggerTime = (fireAt: number): number =>
  Math.ceil(Math.max(fireAt, Date.now() + SECOND_MS) / SECOND_MS) * SECOND_MS;

/** In the hour that repeats, iOS may take the clock's reading as past and not keep the alert. */
function afterRepeatedHour(at: number): number {
  const offset = clock.utcOffsetMin(at);
  const setBackMs = (clock.utcOffsetMin(at - DAY_MS) - offset) * MINUTE_MS;
  const isRepeated =
    setBackMs > 0 && clock.utcOffsetMin(at - setBackMs) !== offset;
  return isRepeated ? at + setBackMs : at;
}

export const notifier: PhaseNotifier = {
  async schedule(id, fireAt, text) {
    // iOS asks only the first time, and afterwards repeats the answer.
    const settings = await notifee.requestPermission({
      alert: true,
      sound: true,
      badge: false,
      carPlay: false,
    });
    if (permissionIn(settings) !== 'granted') {
      return 'denied';
    }
    await notifee.createTriggerNotification(
      {
        id,
        body: text,
        ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: afterRepeatedHour(triggerTime(fireAt)),
      },
    );
    // Notifee can only set an alert by the local clock's reading.
    await replyTo(NativeFurrowSystem.moveAlert(id, fireAt));
    return 'scheduled';
  },
  cancel: id => notifee.cancelTriggerNotification(id),
  permission: async () => permissionIn(await notifee.getNotificationSettings()),
};

/** Call it once, as the app loads: the tap that launched the app arrives as an event too. */
export function watchAlertTaps(listener: () => void): void {
  const onEvent = async ({ type }: Event): Promise<void> => {
    if (type === EventType.PRESS) {
      listener();
    }
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}
