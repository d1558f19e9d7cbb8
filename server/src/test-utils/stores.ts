import { randomUUID } from 'node:crypto';
import { firstBasis } from '@topoff/core/journal/bases';
import { newProfile } from '@topoff/core/journal/profile';
import type { LinkRecord } from '@topoff/core/links/records';
import type { ProfileInput } from '@topoff/core/schemas/profile';
import { createMemoryStore } from '../../../dev/memory/memoryStore';
import { openPostgresStore } from '../db/postgresStore';
import { createLogger } from '../logger';
import type { Store } from '../store/store';
import type { UserRecord } from '../store/users';
import { createScratchDatabase } from './scratchDatabase';

export type StoreKind = 'postgres' | 'memory';

/** A Wednesday, at 09:00 in New York. */
export const NOW = '2027-06-09T13:00:00.000Z';
export const TODAY = '2027-06-09';

/** Sixteen years old on TODAY. */
export const PROFILE: ProfileInput = {
  birthDate: '2011-01-20',
  sex: 'f',
  heightCm: 165,
  weightKg: 55,
  sport: 'Swimming',
  level: 'competitive',
  wakeTime: '07:00',
  timeZone: 'America/New_York',
};

export async function openTestStore(kind: StoreKind) {
  const database = kind === 'postgres' ? await createScratchDatabase() : undefined;
  const store = database
    ? await openPostgresStore({ url: database.url, poolSize: 4, logger: createLogger('silent') })
    : createMemoryStore();
  async function close() {
    await store.close();
    await database?.drop();
  }
  return { store, databaseUrl: database?.url, close };
}

/** Runs a suite on both stores. Its tests share one, so each makes its own users. */
export function describeStores(title: string, suite: (store: Store) => void): void {
  describe.each<StoreKind>(['postgres', 'memory'])(`${title} in %s`, kind => {
    const store = {} as Store;
    let opened: Awaited<ReturnType<typeof openTestStore>>;
    beforeAll(async () => {
      opened = await openTestStore(kind);
      Object.assign(store, opened.store);
    });
    afterAll(() => opened.close());
    suite(store);
  });
}

export async function addUser(
  store: Store,
  details: Partial<UserRecord> = {},
): Promise<UserRecord> {
  const id = randomUUID();
  const user: UserRecord = {
    id,
    role: 'athlete',
    displayName: 'Sam',
    email: `${id}@example.com`,
    passwordHash: null,
    authSubject: null,
    pushToken: null,
    handedOverAt: null,
    createdAt: NOW,
    rev: 0,
    ...details,
  };
  await store.users.add(user);
  return user;
}

export async function addAthlete(
  store: Store,
  details: Partial<UserRecord> = {},
): Promise<UserRecord> {
  const user = await addUser(store, details);
  const profile = newProfile(PROFILE, { today: TODAY, byParent: false, athleteEmail: user.email });
  await store.athletes.saveProfile(user.id, profile);
  await store.athletes.saveBases(user.id, [
    firstBasis({ ...profile, sweatMlPerHour: null, adjustments: null }),
  ]);
  return user;
}

/** Writes a link straight to the store, so that no event tells of it. Returns its id. */
export async function addLink(
  store: Store,
  athlete: { id: string },
  adult: Pick<UserRecord, 'id' | 'role'>,
  status: LinkRecord['status'] = 'active',
): Promise<string> {
  const id = `${athlete.id}_${adult.id}`;
  const kind = adult.role === 'parent' ? 'parent' : 'staff';
  const terms = { status, direct: true, teamIds: [], createdAt: NOW };
  await store.links.save([{ id, athleteId: athlete.id, supervisorId: adult.id, kind, ...terms }]);
  return id;
}
