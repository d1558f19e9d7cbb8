import { z } from 'zod';
import { dateSchema, idSchema, wholeNumberIn } from './fields';

export const GOAL_METRICS = ['water_glasses', 'protein_g', 'kcal', 'logged_meals'] as const;
export type GoalMetric = (typeof GOAL_METRICS)[number];

export const GOAL_PERIODS = ['daily', 'weekly'] as const;
export type GoalPeriod = (typeof GOAL_PERIODS)[number];

export const MAX_GOAL_DAYS = 366;
export const GOAL_TARGET = { min: 1, max: 100_000 };

export const goalInputSchema = z.object({
  id: idSchema,
  metric: z.enum(GOAL_METRICS),
  target: wholeNumberIn('The target', GOAL_TARGET),
  period: z.enum(GOAL_PERIODS),
  startDate: dateSchema,
  endDate: dateSchema.nullable().optional(),
});
export type GoalInput = z.infer<typeof goalInputSchema>;

export const goalSchema = goalInputSchema.extend({
  athleteId: z.string(),
  endDate: z.string().nullable(),
  /** Both are null once that account is gone. */
  setBy: z.string().nullable(),
  setByName: z.string().nullable(),
});
export type Goal = z.infer<typeof goalSchema>;

/** A goal with its standing, which is always worked out from the logs. */
export const goalProgressSchema = goalSchema.extend({
  status: z.enum(['active', 'met', 'expired']),
  /** The running day or week; the first one before the start and the last one after the end. */
  current: z.object({ from: z.string(), to: z.string(), value: z.number(), target: z.number() }),
  periodsMet: z.number(),
  periodsSoFar: z.number(),
});
export type GoalProgress = z.infer<typeof goalProgressSchema>;
