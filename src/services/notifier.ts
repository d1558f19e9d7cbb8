import { confirmDelivery } from '@topoff/core/api/messages';
import {
  messagesToTrigger,
  withConfirmed,
  withPush,
  withTriggers,
} from '@topoff/core/reminders/messageAlerts';
import type { Inbox } from '@topoff/core/schemas/message';
import type { StreamEvents } from '@topoff/core/schemas/stream';
import type { JsonStore } from '../db/jsonStore';
import { readMessageAlerts, saveMessageAlerts } from '../db/messageAlerts';
import type { Adapters } from './adapters';
import type { LocalNotification, ScheduledNotification } from './adapters/notifications';
import type { Api } from './api/client';
import { oneAtATime } from './oneAtATime';
import { storedState } from './storedState';

const notificationOf = ({ id, title, body }: StreamEvents['push']): LocalNotification => ({
  id,
  title,
  body,
  channel: 'messages',
  target: { screen: 'inbox' },
});

/** One account's notifications. A message shows once, whether by its trigger or by its push. */
export async function openNotifier({ notifications, clock }: Adapters, cache: JsonStore, api: Api) {
  const { store, update } = storedState({ alerts: await readMessageAlerts(cache) }, ({ alerts }) =>
    saveMessageAlerts(cache, alerts),
  );
  const inTurn = oneAtATime();
  let handedOver: string | undefined;

  return {
    store,

    showPush: (push: StreamEvents['push']) =>
      inTurn(async () => {
        if (store.getState().alerts.some(({ id }) => id === push.id)) return;
        if ((await notifications.permission()) !== 'granted') return;
        await notifications.show(notificationOf(push));
        await update(({ alerts }) => ({ alerts: withPush(alerts, push.id) }));
      }),

    /** The system holds one list, so reminders and scheduled messages are handed to it together. */
    schedule: (
      reminders: readonly ScheduledNotification[],
      inbox: Pick<Inbox, 'items' | 'upcoming'>,
    ) =>
      inTurn(async () => {
        const messages = messagesToTrigger(inbox, store.getState().alerts, clock.now());
        const wanted = [
          ...messages.map(one => ({ ...notificationOf(one), fireAt: Date.parse(one.sendAt) })),
          ...reminders,
        ];
        const asText = JSON.stringify(wanted);
        if (asText === handedOver) return;
        handedOver = undefined;
        await notifications.replaceScheduled(wanted);
        await update(({ alerts }) => ({ alerts: withTriggers(alerts, messages, inbox) }));
        handedOver = asText;
      }),

    async confirm(ids: string[]) {
      await api(confirmDelivery, { body: { ids } });
      await update(({ alerts }) => ({ alerts: withConfirmed(alerts, ids) }));
    },
  };
}
