import { listOf } from '../schemas/fields';
import { goalInputSchema, goalProgressSchema } from '../schemas/goal';
import { defineRoute } from './route';

export const listGoals = defineRoute({
  method: 'GET',
  path: '/v1/athletes/:id/goals',
  summary: 'List goals with their progress',
  action: 'viewAthlete',
  reply: listOf(goalProgressSchema),
});

export const addGoal = defineRoute({
  method: 'POST',
  path: listGoals.path,
  summary: 'Set a goal',
  action: 'setGoal',
  body: goalInputSchema,
  reply: goalProgressSchema,
  creates: true,
});

export const deleteGoal = defineRoute({
  method: 'DELETE',
  path: '/v1/athletes/:id/goals/:itemId',
  summary: 'Remove a goal',
  action: 'setGoal',
});
