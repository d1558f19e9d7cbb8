import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { oneAtATime } from '@topoff/core/oneAtATime';
import { Linking, Platform } from 'react-native';
import { t } from '../i18n/i18n';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../services/adapters/notifications';
import { colors } from '../theme/tokens';
import { crashReporter } from './crashReporter';
import { deviceFlags } from './deviceFlags';
import { createTapQueue } from './tapQueue';

/** Android's limit; iOS keeps 64. */
const MAX_PENDING = 50;
/** notifee throws if a time has passed by the moment that it looks. */
const MIN_LEAD_MS = 1000;

/** On Android, notifee reads titles and bodies as HTML. */
function asPlainText(text: string) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

function toNotifee(notification: LocalNotification, shownAt: number): Notification {
  const { id, channel, target } = notification;
  const body = asPlainText(notification.body);
  return {
    id,
    title: asPlainText(notification.title),
    body,
    data: { tapKey: `${id}@${shownAt}`, target: JSON.stringify(target) },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: colors.mint,
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default', threadId: channel },
  };
}

function createChannels() {
  return notifee.createChannels(
    (['reminders', 'messages'] as const).map(id => ({
      id,
      name: t(`navigation.channels.${id}`),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })),
  );
}

async function permission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android answers "denied" before it has been asked, too.
  const asked =
    Platform.OS === 'android'
      ? await deviceFlags.has('notificationsAsked')
      : authorizationStatus === AuthorizationStatus.DENIED;
  return asked ? 'denied' : 'unasked';
}

async function replaceScheduled(wanted: readonly ScheduledNotification[]) {
  await createChannels();
  const pendingIds = await notifee.getTriggerNotificationIds();
  const isAhead = ({ fireAt }: ScheduledNotification) => fireAt > Date.now() + MIN_LEAD_MS;
  // One that is due but still pending stays: an inexact alarm can run late.
  const kept = wanted
    .filter(notification => isAhead(notification) || pendingIds.includes(notification.id))
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, MAX_PENDING);

  const staleIds = pendingIds.filter(pendingId => !kept.some(({ id }) => id === pendingId));
  await Promise.all(staleIds.map(id => notifee.cancelTriggerNotification(id)));
  await Promise.all(
    kept.filter(isAhead).map(notification =>
      notifee.createTriggerNotification(toNotifee(notification, notification.fireAt), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.fireAt,
        // Android 14 denies exact alarms by default, and notifee then schedules nothing.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      }),
    ),
  );
}

export function createNotifications(): Notifications {
  const taps = createTapQueue();
  // So that a slow change can't bring reminders back after a sign-out.
  const inTurn = oneAtATime();

  function reportTap(notification?: Notification) {
    const { tapKey, target } = notification?.data ?? {};
    if (typeof tapKey === 'string' && typeof target === 'string') {
      taps.add(tapKey, JSON.parse(target));
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    permission,
    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
      await deviceFlags.set('notificationsAsked');
      return permission();
    },
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    show: notification =>
      inTurn(async () => {
        await createChannels();
        await notifee.cancelTriggerNotification(notification.id);
        await notifee.displayNotification(toNotifee(notification, Date.now()));
      }),
    replaceScheduled: wanted => inTurn(() => replaceScheduled(wanted)),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    clear: () => inTurn(() => notifee.cancelAllNotifications()),
    onTap(listener) {
      // Android knows the tap that launched the app only once there is a screen.
      notifee
        .getInitialNotification()
        .then(launch => reportTap(launch?.notification))
        .catch(crashReporter.report);
      return taps.listen(listener);
    },
  };
}
