import type { DealtMeal } from '@topoff/core/progress/day';
import type { Day } from '@topoff/core/schemas/day';
import type { Athlete } from '@topoff/core/schemas/profile';

/** The meal on screen, as every part of Meal detail needs it. */
export interface OpenMeal extends DealtMeal {
  athlete: Athlete;
  day: Day;
  /** The athlete's date. */
  today: string;
  plate: boolean;
  canLog: boolean;
}
