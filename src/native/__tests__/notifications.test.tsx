import { AlarmType, EventType } from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { device, native } from '../../test-utils/native/nativeModules';
import { createNotifications } from '../notifications';

const note = (id, minutesAhead = 60) => ({
  id,
  channel: 'reminders' as const,
  title: 'Snack time',
  body: 'Practice is in an hour.',
  target: { screen: 'inbox' as const },
  fireAt: Date.now() + minutesAhead * 60_000,
});
const pendingIds = () => [...device.pending.keys()];

test('only the 50 soonest are scheduled, by alarms that need no permission', async () => {
  const wanted = Array.from({ length: 70 }, (_, index) => note(`in-${70 - index}`, 70 - index));
  await createNotifications().replaceScheduled([note('past', -1), ...wanted]);

  expect(pendingIds()).toEqual(Array.from({ length: 50 }, (_, index) => `in-${index + 1}`));
  expect(device.pending.get('in-1').trigger).toMatchObject({
    timestamp: wanted[69].fireAt,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('a new plan drops what it lacks, and keeps an alarm that is running late', async () => {
  const notifications = createNotifications();
  await notifications.replaceScheduled([note('late', 1), note('dropped')]);
  await notifications.replaceScheduled([note('late', -2), note('added')]);
  expect(pendingIds()).toEqual(['late', 'added']);
});

test('changes apply in order, so neither a slow nor a failed one outlasts a sign-out', async () => {
  const notifications = createNotifications();
  native.NotifeeApiModule.createTriggerNotification.mockRejectedValueOnce(new Error('Full'));
  const outcomes = await Promise.allSettled([
    notifications.replaceScheduled([note('failed')]),
    notifications.replaceScheduled([note('slow')]),
    notifications.clear(),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
  expect(pendingIds()).toEqual([]);
});

test('a message shows once, as the text that was typed', async () => {
  const notifications = createNotifications();
  const message = { ...note('message'), body: 'Mac & cheese <b>now' };
  await notifications.replaceScheduled([message]);
  await notifications.show(message);

  expect(pendingIds()).toEqual([]);
  expect(device.shown.get('message').body).toBe(
    Platform.select({ android: 'Mac &amp; cheese &lt;b>now', ios: message.body }),
  );
});

test('not having been asked is told from having said no', async () => {
  const notifications = createNotifications();
  device.authorizationStatus = Platform.select({ android: 0, ios: -1 });
  expect(await notifications.permission()).toBe('unasked');
  device.authorizationStatus = 0;
  expect(await notifications.requestPermission()).toBe('denied');
  device.authorizationStatus = 1;
  expect(await notifications.permission()).toBe('granted');
});

test('the tap that launched the app waits for a listener, and is reported once', async () => {
  const notifications = createNotifications();
  await notifications.show(note('tapped'));
  const detail = { notification: device.shown.get('tapped') };
  device.launchedBy = detail;
  DeviceEventEmitter.emit('app.notifee.notification-event', { type: EventType.PRESS, detail });

  const listener = jest.fn();
  notifications.onTap(listener);
  expect(listener).toHaveBeenCalledWith({ screen: 'inbox' });
  await new Promise(resolve => setImmediate(resolve));
  expect(listener).toHaveBeenCalledTimes(1);
});
