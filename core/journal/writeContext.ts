import { shiftDate } from '../dates';

/** Who writes to whose journal, and when. */
export interface WriteContext {
  athleteId: string;
  actorId: string;
  /** The athlete's date. */
  today: string;
  /** An ISO instant. */
  now: string;
}

/**
 * The date by which a write is judged: the one on which it was made. A phone that has just
 * crossed time zones can be a day ahead of the profile, but no more.
 */
export function judgedOn(today: string, madeOn: string | undefined): string {
  return madeOn && (madeOn <= today || madeOn === shiftDate(today, 1)) ? madeOn : today;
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
