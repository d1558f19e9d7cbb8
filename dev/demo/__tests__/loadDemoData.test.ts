import { changePassword, deleteAccount } from '@topoff/core/api/account';
import { signIn, signUp } from '@topoff/core/api/auth';
import { getHistory } from '@topoff/core/api/days';
import { listGoals } from '@topoff/core/api/goals';
import { acceptCode } from '@topoff/core/api/links';
import { deleteDrinkLog, deleteFoodLog } from '@topoff/core/api/logs';
import { listTemplates } from '@topoff/core/api/mealPlans';
import { getInbox } from '@topoff/core/api/messages';
import { getRoster } from '@topoff/core/api/roster';
import { createTeam } from '@topoff/core/api/teams';
import { cancelTeamWorkout } from '@topoff/core/api/teamWorkouts';
import { deleteWorkout } from '@topoff/core/api/workouts';
import { conflictsOf } from '@topoff/core/food/restrictions';
import { fastify } from 'fastify';
import { journalOf } from '../../../server/src/test-utils/journal';
import { createTestApp, type TestApp } from '../../../server/src/test-utils/testApp';
import { codeIn } from '../../server/mailbox';
import {
  COACH,
  DEMO_PASSWORD as password,
  DIETITIAN,
  PARENT,
  RUNNER,
  SWIMMER,
  WAITING_CHILD,
} from '../accounts';
import { LEO } from '../athletes';
import { mountDemoRoutes } from '../demoRoutes';
import { loadDemoData } from '../loadDemoData';
import { sessionOf } from '../stage';

// A Thursday, four days after Chicago's clocks went forward.
const TODAY = '2027-03-18';
const chicago = (time, date = TODAY) => `${date}T${time}:00-05:00`;

jest.setTimeout(180_000);

let t: TestApp;

async function startAt(now, timeZone = 'America/Chicago') {
  t.clock.set(now);
  await loadDemoData(t.context, timeZone);
}

async function as({ id }) {
  const { token, user } = await sessionOf(t.context, id);
  return { ...user, token };
}

async function daysOf({ id }, from = '2000-01-01', to = '2100-01-01') {
  const [journal] = await t.store.journals.records([{ athleteId: id, from, to }]);
  return journal.days;
}

const logsOf = async athlete =>
  (await daysOf(athlete)).flatMap(day => [...day.foodLogs, ...day.drinkLogs]);

const rosterOf = async account => (await t.call(await as(account), getRoster)).items;

describe('on PostgreSQL', () => {
  beforeAll(async () => {
    t = await createTestApp();
    await startAt(chicago('13:15'));
  });
  afterAll(() => t.close());

  test('the swimmer has four imperfect weeks up to this minute, and a term and a meet ahead', async () => {
    const maya = journalOf(t, await as(SWIMMER));
    const { items } = await maya.call(getHistory, {
      query: { from: '2027-02-18', to: '2027-03-17' },
    });
    const today = await maya.day(TODAY);

    expect(items.filter(day => day.eaten).length).toBeGreaterThan(22);
    expect(items.some(day => day.mealsLogged < day.mealsPlanned)).toBe(true);
    expect(today.plan.meals).toContainEqual(
      expect.objectContaining({ slot: 'lunch', time: '11:40' }),
    );
    expect(today.foodLogs.map(log => log.slot)).toContain('lunch');
    expect(today.foodLogs.map(log => log.slot)).not.toContain('dinner');
    expect((await maya.day('2027-03-20')).plan.kind).toBe('game');
    expect((await maya.day('2027-05-04')).workouts).toHaveLength(2);
    expect((await maya.call(listGoals)).items).toHaveLength(2);
    expect(await maya.call(getInbox)).toMatchObject({ unread: 1, items: { length: 4 } });
  });

  test.each([
    [SWIMMER, { allergens: ['peanut'], diets: [] }],
    [RUNNER, { allergens: [], diets: ['vegan'] }],
  ] as const)('nobody has eaten what they must not (%#)', async (athlete, restrictions) => {
    const eaten = (await daysOf(athlete)).flatMap(day => day.foodLogs);
    expect(new Set(eaten.map(log => log.name)).size).toBeGreaterThan(50);
    expect(eaten.flatMap(log => conflictsOf(log.serving.contains, restrictions))).toEqual([]);
  });

  test("a few of the dietitian's athletes need attention, for every reason there is", async () => {
    const roster = await rosterOf(DIETITIAN);
    const count = state => roster.filter(row => row.attention.state === state).length;
    const reasons = roster.flatMap(row => row.attention.reasons.map(reason => reason.kind));

    expect(new Set(roster.map(row => row.displayName)).size).toBe(41);
    expect(new Set(reasons)).toEqual(
      new Set([
        'not_fueled',
        'missed_recovery',
        'behind_on_energy',
        'behind_on_water',
        'under_target',
      ]),
    );
    expect(count('not_logged')).toBeGreaterThan(2);
    expect(count('ok')).toBeGreaterThan(27);
    expect((await t.call(await as(DIETITIAN), listTemplates)).items).toHaveLength(3);
  });

  test("the coach follows the shared team, and meets the Store's gate on a new one", async () => {
    expect(await rosterOf(COACH)).toHaveLength(14);
    await expect(
      t.call(await as(COACH), createTeam, { body: { name: 'Divers' } }),
    ).rejects.toMatchObject({
      code: 'entitlement_required',
    });
  });

  test('the parent logs for her son, and the mailed code unlocks the waiting child', async () => {
    expect(new Set((await logsOf(LEO)).map(log => log.loggedBy))).toEqual(new Set([PARENT.id]));
    const code = codeIn(t.ports.mailer.received[0]);
    await t.call(await as(PARENT), acceptCode, { body: { code } });
    expect((await rosterOf(PARENT)).map(row => row.displayName)).toEqual([
      'Leo Okafor',
      'Maya Okafor',
      'Sam Porter',
    ]);
  });

  test('a second start in the same minute changes nothing', async () => {
    const before = await daysOf(SWIMMER);
    await startAt(chicago('13:15'));
    expect(await daysOf(SWIMMER)).toEqual(before);
  });

  test('a later start tops the day up around what was done by hand', async () => {
    const maya = journalOf(t, await as(SWIMMER));
    const { foodLogs, drinkLogs } = await maya.day(TODAY);
    const [practice, dryland] = (await maya.day('2027-03-23')).workouts;
    const lastDrink = drinkLogs.at(-1);
    for (const { id } of foodLogs.filter(log => log.slot === 'lunch')) {
      await maya.call(deleteFoodLog, { itemId: id });
    }
    await maya.call(deleteDrinkLog, { itemId: lastDrink.id });
    await maya.call(deleteWorkout, { itemId: dryland.id });
    await t.call(await as(COACH), cancelTeamWorkout, {
      params: { id: practice.teamId, itemId: practice.id },
      query: {},
    });
    await startAt(chicago('13:16'));
    const dinner = await maya.eat({ date: TODAY, slot: 'dinner' });

    await startAt(chicago('13:00', '2027-03-19'));
    const after = await maya.day(TODAY);
    expect(after.foodLogs.filter(log => ['lunch', 'dinner'].includes(log.slot))).toEqual([dinner]);
    expect(after.drinkLogs.length).toBeGreaterThan(drinkLogs.length);
    expect(after.drinkLogs.map(log => log.loggedAt)).not.toContain(lastDrink.loggedAt);
    expect((await maya.day('2027-03-19')).foodLogs).not.toEqual([]);
    expect((await maya.day('2027-03-23')).workouts).toEqual([]);
  });

  test('months later, deleted accounts stay deleted and one click outlasts a new password', async () => {
    const changed = { email: RUNNER.email, password: 'another password' };
    await t.call(await as(RUNNER), changePassword, {
      body: { password, newPassword: changed.password },
    });
    for (const account of [SWIMMER, DIETITIAN, WAITING_CHILD]) {
      await t.call(await as(account), deleteAccount, { body: { password } });
    }
    await t.call(null, signUp, { body: { ...WAITING_CHILD, displayName: 'Sam again' } });

    await startAt(chicago('21:00', '2027-09-07'));
    const dev = fastify();
    mountDemoRoutes(dev, t.context);
    expect((await dev.inject('/dev/accounts')).json().items).toEqual([RUNNER, PARENT, COACH]);
    const click = await dev.inject({ method: 'POST', url: `/dev/accounts/${RUNNER.id}/session` });
    const { user, token } = click.json();
    const today = await journalOf(t, { ...user, token }).day('2027-09-07');
    expect(today.workouts).toMatchObject([{ type: 'Track intervals' }]);
    expect(today.foodLogs).not.toEqual([]);
    expect(await t.call(null, signIn, { body: changed })).toMatchObject({ user });
  });
});

describe('in memory', () => {
  beforeAll(async () => {
    t = await createTestApp({ store: 'memory' });
  });
  afterAll(() => t.close());

  test('just after midnight on a Sunday in Auckland, a start that failed is made good', async () => {
    const start = () => startAt('2027-01-03T00:05:00+13:00', 'Pacific/Auckland');
    jest.spyOn(t.store.entitlements, 'extend').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(start()).rejects.toThrow('Interrupted');
    await start();

    const maya = journalOf(t, await as(SWIMMER));
    expect(await maya.day('2027-01-03')).toMatchObject({
      plan: { kind: 'game' },
      foodLogs: [],
      drinkLogs: [],
    });
    expect((await maya.day('2027-01-02')).foodLogs).not.toEqual([]);
    expect((await maya.call(getInbox)).items).toHaveLength(4);
    expect((await rosterOf(DIETITIAN)).map(row => row.attention.state)).toContain(
      'needs_attention',
    );
  });
});
