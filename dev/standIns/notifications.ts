import { createTapQueue } from '../../src/native/tapQueue';
import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../../src/services/adapters/notifications';
import { createBanners } from './banners';
import type { PhoneSettings } from './phoneSettings';
import { systemPrompt } from './systemPrompt';

const TICK_MS = 500;

export function createNotifications(settings: PhoneSettings): Notifications {
  const taps = createTapQueue();
  const banners = createBanners(({ id, target }) => taps.add(`${id}@${Date.now()}`, target));
  const readPending = (): ScheduledNotification[] => JSON.parse(settings.get('scheduled') ?? '[]');
  const schedule = (pending: readonly ScheduledNotification[]) =>
    settings.set('scheduled', JSON.stringify(pending));

  function permission(): NotificationPermission {
    const answer = settings.get('permission');
    return answer === 'granted' || answer === 'denied' ? answer : 'unasked';
  }

  async function ask(title: string, message: string) {
    const answer = await systemPrompt({
      title,
      message,
      choices: [
        { label: 'Allow', answer: 'granted' },
        { label: "Don't allow", answer: 'denied' },
      ],
    });
    if (answer) settings.set('permission', answer);
  }

  function fireDue() {
    const now = Date.now();
    const pending = readPending();
    const due = pending.filter(({ fireAt }) => fireAt <= now);
    if (due.length === 0) return;
    schedule(pending.filter(({ fireAt }) => fireAt > now));
    if (permission() === 'granted') due.sort((a, b) => a.fireAt - b.fireAt).forEach(banners.show);
  }

  // Polled rather than timed, so that it follows a clock that jumps.
  setInterval(fireDue, TICK_MS);
  fireDue();

  return {
    permission: async () => permission(),
    async requestPermission() {
      if (permission() === 'unasked')
        await ask('Topoff would like to send you notifications', 'They appear as banners.');
      return permission();
    },
    async openSystemSettings() {
      await ask('Phone settings', 'Allow notifications from Topoff?');
      // On a phone, the app now comes back to the foreground.
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    async show(notification) {
      schedule(readPending().filter(({ id }) => id !== notification.id));
      if (permission() === 'granted') banners.show(notification);
    },
    async replaceScheduled(notifications) {
      fireDue();
      // As on a phone, a time that has passed sets nothing.
      schedule(notifications.filter(({ fireAt }) => fireAt > Date.now()));
    },
    pendingIds: async () => readPending().map(({ id }) => id),
    async clear() {
      schedule([]);
      banners.clear();
    },
    onTap: taps.listen,
  };
}
