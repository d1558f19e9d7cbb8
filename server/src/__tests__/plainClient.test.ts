import { randomUUID } from 'node:crypto';
import { shiftDate } from '@topoff/core/dates';
import { aroundNoon } from '../test-utils/aroundNoon';
import { openDeployment } from '../test-utils/deployment';
import { eventually } from '../test-utils/eventually';
import { PROFILE } from '../test-utils/stores';
import { listenAt } from '../test-utils/streams';

// Paths and fields are spelled out, so that changing a contract can't break other clients unseen.

const { timeZone, date } = aroundNoon();
const password = 'a long password';
const WORKOUT = { date, startTime: '16:00', durationMin: 60, type: 'Hills', intensity: 'high' };

let deployment, url, call, sam, coach, journal;

async function signUp(role) {
  const email = `${role}@example.com`;
  await call(null, '/v1/auth/sign-up', { email, password, displayName: 'Sam', role });
  return call(null, '/v1/auth/sign-in', { email, password });
}

beforeAll(async () => {
  deployment = await openDeployment();
  ({ url, call } = await deployment.startServer());
  [sam, coach] = [await signUp('athlete'), await signUp('coach')];
  journal = `/v1/athletes/${sam.user.id}`;
  const birthDate = shiftDate(date, -16 * 370);
  await call(sam, `${journal}/profile`, { ...PROFILE, birthDate, timeZone }, 'PUT');
});
afterAll(() => deployment.close());

const day = () => call(sam, `${journal}/days/${date}`);

test('an athlete adds, changes and deletes a workout, a meal and a drink', async () => {
  const [meal] = (await call(sam, '/v1/catalog/meals?q=banana')).items;
  const milk = (await call(sam, '/v1/catalog/beverages')).items.find(one => one.waterPct === 90);
  const id = randomUUID();
  await call(sam, `${journal}/workouts`, { id, ...WORKOUT, intensity: 'low' });
  await call(sam, `${journal}/food-logs`, {
    id,
    date,
    slot: 'recovery',
    mealId: meal.id,
    servings: 1,
  });
  await call(sam, `${journal}/drink-logs`, { id, date, beverageId: milk.id, volumeMl: 250 });
  await call(sam, `${journal}/workouts/${id}`, { intensity: 'high' }, 'PATCH');
  await call(sam, `${journal}/food-logs/${id}`, { servings: 2 }, 'PATCH');
  await call(sam, `${journal}/drink-logs/${id}`, { volumeMl: 500 }, 'PATCH');

  const { plan, ...entries } = await day();
  expect(plan.waterGlasses).toBe(11);
  expect(plan.meals.map(({ slot }) => slot)).toEqual([
    'breakfast',
    'lunch',
    'snack',
    'recovery',
    'dinner',
  ]);
  expect(entries).toMatchObject({
    workouts: [{ id, ...WORKOUT }],
    foodLogs: [{ id, servings: 2, kcal: 2 * meal.kcal, loggedBy: sam.user.id }],
    drinkLogs: [{ id, volumeMl: 500, waterMl: 450 }],
  });

  for (const list of ['workouts', 'food-logs', 'drink-logs']) {
    await call(sam, `${journal}/${list}/${id}`, undefined, 'DELETE');
  }
  expect(await day()).toMatchObject({
    plan: { kcal: 1877 },
    workouts: [],
    foodLogs: [],
    drinkLogs: [],
  });
});

test('a coach links, sets a goal and follows live until the unlink', async () => {
  const athleteId = sam.user.id;
  const { code } = await call(coach, '/v1/links/invites', {});
  const link = await call(sam, '/v1/links/accept', { code });
  expect(link).toMatchObject({
    athleteId,
    supervisorId: coach.user.id,
    kind: 'staff',
    status: 'active',
    code,
  });
  const goal = {
    id: randomUUID(),
    metric: 'water_glasses',
    target: 8,
    period: 'daily',
    startDate: date,
  };
  expect(await call(coach, `${journal}/goals`, goal)).toMatchObject({ ...goal, status: 'active' });

  const stream = await listenAt(url, coach);
  const drink = { id: randomUUID(), date, beverageId: 'water', volumeMl: 500 };
  const { loggedAt } = await call(sam, `${journal}/drink-logs`, drink);
  const row = { athleteId, displayName: 'Sam', kcalPct: 0, waterPct: 25, lastLogAt: loggedAt };
  await eventually(() => expect(stream.roster.at(-1)).toMatchObject(row));
  expect(await call(coach, '/v1/roster')).toMatchObject({ items: [row] });

  await call(sam, `/v1/links/${link.id}`, undefined, 'DELETE');
  await expect(call(coach, `${journal}/days/${date}`)).rejects.toMatchObject({ status: 403 });
});

test("a team's workout reaches a member, who then deletes their account", async () => {
  await deployment.run('admin.ts', ['grant', coach.user.email]).ended;
  const { id, code } = await call(coach, '/v1/teams', { name: 'Sharks' });
  await call(sam, '/v1/links/accept', { code });
  await call(coach, `/v1/teams/${id}/workouts`, { id: randomUUID(), ...WORKOUT });
  expect((await day()).workouts).toMatchObject([{ ...WORKOUT, teamId: id }]);

  await call(sam, '/v1/me', { password }, 'DELETE');
  await expect(day()).rejects.toMatchObject({ status: 401 });
});
