import { randomUUID } from 'node:crypto';
import { addGoal } from '@topoff/core/api/goals';
import {
  assignMealPlan,
  assignMeals,
  clearMeals,
  deleteTemplate,
  listTemplates,
  previewMealPlan,
  saveTemplate,
} from '@topoff/core/api/mealPlans';
import { journalOf } from '../../test-utils/journal';
import { approveAll, joinStaff, link, teamOf } from '../../test-utils/people';
import { TODAY } from '../../test-utils/stores';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp({ limitFactor: Infinity });
const [TOMORROW, FRIDAY] = ['2027-06-10', '2027-06-11'];
const LUNCH = { slot: 'lunch', mealId: 'chicken-and-rice', servings: 1.5 };
const DINNER = { ...LUNCH, slot: 'dinner' };
const OATS = { slot: 'breakfast', mealId: 'peanut-butter-oatmeal', servings: 1 };

let dietitian, maya, zed, team;
beforeEach(async () => {
  dietitian = await t.signUp('dietitian', 'Dana');
  maya = journalOf(t, await t.athlete({ allergens: ['peanut'] }, 'Maya'));
  zed = journalOf(t, await t.athlete({ sex: 'm', heightCm: 200, weightKg: 110 }, 'Zed'));
  team = await teamOf(t, dietitian, [maya.athlete, zed.athlete]);
});

const assign = (meals, date = TODAY, by = dietitian, { athlete } = maya) =>
  t.call(by, assignMeals, { params: { id: athlete.id, date }, body: { meals } });
const template = (kind, meals, by = dietitian, id = randomUUID()) =>
  t.call(by, saveTemplate, { params: { id }, body: { name: kind, kind, meals } });
const planOf = (templates, details = {}) => ({
  body: {
    audience: { teamId: team.id },
    from: TODAY,
    to: FRIDAY,
    templateIds: templates.map(one => one.id),
    ...details,
  },
});

test("a day's meals are assigned and cleared, and its targets stay", async () => {
  await assign([LUNCH]);
  const { plan, assignment } = await maya.day();
  expect(assignment).toMatchObject({ assignedByName: 'Dana', meals: [LUNCH] });
  expect(plan.meals.find(meal => meal.slot === 'lunch').assignedMealIds).toEqual([LUNCH.mealId]);
  expect(plan.kcal).toBe(1877);

  await t.call(dietitian, clearMeals, { params: { id: maya.athlete.id, date: TODAY } });
  expect((await maya.day()).assignment).toBeNull();
});

test('a conflict, a past day, an unknown meal and a missing slot are refused', async () => {
  await expect(assign([LUNCH, OATS])).rejects.toMatchObject({
    fields: { 'meals.1.mealId': "This athlete can't have Peanut butter oatmeal: it has peanuts." },
  });
  await expect(assign([LUNCH], '2027-06-08')).rejects.toMatchObject({ code: 'day_is_over' });
  await expect(assign([{ ...LUNCH, mealId: 'x' }])).rejects.toThrow("isn't in the catalog");
  await expect(assign([{ ...LUNCH, slotKey: 'dinner' }])).rejects.toThrow('no such lunch');
  expect((await maya.day()).assignment).toBeNull();
});

test('a parent assigns no meals and sets no goals, and a coach assigns no meals', async () => {
  const [parent, coach] = [await t.signUp('parent'), await t.signUp('coach')];
  await link(t, maya.athlete, parent);
  await teamOf(t, coach, [maya.athlete]);
  const goal = { id: 'g', metric: 'water_glasses', target: 8, period: 'daily', startDate: TODAY };
  const refusal = { status: 403, code: 'not_allowed' };
  await expect(assign([LUNCH], TODAY, parent)).rejects.toMatchObject(refusal);
  await expect(assign([LUNCH], TODAY, coach)).rejects.toMatchObject(refusal);
  await expect(
    t.call(parent, addGoal, { params: { id: maya.athlete.id }, body: goal }),
  ).rejects.toMatchObject(refusal);
});

test("templates are edited and deleted, and another dietitian's can't be used", async () => {
  const { id } = await template('rest', [LUNCH]);
  const edited = await template('game', [DINNER], dietitian, id);
  expect((await t.call(dietitian, listTemplates)).items).toEqual([edited]);

  const colleague = await t.signUp('dietitian');
  await joinStaff(t, dietitian, team.id, colleague);
  await approveAll(t, maya.athlete);
  await expect(t.call(colleague, assignMealPlan, planOf([edited]))).rejects.toThrow('template');

  await t.call(dietitian, deleteTemplate, { params: { id } });
  expect((await t.call(dietitian, listTemplates)).items).toEqual([]);
});

test('each date takes the template of its kind, scaled, with the swaps that the preview named', async () => {
  await maya.train({ date: TOMORROW });
  await maya.train({ date: FRIDAY, game: true });
  await assign([DINNER]);
  const plan = planOf([
    await template('rest', [OATS, LUNCH]),
    await template('training', [DINNER]),
  ]);

  const preview = await t.call(dietitian, previewMealPlan, plan);
  expect(preview).toMatchObject({
    athleteCount: 2,
    assignedDays: { rest: 4, training: 1, game: 1 },
    replaced: [{ displayName: 'Maya', days: 1 }],
    conflicts: [
      {
        displayName: 'Maya',
        mealName: 'Peanut butter oatmeal',
        problems: [{ kind: 'allergen', allergen: 'peanut' }],
        swapName: expect.any(String),
      },
    ],
  });
  expect((await zed.day()).assignment).toBeNull();

  expect(await t.call(dietitian, assignMealPlan, plan)).toEqual(preview);
  const [hers, his] = [(await maya.day()).assignment.meals, (await zed.day()).assignment.meals];
  expect(hers.map(meal => meal.mealId)).toEqual([preview.conflicts[0].swapId, LUNCH.mealId]);
  expect(t.context.catalog.current().item(hers[0].mealId).contains).not.toContain('peanut');
  expect(his.map(meal => meal.mealId)).toEqual([OATS.mealId, LUNCH.mealId]);
  expect(his[1].servings).toBeGreaterThan(hers[1].servings);
  expect((await maya.day(FRIDAY)).assignment.meals).toMatchObject([{ slot: 'dinner' }]);
});

test('past days, and days with no template of their kind, are left as they are', async () => {
  await maya.train({ date: TOMORROW });
  await assign([DINNER], TOMORROW);
  const plan = planOf([await template('rest', [LUNCH])], { from: '2027-06-08' });
  expect(await t.call(dietitian, assignMealPlan, plan)).toMatchObject({ skippedDays: 3 });
  expect((await maya.day('2027-06-08')).assignment).toBeNull();
  expect((await maya.day(TOMORROW)).assignment.meals).toMatchObject([DINNER]);
});

test('a plan that cannot be meant is refused with the reason', async () => {
  const [one, other] = [await template('rest', [LUNCH]), await template('rest', [DINNER])];
  const preview = (...plan) => t.call(dietitian, previewMealPlan, planOf(...plan));
  await expect(preview([one, other])).rejects.toThrow('only one template for a rest day');
  await expect(preview([one], { to: '2027-07-10' })).rejects.toThrow('at most 31 days');
  await expect(preview([one], { from: '2027-06-01', to: '2027-06-07' })).rejects.toThrow('is over');
});

test("the owner's entitlement covers a colleague's plans for that team's athletes only", async () => {
  const [colleague, outsider] = [await t.signUp('dietitian'), await t.athlete()];
  const locked = { code: 'entitlement_required' };
  await expect(template('rest', [LUNCH], colleague)).rejects.toMatchObject(locked);
  await joinStaff(t, dietitian, team.id, colleague);
  await Promise.all([approveAll(t, maya.athlete), link(t, outsider, colleague)]);

  const own = [await template('rest', [LUNCH], colleague)];
  await assign([LUNCH], TODAY, colleague);
  expect(await t.call(colleague, assignMealPlan, planOf(own))).toMatchObject({ athleteCount: 1 });
  const beyond = planOf(own, { audience: { athleteIds: [outsider.id] } });
  await expect(t.call(colleague, assignMealPlan, beyond)).rejects.toMatchObject(locked);
  await expect(assign([LUNCH], TODAY, colleague, { athlete: outsider })).rejects.toMatchObject(
    locked,
  );
});
