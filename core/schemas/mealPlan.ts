import { z } from 'zod';
import { daysBetween } from '../dates';
import { audienceSchema, namedAthleteSchema } from './audience';
import { ALLERGENS, DIETS, SLOTS } from './catalog';
import { assignedMealSchema, DAY_KINDS, dateRangeSchema } from './day';
import { idSchema, text } from './fields';

const MAX_MEALS_PER_DAY = 40;
const MAX_PLAN_DAYS = 31;

const mealsOf = <Meal extends z.ZodType>(meal: Meal) =>
  z
    .array(meal)
    .min(1, 'Add at least one meal.')
    .max(MAX_MEALS_PER_DAY, `A day can have at most ${MAX_MEALS_PER_DAY} items.`);

const draftMealSchema = assignedMealSchema.omit({ targetKcal: true });

export const assignmentInputSchema = z.object({
  meals: mealsOf(draftMealSchema.partial({ slotKey: true })),
});
export type AssignmentInput = z.infer<typeof assignmentInputSchema>;

export const templateInputSchema = z.object({
  name: text('The name', 60),
  kind: z.enum(DAY_KINDS),
  /** Servings set the proportions within a slot. They are scaled to each athlete. */
  meals: mealsOf(draftMealSchema.omit({ slotKey: true })),
});

export const templateSchema = templateInputSchema.extend({ id: z.string() });
export type Template = z.infer<typeof templateSchema>;

/** Who gets a meal plan, and on which days. */
export const mealPlanScopeSchema = dateRangeSchema
  .safeExtend({ audience: audienceSchema })
  .refine(({ from, to }) => !(daysBetween(from, to) >= MAX_PLAN_DAYS), {
    path: ['to'],
    error: `Assign at most ${MAX_PLAN_DAYS} days at a time.`,
  });

export const mealPlanInputSchema = mealPlanScopeSchema.safeExtend({
  /** At most one for each kind of day. */
  templateIds: z.array(idSchema).min(1, 'Pick at least one template.').max(DAY_KINDS.length),
});
export type MealPlanInput = z.infer<typeof mealPlanInputSchema>;

const problemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('allergen'), allergen: z.enum(ALLERGENS) }),
  z.object({ kind: z.literal('diet'), diet: z.enum(DIETS) }),
  z.object({ kind: z.literal('unknown') }),
  z.object({ kind: z.literal('caffeine') }),
  z.object({ kind: z.literal('gone') }),
]);

const planConflictSchema = namedAthleteSchema.extend({
  slot: z.enum(SLOTS),
  mealId: z.string(),
  /** Null when it has left the catalog. */
  mealName: z.string().nullable(),
  problems: z.array(problemSchema),
  /** Both are null when nothing can stand in, which leaves that slot to the suggestions. */
  swapId: z.string().nullable(),
  swapName: z.string().nullable(),
});
export type PlanConflict = z.infer<typeof planConflictSchema>;

/** Days are counted over all the athletes: a week for 30 is 210. */
export const mealPlanReportSchema = z.object({
  /** Those who get at least one day. */
  athleteCount: z.number(),
  assignedDays: z.record(z.enum(DAY_KINDS), z.number()),
  /** Of the assigned days, those that had a meal plan already. */
  replaced: z.array(namedAthleteSchema.extend({ days: z.number() })),
  /** Left as they are: over for that athlete, or with no template meal that they can have. */
  skippedDays: z.number(),
  /** Once for each athlete and meal, by name. */
  conflicts: z.array(planConflictSchema),
});
export type MealPlanReport = z.infer<typeof mealPlanReportSchema>;
