import { requestPasswordReset } from '@topoff/core/api/account';
import { addChild } from '@topoff/core/api/children';
import { addGoal } from '@topoff/core/api/goals';
import { createChildInvite, createInvite, unlink } from '@topoff/core/api/links';
import { saveFood } from '@topoff/core/api/logs';
import { saveTemplate } from '@topoff/core/api/mealPlans';
import { sendMessage } from '@topoff/core/api/messages';
import { addTeamWorkout } from '@topoff/core/api/teamWorkouts';
import { eventually } from '../eventually';
import { journalOf, SERVING, WORKOUT } from '../journal';
import {
  accept,
  approveAll,
  CHILD_BIRTH_DATE,
  entitle,
  joinStaff,
  link,
  lockedChild,
  mailedCode,
  teamOf,
} from '../people';
import { PROFILE, TODAY } from '../stores';
import { createTestApp, type TestApp, type TestAppOptions } from '../testApp';
import { takeSnapshot } from './snapshot';

export const TOMORROW = '2027-06-10';
export const GOAL = { metric: 'protein_g', target: 90, period: 'daily', startDate: TODAY };
export const MEAL = { slot: 'lunch', mealId: 'chicken-and-rice', servings: 1 };
export const TEMPLATE = { name: 'Pool day', kind: 'training', meals: [MEAL] };
export const MESSAGE = { title: 'Water', body: 'Drink up', sendAt: `${TOMORROW}T12:00:00Z` };

async function signUpEveryone(t: TestApp) {
  const adults = {
    parent: await t.signUp('parent'),
    coach: await t.signUp('coach'),
    dietitian: await t.signUp('dietitian'),
    revoked: await t.signUp('dietitian'),
    exParent: await t.signUp('parent'),
    outsider: await t.signUp('dietitian'),
    newcomer: await t.signUp('coach'),
  };
  const profile = { ...PROFILE, birthDate: CHILD_BIRTH_DATE };
  const { userId: id, displayName } = await t.call(adults.parent, addChild, {
    body: { displayName: 'Marlowe', profile, consent: true },
  });
  const athletes = {
    teen: await t.athlete({}, 'Tamsin'),
    adult: await t.athlete({ birthDate: '2001-01-01' }, 'Adaeze'),
    child: await lockedChild(t),
    locked: await lockedChild(t),
    managed: { id, displayName },
  };
  return { ...adults, athletes, stranger: await t.athlete(), bystander: await t.athlete() };
}

type People = Awaited<ReturnType<typeof signUpEveryone>>;

/** Links every athlete to every adult of the club, and then ends some of those links. */
async function linkEveryone(t: TestApp, people: People) {
  const { athletes, parent, coach, dietitian, revoked, exParent, outsider, newcomer } = people;
  const { teen, adult, child, locked, managed } = athletes;
  const team = await teamOf(t, coach, [teen, adult]);
  for (const athlete of [teen, adult]) {
    await link(t, athlete, parent);
    await link(t, athlete, exParent);
  }
  for (const { guardianEmail } of [child, locked]) {
    await accept(t, parent, mailedCode(t, guardianEmail));
  }
  for (const { id } of [child, locked, managed]) {
    const request = { params: { id }, body: { invitee: 'parent' as const } };
    await accept(t, exParent, (await t.call(parent, createChildInvite, request)).code);
    await accept(t, parent, team.code, id);
  }
  await joinStaff(t, coach, team.id, dietitian);
  await joinStaff(t, coach, team.id, revoked);
  for (const person of [teen, adult, parent]) {
    await approveAll(t, person);
  }
  await joinStaff(t, coach, team.id, newcomer);
  await entitle(t, outsider);

  const links = await t.store.links.ofAthletes(Object.values(athletes).map(({ id }) => id));
  const linkId = (athlete, supervisor) =>
    links.find(one => one.athleteId === athlete.id && one.supervisorId === supervisor.id).id;
  for (const athlete of Object.values(athletes)) {
    await t.call(revoked, unlink, { params: { id: linkId(athlete, revoked) } });
    await t.call(exParent, unlink, { params: { id: linkId(athlete, exParent) } });
  }
  await t.call(parent, unlink, { params: { id: linkId(locked, parent) } });
  return { team, linkId };
}

/** One of everything that a path can name, each with the id `kept`. */
async function fillIn(t: TestApp, people: People, teamId: string) {
  const { athletes, parent, coach, dietitian, revoked, outsider } = people;
  const id = 'kept';
  for (const journal of [journalOf(t, athletes.teen), journalOf(t, athletes.managed, parent)]) {
    await journal.eat({ id });
    await journal.drink({ id });
    await journal.train({ id });
    await journal.call(saveFood, { body: { food: { id, kind: 'food', serving: SERVING } } });
    await t.call(coach, addGoal, { params: journal.athlete, body: { ...GOAL, id } });
  }
  for (const author of [dietitian, revoked, outsider]) {
    await t.call(author, saveTemplate, { params: { id }, body: TEMPLATE });
  }
  const audience = { athleteIds: [athletes.teen.id] };
  await t.call(coach, sendMessage, { body: { ...MESSAGE, id, audience } });
  const practice = { ...WORKOUT, id: 'practice', date: TOMORROW };
  await t.call(coach, addTeamWorkout, { params: { id: teamId }, body: practice });
}

/** An app with the people of the permission table in it. `restore` undoes whatever happened since. */
export async function openClub(options?: TestAppOptions) {
  const t = await createTestApp({ limitFactor: Infinity, ...options });
  const people = await signUpEveryone(t);
  const { team, linkId } = await linkEveryone(t, people);
  await fillIn(t, people, team.id);

  const { bystander, newcomer } = people;
  await t.call(null, requestPasswordReset, { body: { email: bystander.email } });
  await eventually(() => expect(mailedCode(t, bystander.email)).not.toBe(''));
  const codes = {
    reset: mailedCode(t, bystander.email),
    forAdults: (await t.call(bystander, createInvite)).code,
    forAthletes: (await t.call(newcomer, createInvite)).code,
  };
  const snapshot = await takeSnapshot(t.databaseUrl);
  const close = () => snapshot.close().then(t.close);
  return { ...people, t, team, linkId, codes, restore: snapshot.restore, close };
}

export type Club = Awaited<ReturnType<typeof openClub>>;
