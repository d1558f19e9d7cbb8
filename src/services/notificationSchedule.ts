import { messagesToTrigger, withTriggers } from '@topoff/core/reminders/messageAlerts';
import type { Inbox } from '@topoff/core/schemas/message';
import type { StreamEvents } from '@topoff/core/schemas/stream';
import type { Account } from './account';
import type { Adapters } from './adapters';
import type { LocalNotification, ScheduledNotification } from './adapters/notifications';
import { oneAtATime } from './oneAtATime';

export const messageNotification = ({
  id,
  title,
  body,
}: StreamEvents['push']): LocalNotification => ({
  id,
  title,
  body,
  channel: 'messages',
  target: { screen: 'inbox' },
});

/** The system holds one list, so reminders and scheduled messages are handed to it together. */
export function createNotificationSchedule(
  { notifications, clock }: Adapters,
  { preferences }: Account,
) {
  const inTurn = oneAtATime();
  let handedOver: string | undefined;

  return {
    update: (
      reminders: readonly ScheduledNotification[],
      inbox: Pick<Inbox, 'items' | 'upcoming'>,
    ) =>
      inTurn(async () => {
        const messages = messagesToTrigger(
          inbox,
          preferences.store.getState().messageAlerts,
          clock.now(),
        );
        const wanted = [
          ...messages.map(message => ({
            ...messageNotification(message),
            fireAt: Date.parse(message.sendAt),
          })),
          ...reminders,
        ];
        const asText = JSON.stringify(wanted);
        if (asText === handedOver) return;
        await notifications.replaceScheduled(wanted);
        await preferences.update(({ messageAlerts }) => ({
          messageAlerts: withTriggers(messageAlerts, messages, inbox),
        }));
        handedOver = asText;
      }),

    /** Signing out removes the triggers, so their messages must not count as shown afterwards. */
    forget: () => inTurn(() => preferences.update(() => ({ messageAlerts: [] }))),
  };
}
