import { randomUUID } from 'node:crypto';
import { acceptCode, approveLink, createInvite, listLinks } from '@topoff/core/api/links';
import { createTeam, inviteColleague } from '@topoff/core/api/teams';
import type { Link } from '@topoff/core/schemas/link';
import { codeIn } from '../../../dev/server/mailbox';
import type { Person, TestApp } from './testApp';

/** Eleven years old on TODAY. */
export const CHILD_BIRTH_DATE = '2016-03-02';

export const accept = async (t: TestApp, person: Person, code: string | null, athleteId?: string) =>
  (await t.call(person, acceptCode, { body: { code: code ?? '', athleteId } })) as Link;

/** `from` makes a personal code and `to` enters it. */
export const link = async (t: TestApp, from: Person, to: Person) =>
  accept(t, to, (await t.call(from, createInvite)).code);

export const entitle = (t: TestApp, person: Person, expiresAt: string | null = null) =>
  t.store.entitlements.extend({ userId: person.id, productId: 'club', expiresAt });

/** Also entitles the owner. */
export async function teamOf(t: TestApp, owner: Person, athletes: Person[], name = 'Sharks') {
  await entitle(t, owner);
  const team = await t.call(owner, createTeam, { body: { name } });
  for (const athlete of athletes) {
    await accept(t, athlete, team.code);
  }
  return team;
}

export async function approveAll(t: TestApp, person: Person) {
  for (const { id } of (await t.call(person, listLinks)).requests) {
    await t.call(person, approveLink, { params: { id } });
  }
}

export async function joinStaff(t: TestApp, owner: Person, teamId: string, colleague: Person) {
  const { code } = await t.call(owner, inviteColleague, { params: { id: teamId } });
  await accept(t, colleague, code);
}

export const mailsTo = (t: TestApp, address: string) =>
  t.ports.mailer.received.filter(mail => mail.to === address);

/** From the newest mail to that address. */
export const mailedCode = (t: TestApp, address: string) => codeIn(mailsTo(t, address)[0]);

export async function lockedChild(t: TestApp, birthDate = CHILD_BIRTH_DATE) {
  const guardianEmail = `${randomUUID()}@example.com`;
  return { ...(await t.athlete({ birthDate, guardianEmail }, 'Robin')), guardianEmail };
}

/** An under-13 with their own sign-in, and the parent who consented. */
export async function family(t: TestApp) {
  const [child, parent] = [await lockedChild(t), await t.signUp('parent')];
  return { child, parent, link: await accept(t, parent, mailedCode(t, child.guardianEmail)) };
}
