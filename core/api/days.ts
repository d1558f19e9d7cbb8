import { z } from 'zod';
import { dateRangeSchema, daySchema, daySummarySchema } from '../schemas/day';
import { listOf, queuedFields, timeSchema } from '../schemas/fields';
import { defineRoute } from './route';

export const getDay = defineRoute({
  method: 'GET',
  path: '/v1/athletes/:id/days/:date',
  summary: "Read a day's plan, workouts and logs",
  action: 'viewAthlete',
  reply: daySchema,
});

export const setWakeTime = defineRoute({
  method: 'PUT',
  path: '/v1/athletes/:id/days/:date/wake-time',
  summary: 'Set the wake time of one date, or return to the routine with null',
  action: 'editProfile',
  body: z.object({ wakeTime: timeSchema.nullable(), ...queuedFields }),
});

export const getHistory = defineRoute({
  method: 'GET',
  path: '/v1/athletes/:id/history',
  summary: 'Totals against targets for each day of a range',
  action: 'viewAthlete',
  query: dateRangeSchema,
  reply: listOf(daySummarySchema),
});
