import { roundHalfUp } from '../numbers';
import { invalidField } from '../refusal';
import type { SweatTest } from '../schemas/sweatTest';

const DEFAULT_ML_PER_HOUR = 600;
export const MAX_PLANNED_ML_PER_HOUR = 1000;
export const BELIEVABLE_ML_PER_HOUR = { min: 200, max: 3000 };
const ML_PER_KG_LOST = 1000;

/** Sweat in ml an hour: the weight lost, plus what was drunk, over the time taken. */
export function sweatRateOf(test: SweatTest): number {
  const sweatMl = (test.weightBeforeKg - test.weightAfterKg) * ML_PER_KG_LOST + test.drunkMl;
  const rate = roundHalfUp((sweatMl * 60) / test.durationMin);
  const { min, max } = BELIEVABLE_ML_PER_HOUR;
  if (rate < min || rate > max) {
    const amount = rate < min ? `less than ${min / 1000}` : `more than ${max / 1000}`;
    throw invalidField(
      'weightAfterKg',
      rate < min ? 'sweat_rate_too_low' : 'sweat_rate_too_high',
      `That comes to ${amount} L of sweat an hour, which is unlikely. Check both weights, the drink and the time.`,
    );
  }
  return rate;
}

/** The water planned for an hour of training, given the measured sweat rate if there is one. */
export const plannedMlPerHour = (sweatMlPerHour: number | null) =>
  Math.min(sweatMlPerHour ?? DEFAULT_ML_PER_HOUR, MAX_PLANNED_ML_PER_HOUR);
