import { z } from 'zod';
import { namedAthleteSchema } from './audience';
import { dateRangeSchema, DAY_KINDS } from './day';
import { dateSchema, listOf } from './fields';

export const weekQuerySchema = z.object({
  /** The first of the seven days. If left out, they end on the latest of the members' todays. */
  from: dateSchema.optional(),
});

export const WEEK_MEASURES = ['kcal', 'water'] as const;
export type WeekMeasure = (typeof WEEK_MEASURES)[number];

const weekDaySchema = z.object({
  kind: z.enum(DAY_KINDS),
  /** By the athlete's own calendar. */
  when: z.enum(['past', 'today', 'future']),
  /** Null is "not logged". */
  kcalPct: z.number().nullable(),
  waterPct: z.number().nullable(),
  /** A past day with a meal that has no log, so `kcalPct` may be less than was eaten. */
  hasGap: z.boolean(),
  /** What a past day ended plainly low on, by the roster's rules. */
  low: z.array(z.enum(WEEK_MEASURES)),
});
export type WeekDay = z.infer<typeof weekDaySchema>;

/** The members whom the reader may see, by name, each with a day for each of `dates`. */
export const teamWeekSchema = listOf(
  namedAthleteSchema.extend({ days: z.array(weekDaySchema) }),
).extend({ teamName: z.string(), dates: z.array(z.string()) });
export type TeamWeek = z.infer<typeof teamWeekSchema>;

export const EXPORT_KINDS = ['totals', 'logs'] as const;

export const exportQuerySchema = dateRangeSchema.safeExtend({
  /** A row for each athlete and day, or one for each log. */
  kind: z.enum(EXPORT_KINDS),
  /** As the reader's region writes numbers. With `comma`, semicolons part the columns. */
  decimal: z.enum(['point', 'comma']).optional(),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const fileSchema = z.object({ name: z.string(), mimeType: z.string(), content: z.string() });
export type ExportedFile = z.infer<typeof fileSchema>;
