import { randomUUID } from 'node:crypto';
import { signUp as signUpRoute } from '@topoff/core/api/auth';
import { saveProfile } from '@topoff/core/api/profile';
import type { ProfileInput } from '@topoff/core/schemas/profile';
import type { Role, User } from '@topoff/core/schemas/user';
import { createRouteCaller } from '../../../dev/server/routeCaller';
import { createStandInPorts } from '../../../dev/server/standInPorts';
import { buildApp, type AppOptions } from '../app';
import type { Ports } from '../context';
import { createLogger } from '../logger';
import { NOW, openTestStore, PROFILE, type StoreKind } from './stores';

export const PASSWORD = 'a long password';

export interface Person extends User {
  token: string;
}

export interface TestAppOptions extends AppOptions {
  store?: StoreKind;
  ports?: Partial<Ports>;
}

/** Stands still until it is set. */
function createTestClock() {
  let nowMs = Date.parse(NOW);
  return {
    now: () => new Date(nowMs),
    set(instant: string) {
      nowMs = Date.parse(instant);
    },
    advance(ms: number) {
      nowMs += ms;
    },
  };
}

export async function createTestApp({
  store: kind = 'postgres',
  ports: overrides,
  ...options
}: TestAppOptions = {}) {
  const { store, databaseUrl, close: closeStore } = await openTestStore(kind);
  const clock = createTestClock();
  const ports = createStandInPorts({
    store,
    clock: overrides?.clock ?? clock,
    logger: createLogger('error'),
  });
  const { app, context, routes } = await buildApp({ ...ports, ...overrides }, options);
  const { call, send } = createRouteCaller(app);

  async function signUp(role: Role, displayName = `Test ${role}`): Promise<Person> {
    const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName, role };
    const { token, user } = await call(null, signUpRoute, { body });
    return { ...user, token };
  }

  async function athlete(
    profile: Partial<ProfileInput> = {},
    displayName?: string,
  ): Promise<Person> {
    const person = await signUp('athlete', displayName);
    await call(person, saveProfile, {
      params: { id: person.id },
      body: { ...PROFILE, ...profile },
    });
    return person;
  }

  async function close() {
    await app.close();
    await closeStore();
  }
  return {
    app,
    context,
    routes,
    ports,
    store,
    clock,
    databaseUrl,
    call,
    send,
    signUp,
    athlete,
    close,
  };
}
export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** One app for a file's tests, with the clock back at NOW before each. */
export function setUpTestApp(options?: TestAppOptions): TestApp {
  const testApp = {} as TestApp;
  beforeAll(async () => {
    Object.assign(testApp, await createTestApp(options));
  });
  beforeEach(() => testApp.clock.set(NOW));
  afterAll(() => testApp.close());
  return testApp;
}
