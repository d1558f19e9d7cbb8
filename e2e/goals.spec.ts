import { expect } from '@playwright/test';
import { addGoal, listGoals } from '@topoff/core/api/goals';
import { editProfile } from '@topoff/core/api/profile';
import { randomUUID } from 'node:crypto';
import { checkScreen } from './support/checkScreen';
import { coachAndAthlete } from './support/messages';
import type { Phone } from './support/Phone';
import { eat, openAthlete } from './support/roster';
import { test, TODAY, YESTERDAY } from './support/test';
import { expectGlasses, GLASS, journalOf } from './support/today';

const goalCard = (phone: Phone, hasText: string | RegExp) =>
  phone.page.getByTestId('goal').filter({ hasText });

test('goals of each metric move as the athlete logs, offline too', async ({ api, openPhone }) => {
  const { coach, maya } = await coachAndAthlete(api);
  const params = { id: maya.id };
  const phone = await openPhone(maya);
  await phone.tap('Goals & Messages', 'tab');
  await expect(phone.text('No goals yet')).toBeVisible();
  await checkScreen(phone.page, 'goals-empty');

  for (const goal of [
    { metric: 'water_glasses', target: 2, startDate: YESTERDAY },
    { metric: 'protein_g', target: 90 },
    { metric: 'kcal', target: 2000 },
    { metric: 'logged_meals', target: 20, period: 'weekly' },
    { metric: 'logged_meals', target: 1, startDate: YESTERDAY, endDate: YESTERDAY },
    { metric: 'water_glasses', target: 4, startDate: '2027-06-06', endDate: YESTERDAY },
  ] as const) {
    await api.call(coach, addGoal, {
      params,
      body: { id: randomUUID(), period: 'daily', startDate: TODAY, ...goal },
    });
  }
  await expect(phone.text('4 goals to go for')).toBeVisible();
  await eat(api, maya, 'dinner', 500, YESTERDAY);
  await eat(api, maya, 'breakfast', 600);
  await journalOf(api, maya).drink('water', 1000, YESTERDAY);
  await journalOf(api, maya).drink('water', 250);
  await expect(goalCard(phone, '1 of 2 glasses')).toContainText('Met 1 of 1 day');
  await expect(goalCard(phone, '30 of 90 g')).toContainText('At least 90 g a day');
  await expect(phone.text('600 of 2,000 kcal')).toBeVisible();
  await expect(goalCard(phone, '2 of 20 meals')).toContainText('This week');
  await expect(goalCard(phone, '1 meal a day')).toContainText('Goal met');
  await expect(goalCard(phone, '4 glasses a day')).toContainText(/Ended.*Met 1 of 3 days/);

  await phone.goOffline();
  await phone.tap('Today', 'tab');
  await phone.tap(GLASS);
  await expectGlasses(phone, 2);
  await phone.tap('Goals & Messages', 'tab');
  await expect(goalCard(phone, '2 of 2 glasses')).toContainText(/Met today.*Met 2 of 2 days/);
  await expect(phone.text('1 of 4 goals met')).toBeVisible();
  await checkScreen(phone.page, 'goals');

  await phone.goOnline();
  await api.call(maya, editProfile, { params, body: { plateView: true } });
  await expect(goalCard(phone, 'Energy')).toContainText('30% of the way');
  await expect(goalCard(phone, /kcal|\d g(?!lass)/)).toHaveCount(0);
  await goalCard(phone, 'Ended').scrollIntoViewIfNeeded();
  await checkScreen(phone.page, 'goals-plate');
});

test("a coach sets a goal from the plan's figure, never below a minor's energy, and removes it", async ({
  api,
  openPhone,
}) => {
  const { coach, maya } = await coachAndAthlete(api);
  const phone = await openPhone(coach);
  await openAthlete(phone, 'Maya Okafor');
  await phone.tap('Set goal');
  const target = phone.control('textbox', 'Target');
  await expect(target).toHaveValue('8');
  await phone.tap('Back');
  await phone.tap('Set goal');
  await phone.tap('Every week', 'radio');
  await expect(target).toHaveValue('56');
  await phone.tap('Every day', 'radio');
  await phone.tap('Energy', 'radio');
  await expect(phone.text(/^The plan asks for 1,877 kcal a day. Under 18/)).toBeVisible();
  await checkScreen(phone.page, 'set-goal');

  await phone.type('Target', '1500');
  await phone.tap('Save goal');
  await expect(phone.text(/^Under 18, an energy goal can't be below the plan/)).toBeVisible();
  await phone.type('Target', '2,100');
  await phone.pick('Starts', '2027-06-10');
  await phone.pick('Ends', '2027-06-30');
  await phone.tap('Remove the end date');
  await phone.tap('Save goal');
  await expect(goalCard(phone, '2,100 kcal a day')).toContainText('Starts Jun 10');
  const goals = () => api.call(maya, listGoals, { params: { id: maya.id } });
  expect((await goals()).items).toMatchObject([{ metric: 'kcal', target: 2100, endDate: null }]);

  const parent = await api.account('parent');
  await api.link(parent, maya);
  const parents = await openPhone(parent);
  await openAthlete(parents, 'Maya Okafor');
  await expect(goalCard(parents, '2,100 kcal a day')).toContainText('Set by Dana Reyes');
  await expect(parents.control('button', /^Remove goal/)).toBeHidden();

  await phone.tap(/^Remove goal: Energy/);
  await checkScreen(phone.page, 'remove-goal');
  await phone.tap('Remove');
  await expect(phone.text(/^No goals yet/)).toBeVisible();
  expect((await goals()).items).toEqual([]);
});

test("a team's goal reaches those whom it suits, and names the rest", async ({
  api,
  openPhone,
}) => {
  const coach = await api.account('coach');
  const [maya, ben] = [
    await api.athlete(),
    await api.athlete('Ben Carter', { sex: 'm', weightKg: 80 }),
  ];
  await api.team(coach, 'Sharks', [maya, ben]);
  const phone = await openPhone(coach);
  await phone.tap('Teams', 'tab');
  await phone.tap(/^Sharks/);
  await phone.tap('Set goal');
  await phone.tap('Energy', 'radio');
  await phone.type('Target', '1500');
  await phone.tap('Save goal');
  await expect(phone.text('Not set for anyone')).toBeVisible();
  await phone.tap('Change the goal');

  await phone.type('Target', '2000');
  await phone.tap('Save goal');
  await expect(phone.page.getByRole('dialog')).toContainText(
    /Goal set for 1 athlete.*Ben Carter.*Under 18/,
  );
  await checkScreen(phone.page, 'team-goal');
  await phone.tap('Done');
  await expect(phone.control('button', 'Save goal')).toBeHidden();
  const goalsOf = async ({ id }: { id: string }) =>
    (await api.call(coach, listGoals, { params: { id } })).items;
  expect(await goalsOf(maya)).toMatchObject([{ metric: 'kcal', target: 2000 }]);
  expect(await goalsOf(ben)).toEqual([]);
});
