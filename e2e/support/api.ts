import { expect } from '@playwright/test';
import { signIn, signUp } from '@topoff/core/api/auth';
import { listProducts, redeemReceipt } from '@topoff/core/api/billing';
import { acceptCode, createInvite } from '@topoff/core/api/links';
import { saveProfile } from '@topoff/core/api/profile';
import { createTeam } from '@topoff/core/api/teams';
import type { ProfileInput } from '@topoff/core/schemas/profile';
import type { Role, User } from '@topoff/core/schemas/user';
import { randomUUID } from 'node:crypto';
import { createRouteCaller } from '../../dev/server/routeCaller';
import type { Backend } from './backend';

export const PASSWORD = 'a long password';
export const NO_FAULTS = { delay: false, fail: false, forbid: false, denyPush: false };

export type Person = User & { token: string };

/** 16 years old, with a rest day of 1,877 kcal and 8 glasses. */
const SWIMMER = {
  birthDate: '2011-02-03',
  sex: 'f',
  heightCm: 165,
  weightKg: 55,
  sport: 'Swimming',
  level: 'competitive',
  wakeTime: '07:00',
} as const;

/** Sets a test up through the real routes. */
export function createApi({ server, dev }: Backend, timeZone: string) {
  const { call, send } = createRouteCaller(server.app);

  async function account(role: Role, displayName = `Test ${role}`): Promise<Person> {
    const email = `${role}.${randomUUID().slice(0, 8)}@example.com`;
    const { user, token } = await call(null, signUp, {
      body: { email, password: PASSWORD, displayName, role },
    });
    return { ...user, token };
  }

  async function entitle(person: Person) {
    const {
      items: [product],
    } = await call(person, listProducts);
    const body = await dev('POST', 'receipts', { userId: person.id, productId: product?.id });
    await call(person, redeemReceipt, { body });
  }

  return {
    call,
    send,
    account,
    entitle,

    async athlete(displayName = 'Maya Okafor', profile: Partial<ProfileInput> = {}) {
      const person = await account('athlete', displayName);
      await call(person, saveProfile, {
        params: { id: person.id },
        body: { ...SWIMMER, timeZone, ...profile },
      });
      return person;
    },

    /** For a phone that will sign out, so that the test's own session goes on. */
    anotherSession: ({ email }: Person) =>
      call(null, signIn, { body: { email, password: PASSWORD } }),

    async link(adult: Person, athlete: Person) {
      const { code } = await call(adult, createInvite);
      return call(athlete, acceptCode, { body: { code } });
    },

    /** Also gives the owner the entitlement that a team needs. */
    async team(owner: Person, name: string, members: readonly Person[] = []) {
      await entitle(owner);
      const team = await call(owner, createTeam, { body: { name } });
      for (const member of members) await call(member, acceptCode, { body: { code: team.code } });
      return team;
    },

    /** Turns on just these faults. */
    setFaults: (faults: Partial<typeof NO_FAULTS>) =>
      dev('PUT', 'faults', { ...NO_FAULTS, ...faults }),

    /** Waits for mail to an address, and gives the newest. */
    async mailTo(address: string, subject = /./): Promise<{ subject: string; text: string }> {
      async function newest() {
        const { items } = await dev('GET', 'mail');
        return items.find(
          (mail: { to: string; subject: string }) =>
            mail.to === address && subject.test(mail.subject),
        );
      }
      await expect.poll(newest, `Mail to ${address}`).toBeDefined();
      return newest();
    },
  };
}
export type Api = ReturnType<typeof createApi>;
