import { dateRangeSchema } from '../schemas/day';
import { listOf } from '../schemas/fields';
import {
  workoutInputSchema,
  workoutPatchSchema,
  workoutSchema,
  workoutScopeSchema,
} from '../schemas/workout';
import { defineRoute } from './route';

export const listWorkouts = defineRoute({
  method: 'GET',
  path: '/v1/athletes/:id/workouts',
  summary: "List an athlete's own and team workouts",
  action: 'viewAthlete',
  query: dateRangeSchema,
  reply: listOf(workoutSchema),
});

export const addWorkout = defineRoute({
  method: 'POST',
  path: listWorkouts.path,
  summary: 'Add a workout, or a repeating one, whose first occurrence is the reply',
  action: 'planWorkout',
  body: workoutInputSchema,
  reply: workoutSchema,
  creates: true,
});

export const editWorkout = defineRoute({
  method: 'PATCH',
  path: '/v1/athletes/:id/workouts/:itemId',
  summary: 'Change a workout',
  action: 'planWorkout',
  body: workoutPatchSchema,
  reply: workoutSchema,
});

export const deleteWorkout = defineRoute({
  method: 'DELETE',
  path: editWorkout.path,
  summary: 'Cancel a workout',
  action: 'planWorkout',
  query: workoutScopeSchema,
});
