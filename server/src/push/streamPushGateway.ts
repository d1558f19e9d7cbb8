import { isoAfter } from '../clock';
import type { Ports } from '../context';
import { CATCH_UP_MS } from '../live/eventBus';
import { UserIndex } from '../live/userIndex';
import type { PendingPush } from '../store/inboxes';
import type { PushGateway, PushToken } from './pushGateway';

/** Covers a phone that was between two streams. */
const GRACE_MS = 30_000;

interface Device extends PushToken {
  since: string;
  pushedIds: Set<string>;
}

/** Sends over the devices' event streams. Those on other processes are reached through the store. */
export function createStreamPushGateway({
  store,
  events,
  clock,
  logger,
}: Pick<Ports, 'store' | 'events' | 'clock' | 'logger'>): PushGateway {
  const devices = new UserIndex<Device>();
  let catchUp: NodeJS.Timeout | undefined;

  function deliver({ athleteId, pushedAt, ...push }: PendingPush) {
    for (const device of devices.of([athleteId])) {
      if (pushedAt >= device.since && !device.pushedIds.has(push.id)) {
        device.pushedIds.add(push.id);
        device.deliver(push);
      }
    }
  }

  function deliverPending(to: Device[]) {
    const [since] = to.map(device => device.since).sort();
    if (since) {
      store.inboxes
        .pendingPushes(
          to.map(device => device.userId),
          since,
        )
        .then(pushes => pushes.forEach(deliver))
        .catch(err => logger.warn({ err }, 'pushes wait for the next catch-up'));
    }
  }

  events.subscribe('accounts', userIds => deliverPending(devices.of(userIds)));

  return {
    register(token) {
      const since = isoAfter(clock.now(), -GRACE_MS);
      const device: Device = { ...token, since, pushedIds: new Set() };
      if (devices.isEmpty) {
        catchUp = setInterval(() => deliverPending(devices.all()), CATCH_UP_MS);
      }
      devices.add(device);
      deliverPending([device]);
      return () => {
        devices.remove(device);
        if (devices.isEmpty) {
          clearInterval(catchUp);
        }
      };
    },

    async send(athleteIds, title, body, sendAt, id) {
      const pushed = await store.inboxes.markPushed(athleteIds, id, sendAt);
      // A phone may already have shown a scheduled message by its own trigger.
      const waiting = pushed.filter(one => !one.delivered).map(one => one.athleteId);
      waiting.forEach(athleteId => deliver({ id, title, body, athleteId, pushedAt: sendAt }));
      events.accountsChanged(waiting);
      return pushed.map(({ athleteId, delivered }) => ({
        athleteId,
        delivery: delivered ? 'delivered' : 'not_delivered',
      }));
    },
  };
}
