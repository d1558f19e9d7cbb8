import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
  type ViewportSize,
} from '@playwright/test';
import { FIRST_PHONE, settingKey } from '../../dev/standIns/phoneSettings';
import type { NotificationPermission } from '../../src/services/adapters/notifications';
import { createApi, NO_FAULTS, type Api, type Person } from './api';
import { startBackend, type Backend } from './backend';
import { createConsoleWatch, type ConsoleWatch } from './consoleWatch';
import { saveCoverage } from './coverage';
import { Phone } from './Phone';
import { createSharedClock, type SharedClock } from './sharedClock';

/** A Wednesday. Tests start at 07:30 in Chicago. */
export const TODAY = '2027-06-09';
export const YESTERDAY = '2027-06-08';
export const TOMORROW = '2027-06-10';

interface PhoneOptions {
  viewport?: ViewportSize;
  timezoneId?: string;
  notifications?: NotificationPermission;
  twelveHour?: boolean;
  path?: string;
  /** Runs before the app starts, such as to intercept its first requests. */
  prepare?(page: Page): Promise<unknown>;
}

interface Fixtures {
  startAt: string;
  clock: SharedClock;
  api: Api;
  consoleErrors: ConsoleWatch;
  /** Each call opens another phone, with storage of its own. Without a person it is signed out. */
  openPhone(person?: Pick<Person, 'token'> | null, options?: PhoneOptions): Promise<Phone>;
}

interface WorkerFixtures {
  demoData: boolean;
  /** Where the demo accounts' history ends. */
  demoUntil: string;
  backend: Backend;
}

const START = `${TODAY}T07:30:00-05:00`;

export const test = base.extend<Fixtures, WorkerFixtures>({
  startAt: [START, { option: true }],
  demoData: [false, { option: true, scope: 'worker' }],
  demoUntil: [START, { option: true, scope: 'worker' }],

  backend: [
    async ({ demoData, demoUntil }, provide) => {
      const backend = await startBackend(demoData, demoUntil);
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  clock: [
    async ({ backend, startAt }, provide) => {
      const clock = createSharedClock(backend);
      await clock.set(startAt);
      await backend.dev('PUT', 'faults', NO_FAULTS);
      await provide(clock);
    },
    { auto: true },
  ],

  api: ({ backend, timezoneId }, provide) => provide(createApi(backend, String(timezoneId))),

  consoleErrors: async ({}, provide) => {
    const watch = createConsoleWatch();
    await provide(watch);
    expect(watch.unexpected(), 'Errors in the console').toEqual([]);
  },

  openPhone: async ({ browser, backend, clock, consoleErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(
      async (
        person,
        {
          notifications = 'unasked',
          twelveHour,
          prepare,
          path = `/?phone=${FIRST_PHONE}`,
          ...device
        } = {},
      ) => {
        const localStorage = [
          { name: settingKey(FIRST_PHONE, 'permission'), value: notifications },
          ...(twelveHour ? [{ name: settingKey(FIRST_PHONE, 'twelveHour'), value: 'on' }] : []),
          ...(person ? [{ name: settingKey(FIRST_PHONE, 'token'), value: person.token }] : []),
        ];
        const origins = [{ origin: backend.previewUrl, localStorage }];
        const context = await browser.newContext({
          ...device,
          storageState: { cookies: [], origins },
        });
        contexts.push(context);
        consoleErrors.watch(context);
        await clock.join(context);
        const page = await context.newPage();
        await prepare?.(page);
        await page.goto(backend.previewUrl + path);
        return new Phone(page);
      },
    );
    for (const context of contexts) {
      await Promise.all(context.pages().map(saveCoverage));
      await context.close();
    }
  },
});
