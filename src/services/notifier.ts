import { confirmDelivery } from '@topoff/core/api/messages';
import { oneAtATime } from '@topoff/core/oneAtATime';
import {
  firedIds,
  idsAt,
  messagesToTrigger,
  movedTo,
  type MessageAlert,
  withTriggers,
} from '@topoff/core/reminders/messageAlerts';
import type { Inbox } from '@topoff/core/schemas/message';
import type { StreamEvents } from '@topoff/core/schemas/stream';
import type { JsonStore } from '../db/jsonStore';
import { readMessageAlerts, saveMessageAlerts } from '../db/messageAlerts';
import type { Adapters } from './adapters';
import type { LocalNotification, ScheduledNotification } from './adapters/notifications';
import type { Api } from './api/client';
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

  const moveTo = (stage: MessageAlert['stage'], ids: string[]) =>
    update(({ alerts }) => ({ alerts: movedTo(stage, alerts, ids) }));

  async function hasShown(id: string) {
    const { alerts } = store.getState();
    return idsAt('set', alerts).includes(id)
      ? !(await notifications.pendingIds()).includes(id)
      : alerts.some(alert => alert.id === id);
  }

  async function noteFired(inbox: Pick<Inbox, 'items' | 'upcoming'>) {
    const { alerts } = store.getState();
    if (idsAt('set', alerts).length === 0) return;
    const fired = firedIds(inbox, alerts, await notifications.pendingIds(), clock.now());
    if (fired.length > 0) await moveTo('shown', fired);
  }

  return {
    store,
    idle: () => inTurn(async () => undefined),

    showPush: (push: StreamEvents['push']) =>
      inTurn(async () => {
        if (await hasShown(push.id)) return;
        if ((await notifications.permission()) !== 'granted') return;
        await notifications.show(notificationOf(push));
        await moveTo('shown', [push.id]);
      }),

    /** The system holds one list, so reminders and scheduled messages are handed to it together. */
    schedule: (
      reminders: readonly ScheduledNotification[],
      inbox: Pick<Inbox, 'items' | 'upcoming'>,
    ) =>
      inTurn(async () => {
        await noteFired(inbox);
        const messages = messagesToTrigger(inbox, store.getState().alerts, clock.now());
        const wanted = [
          ...messages.map(one => ({ ...notificationOf(one), fireAt: Date.parse(one.sendAt) })),
          ...reminders,
        ];
        const asText = JSON.stringify(wanted);
        if (asText === handedOver) return;
        handedOver = undefined;
        await notifications.replaceScheduled(wanted);
        await update(({ alerts }) => ({ alerts: withTriggers(alerts, messages) }));
        handedOver = asText;
      }),

    async confirm(ids: string[]) {
      await api(confirmDelivery, { body: { ids } });
      await moveTo('confirmed', ids);
    },
  };
}
