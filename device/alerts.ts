// The only file that imports Notifee, so that a fork can take its place here.
import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import type {
  AlertPermission,
  PhaseNotifier,
} from '../src/ports/PhaseNotifier';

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
      { type: TriggerType.TIMESTAMP, timestamp: triggerTime(fireAt) },
    );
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
