import { basisOn } from '../journal/bases';
import { sumNutrients, type Nutrients } from '../nutrients';
import { planDay, type PlanStamp } from '../plan/planDay';
import { keyForAssigned, keyForLog } from '../plan/slotKeys';
import type { AssignedMeal, Day, DayRecord, MealSlot } from '../schemas/day';
import type { FoodLog } from '../schemas/logs';
import type { PlanBasis } from '../schemas/profile';

/** One of the plan's slots with the food that belongs to it. */
export interface DealtMeal {
  meal: MealSlot;
  logs: FoodLog[];
  eaten: Nutrients;
  assigned: AssignedMeal[];
}

export function emptyRecord(date: string): DayRecord {
  return {
    date,
    wakeTime: null,
    workouts: [],
    foodLogs: [],
    drinkLogs: [],
    assignment: null,
    swaps: [],
  };
}

export function dayOf(
  bases: readonly PlanBasis[],
  record: DayRecord,
  context: PlanStamp & Pick<Day, 'gameTomorrow'>,
): Day {
  const plan = planDay(basisOn(bases, record.date), record, context);
  return { ...record, plan, gameTomorrow: context.gameTomorrow };
}

/** Deals every log and assigned meal to one of the plan's slots, even if its own slot is gone. */
export function dealMeals(day: Pick<Day, 'plan' | 'foodLogs' | 'assignment'>): DealtMeal[] {
  const { meals } = day.plan;
  return meals.map(meal => {
    const logs = day.foodLogs.filter(({ slotKey }) => keyForLog(meals, slotKey) === meal.key);
    const assigned = (day.assignment?.meals ?? []).filter(
      ({ slotKey }) => keyForAssigned(meals, slotKey) === meal.key,
    );
    return { meal, logs, eaten: sumNutrients(logs), assigned };
  });
}
