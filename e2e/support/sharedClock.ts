import type { BrowserContext } from '@playwright/test';
import type { Backend } from './backend';

function leaveAndReturn() {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

/** One time for the server and every phone. It runs on from where it is set, as animations need. */
export function createSharedClock({ dev }: Backend) {
  const contexts: BrowserContext[] = [];
  let offsetMs = 0;
  const now = () => new Date(Date.now() + offsetMs);

  /** Open apps see it as a return to the foreground. */
  async function set(instant: string | number) {
    offsetMs = new Date(instant).getTime() - Date.now();
    await dev('PUT', 'clock', { now: now().toISOString() });
    for (const context of contexts) {
      await context.clock.setSystemTime(now());
      for (const page of context.pages()) await page.evaluate(leaveAndReturn);
    }
  }

  return {
    now,
    set,
    advance: (minutes: number) => set(now().getTime() + minutes * 60_000),
    async join(context: BrowserContext) {
      contexts.push(context);
      await context.clock.setSystemTime(now());
    },
  };
}
export type SharedClock = ReturnType<typeof createSharedClock>;
