import { daysBetween } from '../dates';

/** Who writes to whose journal, and when. */
export interface WriteContext {
  athleteId: string;
  actorId: string;
  /** The athlete's date. */
  today: string;
  /** An ISO instant. */
  now: string;
}

/** Longer than a summer offline. */
const MAX_WAIT_DAYS = 90;

/**
 * The date by which a write is judged: the one on which it was made, unless only a wrong clock
 * explains that. A phone that has just crossed time zones can be a day ahead of the profile.
 */
export function judgedOn(today: string, madeOn = today): string {
  const waitedDays = daysBetween(madeOn, today);
  return waitedDays >= -1 && waitedDays <= MAX_WAIT_DAYS ? madeOn : today;
}

/** The given keys of a patch, less those that it leaves undefined. */
export function definedOf<Patch extends object, Key extends keyof Patch>(
  patch: Patch,
  keys: readonly Key[],
): Partial<Pick<Patch, Key>> {
  const defined: Partial<Pick<Patch, Key>> = {};
  for (const key of keys) {
    if (patch[key] !== undefined) {
      defined[key] = patch[key];
    }
  }
  return defined;
}
