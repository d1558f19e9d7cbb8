import { basisOn } from '../journal/bases';
import { sumBy } from '../numbers';
import { scaleNutrients, sumNutrients, type Nutrients } from '../nutrients';
import { dayTargets } from '../plan/dayTargets';
import { slotsOn } from '../plan/mealTimes';
import { dayKindOf, type DaySchedule } from '../plan/schedule';
import { loggedKeys } from '../plan/slotKeys';
import type { DayRecord, DaySummary } from '../schemas/day';
import type { PlanBasis } from '../schemas/profile';
import { GLASS_ML } from '../units';
import { intakeOf, type Intake } from './intake';

/** Each is over the days on which it was logged, and null when there are none. */
export interface Averages {
  food: { days: number; eaten: Nutrients; target: Nutrients } | null;
  water: { days: number; drunkMl: number; targetMl: number } | null;
}

export function summaryFromSums(
  bases: readonly PlanBasis[],
  schedule: DaySchedule,
  intake: Intake,
): DaySummary {
  const { date, workouts } = schedule;
  const facts = basisOn(bases, date);
  const meals = slotsOn(facts, schedule);
  return {
    date,
    kind: dayKindOf(workouts),
    target: dayTargets(facts, date, workouts),
    eaten: intake.slotKeys.length > 0 || intake.kcal > 0 ? scaleNutrients(intake, 1) : null,
    waterMl: intake.waterMl,
    mealsPlanned: meals.length,
    mealsLogged: loggedKeys(meals, intake.slotKeys).size,
  };
}

export const summaryOf = (bases: readonly PlanBasis[], record: DayRecord) =>
  summaryFromSums(bases, record, intakeOf(record));

const meanNutrients = (days: readonly Nutrients[]) =>
  scaleNutrients(sumNutrients(days), 1 / days.length);

/** A day that wasn't logged is left out, never counted as zero. */
export function averagesOf(summaries: readonly DaySummary[]): Averages {
  const fed = summaries.flatMap(({ eaten, target }) => (eaten ? [{ eaten, target }] : []));
  const watered = summaries.filter(day => day.waterMl !== null);
  const meanMl = (mlOf: (day: DaySummary) => number) =>
    Math.round(sumBy(watered, mlOf) / watered.length);
  return {
    food:
      fed.length === 0
        ? null
        : {
            days: fed.length,
            eaten: meanNutrients(fed.map(day => day.eaten)),
            target: meanNutrients(fed.map(day => day.target)),
          },
    water:
      watered.length === 0
        ? null
        : {
            days: watered.length,
            drunkMl: meanMl(day => day.waterMl ?? 0),
            targetMl: meanMl(day => day.target.waterGlasses * GLASS_ML),
          },
  };
}
