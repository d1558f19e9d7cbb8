import { addGoal, deleteGoal, listGoals } from '@topoff/core/api/goals';
import { MS_PER_DAY } from '@topoff/core/dates';
import { journalOf } from '../../test-utils/journal';
import { addLink, TODAY } from '../../test-utils/stores';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();
const GOAL = { id: 'goal', metric: 'water_glasses', target: 4, period: 'daily', startDate: TODAY };

let sam;
let coach;
beforeEach(async () => {
  const [athlete, adult] = [await t.athlete(), await t.signUp('coach', 'Coach Lee')];
  await addLink(t.store, athlete, adult);
  [sam, coach] = [journalOf(t, athlete), journalOf(t, athlete, adult)];
});
const set = (details?) => coach.call(addGoal, { body: { ...GOAL, ...details } });
const goals = async () => (await sam.call(listGoals)).items;

test('progress follows the logs, and an ended goal is met or expired', async () => {
  expect(await set({ id: 'a', endDate: TODAY })).toMatchObject({
    status: 'active',
    setByName: 'Coach Lee',
    current: { value: 0 },
  });
  await set({ id: 'b', endDate: TODAY, target: 8 });
  await sam.drink({ volumeMl: 1000 });
  expect(await goals()).toMatchObject([{ current: { value: 4 } }, { current: { value: 4 } }]);
  t.clock.advance(MS_PER_DAY);
  expect(await goals()).toMatchObject([{ status: 'met' }, { status: 'expired' }]);
});

test("an energy goal below a minor's plan is refused, and its id stays free", async () => {
  await expect(set({ metric: 'kcal', target: 1500 })).rejects.toMatchObject({
    status: 400,
    fields: { target: expect.any(String) },
  });
  await set({ metric: 'kcal', target: 2000 });
  expect(await goals()).toMatchObject([{ target: 2000 }]);
});

test('a replay neither doubles a goal nor brings it back', async () => {
  await Promise.all([set(), set()]);
  expect(await goals()).toHaveLength(1);
  await coach.call(deleteGoal, { itemId: GOAL.id });
  await set();
  expect(await goals()).toEqual([]);
});
