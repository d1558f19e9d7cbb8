import { randomUUID } from 'node:crypto';
import { requestPasswordReset, resetPassword } from '@topoff/core/api/account';
import { signIn, signUp } from '@topoff/core/api/auth';
import { addChild, getConsent } from '@topoff/core/api/children';
import { addGoal, deleteGoal } from '@topoff/core/api/goals';
import { createInvite } from '@topoff/core/api/links';
import { saveFood } from '@topoff/core/api/logs';
import { saveTemplate } from '@topoff/core/api/mealPlans';
import { exportAthleteCsv } from '@topoff/core/api/reports';
import { MS_PER_MINUTE } from '@topoff/core/dates';
import { journalOf, SERVING } from '../../test-utils/journal';
import { accept, CHILD_BIRTH_DATE, entitle, link, teamOf } from '../../test-utils/people';
import { addUser, PROFILE, TODAY } from '../../test-utils/stores';
import { PASSWORD, setUpTestApp } from '../../test-utils/testApp';

// Over a thousand real hashes would take a minute.
jest.mock('@node-rs/argon2', () => ({ hash: async () => 'hash' }));

const t = setUpTestApp({ store: 'memory' });

/** How many attempts get by before the first is refused with that code. */
async function countUntil(code, attempt) {
  for (let count = 0; count < 1000; count++) {
    if (
      (await attempt(count).then(
        () => null,
        error => error.code,
      )) === code
    ) {
      return count;
    }
  }
}

test.each([
  { route: signUp, max: 500, minutes: 15 },
  { route: signIn, max: 300, minutes: 15 },
  { route: requestPasswordReset, max: 200, minutes: 60 },
  { route: resetPassword, max: 300, minutes: 60 },
])(
  'one network gets $max tries at $route.path in $minutes minutes',
  async ({ route, max, minutes }) => {
    const details = {
      password: PASSWORD,
      newPassword: PASSWORD,
      code: 'AAAAAA',
      role: 'coach',
      displayName: 'Sam',
    };
    const tryFrom = ip =>
      t.call(null, route, { ip, body: { ...details, email: `${randomUUID()}@example.com` } });
    const refusalFrom = ip =>
      tryFrom(ip).then(
        () => null,
        error => error.code,
      );
    expect(await countUntil('too_many_attempts', count => tryFrom(`2001:db8::${count}`))).toBe(max);
    expect(await refusalFrom('2001:db8:1::1')).not.toBe('too_many_attempts');
    t.clock.advance(minutes * MS_PER_MINUTE);
    expect(await refusalFrom('2001:db8::1')).not.toBe('too_many_attempts');
  },
);

test('an hour has room for 500 invitations, 100 exports and 20 children', async () => {
  const [sam, parent] = [await t.athlete(), await t.signUp('parent')];
  const query = { from: TODAY, to: TODAY, kind: 'logs' };
  const body = { displayName: 'Robin', profile: PROFILE, consent: true };
  expect([
    await countUntil('too_many_attempts', () => t.call(parent, createInvite)),
    await countUntil('too_many_attempts', () =>
      t.call(sam, exportAthleteCsv, { params: sam, query }),
    ),
    await countUntil('too_many_attempts', () => t.call(parent, addChild, { body })),
  ]).toEqual([500, 100, 20]);
});

test('one mailbox gets at most 20 consent mails an hour, however it is addressed', async () => {
  const mailed = [];
  for (let count = 0; count < 21; count++) {
    const guardianEmail = `pat+${count}@example.com`;
    const child = await t.athlete({ birthDate: CHILD_BIRTH_DATE, guardianEmail });
    mailed.push((await t.call(child, getConsent, { params: child })).mailedAt);
  }
  expect(mailed.indexOf(null)).toBe(20);
});

test('an athlete keeps 500 saved foods, and can still change them', async () => {
  const { call } = journalOf(t, await t.athlete());
  const save = n =>
    call(saveFood, { body: { food: { id: `${n}`, kind: 'food', serving: SERVING } } });
  expect(await countUntil('limit_reached', save)).toBe(500);
  await expect(save(0)).resolves.toBeUndefined();
});

test('an athlete has 200 goals, and deleting one makes room', async () => {
  const [sam, coach] = [await t.athlete(), await t.signUp('coach')];
  await link(t, sam, coach);
  const { call } = journalOf(t, sam, coach);
  const goal = { metric: 'protein_g', target: 90, period: 'daily', startDate: TODAY };
  const add = n => call(addGoal, { body: { ...goal, id: `${n}` } });
  expect(await countUntil('limit_reached', add)).toBe(200);
  await call(deleteGoal, { itemId: '0' });
  await expect(add(200)).resolves.toMatchObject(goal);
});

test('a dietitian keeps 200 templates', async () => {
  const dietitian = await t.signUp('dietitian');
  await entitle(t, dietitian);
  const body = {
    name: 'Rest',
    kind: 'rest',
    meals: [{ slot: 'lunch', mealId: 'chicken-and-rice', servings: 1 }],
  };
  const save = n => t.call(dietitian, saveTemplate, { params: { id: `${n}` }, body });
  expect(await countUntil('limit_reached', save)).toBe(200);
});

test('a team takes its 500th athlete and no more', async () => {
  const team = await teamOf(t, await t.signUp('coach'), []);
  for (let count = 0; count < 499; count++) {
    await t.store.teams.enlist(team.id, 'memberIds', (await addUser(t.store)).id);
  }
  expect(await countUntil('team_full', async () => accept(t, await t.athlete(), team.code))).toBe(
    1,
  );
});
