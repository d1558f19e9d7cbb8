import { z } from 'zod';
import { ageOn } from '../dates';
import { UNIT_SYSTEMS } from '../units';
import { ALLERGENS, DIETS } from './catalog';
import {
  dateSchema,
  emailSchema,
  numberIn,
  queuedFields,
  text,
  timeSchema,
  weekdaySchema,
  weekdaysSchema,
  wholeNumberIn,
} from './fields';
import { volumeSchema } from './logs';

export const AGE = { min: 8, max: 80 };
export const HEIGHT_CM = { min: 100, max: 230 };
export const WEIGHT_KG = { min: 20, max: 200 };
export const MAX_BOTTLES = 3;

/** Below this age an account needs a parent's consent. */
export const CONSENT_AGE = 13;
export const ADULT_AGE = 18;

export const isMinor = (birthDate: string, date: string) => ageOn(birthDate, date) < ADULT_AGE;
export const isUnderConsentAge = (birthDate: string, date: string) =>
  ageOn(birthDate, date) < CONSENT_AGE;

export const LEVELS = ['recreational', 'competitive', 'elite'] as const;
export const MAIN_SLOTS = ['breakfast', 'lunch', 'dinner'] as const;
export type MainSlot = (typeof MAIN_SLOTS)[number];

const allDifferent = (keys: readonly unknown[]) => new Set(keys).size === keys.length;

export const routineSchema = z.object({
  /** Weekdays that differ from the usual wake time. */
  wakeTimes: z
    .array(z.object({ weekday: weekdaySchema, time: timeSchema }))
    .max(7)
    .refine(list => allDifferent(list.map(w => w.weekday)), 'A weekday has only one wake time.'),
  pins: z
    .array(z.object({ slot: z.enum(MAIN_SLOTS), time: timeSchema, weekdays: weekdaysSchema }))
    .max(21)
    .refine(
      pins => allDifferent(pins.flatMap(pin => pin.weekdays.map(day => `${pin.slot}${day}`))),
      'A meal can be pinned to only one time on a weekday.',
    ),
});
export type Routine = z.infer<typeof routineSchema>;

export const EXTRA_KCAL = { min: -500, max: 2000 };
export const CARB_G_PER_KG = { min: 3, max: 12 };
export const PROTEIN_G_PER_KG = { min: 1.2, max: 2.2 };
export const EXTRA_WATER_ML = { min: 0, max: 1000 };

const carbRate = numberIn('Carbs', CARB_G_PER_KG, 'g/kg').nullable();

/** A dietitian's changes to the formulas. Null keeps the default. */
export const adjustmentsSchema = z.object({
  extraKcal: wholeNumberIn('Extra energy', EXTRA_KCAL, 'kcal'),
  carbGPerKg: z.object({ rest: carbRate, moderate: carbRate, hard: carbRate }),
  proteinGPerKg: numberIn('Protein', PROTEIN_G_PER_KG, 'g/kg').nullable(),
  extraWaterMl: wholeNumberIn('Extra water', EXTRA_WATER_ML, 'ml'),
});
export type Adjustments = z.infer<typeof adjustmentsSchema>;

const essentials = {
  birthDate: dateSchema,
  sex: z.enum(['f', 'm']),
  heightCm: numberIn('Height', HEIGHT_CM, 'cm'),
  weightKg: numberIn('Weight', WEIGHT_KG, 'kg'),
  sport: text('The sport', 60),
  level: z.enum(LEVELS),
  wakeTime: timeSchema,
  timeZone: z.string().regex(/^[A-Za-z][\w+\-/]{0,63}$/, 'Use a time zone like Europe/Berlin.'),
};

const preferences = z.object({
  units: z.enum(UNIT_SYSTEMS),
  guardianEmail: emailSchema.nullable(),
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length),
  diets: z.array(z.enum(DIETS)).max(DIETS.length),
  /** Null leaves it to the athlete's age. */
  plateView: z.boolean().nullable(),
  bottlesMl: z.array(volumeSchema).max(MAX_BOTTLES),
  routine: routineSchema,
});

export const profileSchema = preferences.extend(essentials);
export type Profile = z.infer<typeof profileSchema>;

/** A preference that is left out keeps its value, so that no save drops an allergy by omission. */
export const profileInputSchema = preferences.partial().extend(essentials);
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profilePatchSchema = profileSchema.partial().extend(queuedFields);
export type ProfilePatch = z.infer<typeof profilePatchSchema>;

export const athleteSchema = profileSchema.extend({
  userId: z.string(),
  displayName: z.string(),
  /** Pending while under 13 with no parent linked. */
  status: z.enum(['active', 'pending_guardian']),
  /** A child with no sign-in, for whom the parents log. */
  managed: z.boolean(),
  /** Of `timeZone`, at the time of the reply. */
  utcOffsetMin: z.number(),
  /** From an accepted sweat test. */
  sweatMlPerHour: z.number().nullable(),
  adjustments: adjustmentsSchema.nullable(),
  /** The name is null once that dietitian's account is gone. */
  adjustedBy: z.object({ name: z.string().nullable(), on: dateSchema }).nullable(),
});
export type Athlete = z.infer<typeof athleteSchema>;

/** Everything about an athlete that a plan depends on. */
export const planFactsSchema = athleteSchema.pick({
  birthDate: true,
  sex: true,
  heightCm: true,
  weightKg: true,
  wakeTime: true,
  routine: true,
  sweatMlPerHour: true,
  adjustments: true,
});
export type PlanFacts = z.infer<typeof planFactsSchema>;

/** The facts in force from a date until the next basis. They let past days keep their targets. */
export const planBasisSchema = planFactsSchema.extend({ from: dateSchema });
export type PlanBasis = z.infer<typeof planBasisSchema>;
