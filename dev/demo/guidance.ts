import { randomUUID } from 'node:crypto';
import { addGoal } from '@topoff/core/api/goals';
import { saveFood } from '@topoff/core/api/logs';
import { assignMealPlan, saveTemplate } from '@topoff/core/api/mealPlans';
import { acceptSweatTest, setAdjustments } from '@topoff/core/api/profile';
import { addTeamGoal } from '@topoff/core/api/teamGoals';
import { mondayOf, shiftDate } from '@topoff/core/dates';
import { helpingOf } from '@topoff/core/food/catalogItems';
import { SLOTS, type Slot } from '@topoff/core/schemas/catalog';
import { DAY_KINDS, type DayKind } from '@topoff/core/schemas/day';
import type { Adjustments } from '@topoff/core/schemas/profile';
import { COACH, DIETITIAN } from './accounts';
import { JORDAN, MAYA } from './athletes';
import type { Stage } from './stage';
import { ROWING_TEAM, SWIM_TEAM } from './teams';

const TEMPLATES: Record<DayKind, { name: string } & Record<Slot, string[]>> = {
  rest: {
    name: 'Easy day',
    breakfast: ['avocado-toast-with-eggs', 'orange'],
    lunch: ['greek-chicken-pita', 'apple'],
    snack: ['yogurt-with-honey-and-banana'],
    dinner: ['salmon-potato-and-green-beans'],
    recovery: ['cottage-cheese-with-pineapple'],
  },
  training: {
    name: 'Hard training day',
    breakfast: ['peanut-butter-oatmeal', 'berries'],
    lunch: ['chicken-burrito-bowl', 'grapes'],
    snack: ['banana-and-pretzels'],
    dinner: ['spaghetti-bolognese-with-salad'],
    recovery: ['chocolate-banana-yogurt-shake'],
  },
  game: {
    name: 'Race day',
    breakfast: ['pancakes-with-yogurt-and-berries'],
    lunch: ['tournament-lunch-box'],
    snack: ['banana-sandwich-with-a-little-peanut-butter'],
    dinner: ['teriyaki-chicken-bowl'],
    recovery: ['chocolate-milk-and-banana'],
  },
};

const FOR_ENDURANCE: Adjustments = {
  extraKcal: 200,
  carbGPerKg: { rest: 5, moderate: 6.5, hard: 8 },
  proteinGPerKg: 1.8,
  extraWaterMl: 0,
};

/** Leaves out whatever has been taken out of the seed files. */
const itemsOf = ({ context }: Stage, ids: string[]) =>
  ids.flatMap(id => context.catalog.current().item(id) ?? []);

export async function adjustTargets({ call }: Stage) {
  for (const { id } of [JORDAN, ...ROWING_TEAM.members.slice(-3)]) {
    await call(DIETITIAN, setAdjustments, { params: { id }, body: { adjustments: FOR_ENDURANCE } });
  }
  const test = { weightBeforeKg: 68, weightAfterKg: 67.6, drunkMl: 400, durationMin: 60 };
  await call(JORDAN, acceptSweatTest, { params: { id: JORDAN.id }, body: { test } });
}

export async function setGoals({ call, today }: Stage) {
  const startDate = shiftDate(mondayOf(today), -14);
  const goals = [
    [COACH, addTeamGoal, SWIM_TEAM, { metric: 'water_glasses', target: 9, period: 'daily' }],
    [DIETITIAN, addGoal, MAYA, { metric: 'logged_meals', target: 28, period: 'weekly' }],
    [DIETITIAN, addGoal, JORDAN, { metric: 'protein_g', target: 115, period: 'daily' }],
    [DIETITIAN, addTeamGoal, ROWING_TEAM, { metric: 'protein_g', target: 120, period: 'daily' }],
  ] as const;
  for (const [staff, route, { id }, goal] of goals) {
    await call(staff, route, { params: { id }, body: { ...goal, id: randomUUID(), startDate } });
  }
}

export async function saveFavoriteMeal(stage: Stage) {
  const items = itemsOf(stage, ['raisin-bagel', 'cream-cheese', 'banana', 'choc-milk']);
  const parts = items.map(item => helpingOf(item, 1));
  await stage.call(MAYA, saveFood, {
    params: { id: MAYA.id },
    body: { food: { id: randomUUID(), kind: 'meal', name: 'My after-swim breakfast', parts } },
  });
}

/** The rowers get every day of two weeks, and the swimmers only their meet. */
export async function assignMealPlans(stage: Stage, from: string) {
  const idOf = (kind: DayKind) => `demo-${kind}`;
  for (const kind of DAY_KINDS) {
    const { name, ...menu } = TEMPLATES[kind];
    const meals = SLOTS.flatMap(slot =>
      itemsOf(stage, menu[slot]).map(({ id }) => ({ slot, mealId: id, servings: 1 })),
    );
    const params = { id: idOf(kind) };
    await stage.call(DIETITIAN, saveTemplate, { params, body: { name, kind, meals } });
  }
  const assign = (teamId: string, kinds: readonly DayKind[]) =>
    stage.call(DIETITIAN, assignMealPlan, {
      body: { audience: { teamId }, from, to: shiftDate(from, 13), templateIds: kinds.map(idOf) },
    });
  await assign(ROWING_TEAM.id, DAY_KINDS);
  await assign(SWIM_TEAM.id, ['game']);
}
