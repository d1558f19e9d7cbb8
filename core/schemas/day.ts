import { z } from 'zod';
import { daysBetween } from '../dates';
import { nutrientsSchema, portionSchema } from '../nutrients';
import { SLOTS } from './catalog';
import { dateSchema, idSchema } from './fields';
import { drinkLogSchema, foodLogSchema, servingsSchema, slotKeySchema } from './logs';
import { workoutSchema } from './workout';

export const DAY_KINDS = ['rest', 'training', 'game'] as const;
export type DayKind = (typeof DAY_KINDS)[number];

const mealSlotSchema = nutrientsSchema.extend({
  /** Stable and distinct within a day. */
  key: z.string(),
  slot: z.enum(SLOTS),
  time: z.string(),
  /** After the day's own midnight, so 1440 or more for a meal in the small hours that follow. */
  minute: z.number(),
  /** What the meal is for, which shapes its macros and its suggestions. */
  purpose: z.enum(['main', 'pre_workout_main', 'snack', 'pre_workout_snack', 'recovery', 'refuel']),
  /** Why it is at this time. */
  placement: z.enum([
    'usual',
    'pinned',
    'pin_in_workout',
    'pin_before_wake',
    'before_workout',
    'after_workout',
    'clear_of_workout',
    'clear_of_meal',
    'with_last_meal',
  ]),
  /** The workout that it prepares for or follows. */
  workoutId: z.string().nullable(),
  foodGroups: z.array(portionSchema),
  assignedMealIds: z.array(z.string()),
});
export type MealSlot = z.infer<typeof mealSlotSchema>;

const dayTargetsSchema = nutrientsSchema.extend({
  /** The need before it is rounded up to glasses. Progress is measured against the glasses. */
  waterMl: z.number(),
  waterGlasses: z.number(),
});
export type DayTargets = z.infer<typeof dayTargetsSchema>;

export const dayPlanSchema = dayTargetsSchema.extend({
  athleteId: z.string(),
  date: z.string(),
  kind: z.enum(DAY_KINDS),
  wakeTime: z.string(),
  /** The part of `waterMl` that the workouts add. */
  trainingWaterMl: z.number(),
  /** In time order. */
  meals: z.array(mealSlotSchema),
  computedAt: z.string(),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;

export const assignedMealSchema = z.object({
  slot: z.enum(SLOTS),
  slotKey: slotKeySchema,
  mealId: idSchema,
  servings: servingsSchema,
  /** Its slot's target when it was saved. A draft has none. */
  targetKcal: z.number().optional(),
});
export type AssignedMeal = z.infer<typeof assignedMealSchema>;

/** A dietitian's meal plan for one day. */
const assignmentSchema = z.object({
  meals: z.array(assignedMealSchema),
  /** Both are null once that account is gone. */
  assignedBy: z.string().nullable(),
  assignedByName: z.string().nullable(),
});

/** The athlete's choice of another suggested meal for a slot. */
const swapSchema = z.object({ slotKey: slotKeySchema, mealId: idSchema });
export type Swap = z.infer<typeof swapSchema>;

/** Everything entered for one of an athlete's days. It is the unit of sync and of phone storage. */
export const dayRecordSchema = z.object({
  date: z.string(),
  /** For this date only. */
  wakeTime: z.string().nullable(),
  workouts: z.array(workoutSchema),
  foodLogs: z.array(foodLogSchema),
  drinkLogs: z.array(drinkLogSchema),
  assignment: assignmentSchema.nullable(),
  swaps: z.array(swapSchema),
});
export type DayRecord = z.infer<typeof dayRecordSchema>;

export const daySchema = dayRecordSchema.extend({ plan: dayPlanSchema, gameTomorrow: z.boolean() });
export type Day = z.infer<typeof daySchema>;

export const daySummarySchema = z.object({
  date: z.string(),
  kind: z.enum(DAY_KINDS),
  target: dayTargetsSchema,
  /** Food and drinks together. Null when nothing but energy-free drinks was logged. */
  eaten: nutrientsSchema.nullable(),
  /** Null when no drink was logged. */
  waterMl: z.number().nullable(),
  mealsPlanned: z.number(),
  mealsLogged: z.number(),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

export const MAX_RANGE_DAYS = 732;

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: "The end can't be before the start.",
  })
  .refine(({ from, to }) => !(daysBetween(from, to) >= MAX_RANGE_DAYS), {
    path: ['to'],
    error: 'A range can cover at most two years.',
  });
export type DateRange = z.infer<typeof dateRangeSchema>;
