import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  queuedFields,
  text,
  timeSchema,
  weekdaysSchema,
  wholeNumberIn,
} from './fields';

export const DURATION_MIN = { min: 10, max: 300 };
export const MAX_SERIES_DAYS = 366;

export const INTENSITIES = ['low', 'moderate', 'high'] as const;
export type Intensity = (typeof INTENSITIES)[number];

export const workoutDetailsSchema = z.object({
  date: dateSchema,
  startTime: timeSchema,
  durationMin: wholeNumberIn('A workout', DURATION_MIN, 'minutes'),
  type: text('The workout type', 60),
  intensity: z.enum(INTENSITIES),
  /** A game or a race. */
  game: z.boolean(),
});
export type WorkoutDetails = z.infer<typeof workoutDetailsSchema>;

/** A workout on anybody's calendar, an athlete's or a team's. */
export const occurrenceSchema = workoutDetailsSchema.extend({
  id: z.string(),
  /** Shared by the repeats of one workout. */
  seriesId: z.string().nullable(),
});
export type Occurrence = z.infer<typeof occurrenceSchema>;

/** A member's copy of a team workout has the id of the team's occurrence. */
export const workoutSchema = occurrenceSchema.extend({
  athleteId: z.string(),
  teamId: z.string().nullable(),
  teamName: z.string().nullable(),
  /** Null once that account is gone. */
  createdBy: z.string().nullable(),
});
export type Workout = z.infer<typeof workoutSchema>;

const skipDatesSchema = z.array(dateSchema).max(MAX_SERIES_DAYS).optional();

const repeatSchema = z.object({ weekdays: weekdaysSchema, until: dateSchema });
export type Repeat = z.infer<typeof repeatSchema>;

// Leaves room for the date that each repeat adds.
const stemSchema = idSchema.max(64);

export const workoutInputSchema = workoutDetailsSchema.partial({ game: true }).extend({
  id: stemSchema,
  madeOn: queuedFields.madeOn,
  repeat: repeatSchema.extend({ skipDates: skipDatesSchema }).optional(),
});
export type WorkoutInput = z.infer<typeof workoutInputSchema>;

export const workoutScopeSchema = z.object({
  /** `following` also reaches the later repeats. `one` if left out. */
  scope: z.enum(['one', 'following']).optional(),
  madeOn: queuedFields.madeOn,
});
export type WorkoutScope = z.infer<typeof workoutScopeSchema>['scope'];

export const workoutPatchSchema = workoutDetailsSchema.partial().extend({
  ...workoutScopeSchema.shape,
  ...queuedFields,
  /** With `following`: the series' new weekdays and end. Added repeats take their ids from `id`. */
  repeat: repeatSchema.extend({ id: stemSchema }).optional(),
  /** No repeat is added on these dates, and one that would land on them stays as it is. */
  skipDates: skipDatesSchema,
});
export type WorkoutPatch = z.infer<typeof workoutPatchSchema>;

const draftFields = workoutDetailsSchema.extend({ scope: workoutScopeSchema.shape.scope });

/** The workout form, an athlete's or a team's. It keeps its `repeat` while that is switched off. */
export const workoutFormSchema = z
  .discriminatedUnion('repeats', [
    draftFields.extend({ repeats: z.literal(true), repeat: repeatSchema }),
    draftFields.extend({
      repeats: z.literal(false),
      repeat: z.custom<z.input<typeof repeatSchema>>(),
    }),
  ])
  .transform(({ repeats, repeat, scope, ...details }) => ({
    details,
    repeat: repeats ? repeat : undefined,
    scope,
  }));
export type WorkoutFormValues = z.input<typeof workoutFormSchema>;
export type WorkoutDraft = z.output<typeof workoutFormSchema>;
