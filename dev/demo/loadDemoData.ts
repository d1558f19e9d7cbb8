import { signUp } from '@topoff/core/api/auth';
import { saveProfile } from '@topoff/core/api/profile';
import type { Role } from '@topoff/core/schemas/user';
import type { Context } from '../../server/src/context';
import type { RouteCaller } from '../server/routeCaller';

export interface DemoAccount {
  label: string;
  description: string;
  role: Role;
  email: string;
  password: string;
}

const MAYA: DemoAccount = {
  label: 'Maya',
  description: 'Swimmer, 16',
  role: 'athlete',
  email: 'maya@example.com',
  password: 'topoff-demo',
};

/** Creates, through the real routes, the demo accounts that the database doesn't have yet. */
export async function loadDemoData(
  { call }: RouteCaller,
  { store, clock }: Context,
): Promise<DemoAccount[]> {
  if (!(await store.users.findByEmail(MAYA.email))) {
    const session = await call(null, signUp, { body: { ...MAYA, displayName: MAYA.label } });
    await call(session, saveProfile, {
      params: { id: session.user.id },
      body: {
        birthDate: `${clock.now().getFullYear() - 16}-01-01`,
        sex: 'f',
        heightCm: 165,
        weightKg: 55,
        sport: 'Swimming',
        level: 'competitive',
        wakeTime: '07:00',
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
    });
  }
  return [MAYA];
}
