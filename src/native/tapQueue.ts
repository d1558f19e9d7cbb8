import type { NotificationTarget } from '../services/adapters/notifications';

type TapListener = (target: NotificationTarget) => void;

/** Reports each tap once, however many ways it arrives, and holds the latest until someone listens. */
export function createTapQueue() {
  const seen = new Set<string>();
  const listeners = new Set<TapListener>();
  let waiting: NotificationTarget | undefined;

  function deliver() {
    const target = waiting;
    if (target && listeners.size > 0) {
      waiting = undefined;
      listeners.forEach(listener => listener(target));
    }
  }

  return {
    add(key: string, target: NotificationTarget) {
      if (!seen.has(key)) {
        seen.add(key);
        waiting = target;
        deliver();
      }
    },
    listen(listener: TapListener) {
      listeners.add(listener);
      deliver();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
