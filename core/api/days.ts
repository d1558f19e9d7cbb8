import { z } from 'zod';
import { dateRangeSchema, daySchema, daySummarySchema } from '../schemas/day';
import { idSchema, listOf, queuedFields, timeSchema } from '../schemas/fields';
import { slotKeySchema } from '../schemas/logs';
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

export const setSwap = defineRoute({
  method: 'PUT',
  path: '/v1/athletes/:id/days/:date/swaps',
  summary: "Choose another of a slot's suggestions, or return to the first with null",
  action: 'log',
  body: z.object({ slotKey: slotKeySchema, mealId: idSchema.nullable(), ...queuedFields }),
});

export const getHistory = defineRoute({
  method: 'GET',
  path: '/v1/athletes/:id/history',
  summary: 'Totals against targets for each day of a range',
  action: 'viewAthlete',
  query: dateRangeSchema,
  reply: listOf(daySummarySchema),
});
