import { UNIT_SYSTEMS, type Units } from '@topoff/core/units';
import { z } from 'zod';
import type { JsonStore } from './jsonStore';

const KEY = 'preferences';
const on = z.boolean().default(true);
/** The date on which each line of a list was checked off. */
const ticks = z.record(z.string(), z.string()).default({});

/** One account's choices on this phone. Each has a default, so a new one needs no migration. */
const preferencesSchema = z.object({
  reminders: z.object({ meals: on, snack: on, recovery: on, water: on }).prefault({}),
  reminderPromptDismissed: z.boolean().default(false),
  packingTicks: ticks,
  shoppingTicks: ticks,
  /** The messages read here that the server has yet to hear of. */
  unreportedReads: z.array(z.string()).default([]),
  /** The links that an athlete last saw. Null until they have looked, and so have had a code. */
  seenLinks: z.array(z.string()).nullable().default(null),
  /** A parent's or staff member's, set at their first sign-in. An athlete's are in the profile. */
  units: z.enum(UNIT_SYSTEMS).nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const readPreferences = async (own: JsonStore) =>
  (await own.read(KEY, preferencesSchema)) ?? preferencesSchema.parse({});

export const savePreferences = (own: JsonStore, preferences: Preferences) =>
  own.write({ [KEY]: preferences });

/** Only if there are none yet, so that neither travel nor a new sign-in changes them. */
export async function settleUnits(own: JsonStore, units: Units) {
  const stored = await readPreferences(own);
  if (stored.units === null) await savePreferences(own, { ...stored, units });
}
