import type { Slot } from '../schemas/catalog';
import type { MealSlot } from '../schemas/day';
import type { FoodLog, Helping, SavedFood } from '../schemas/logs';
import { conflictsOf, type Conflict, type Restrictions } from './restrictions';
import { helpingToday, servingOfSaved, type Pantry } from './savedFoods';

/** A helping to log again, and what to ask about first. */
export interface CheckedHelping {
  helping: Helping;
  conflicts: Conflict[];
}

type Logged = Pick<FoodLog, keyof Helping | 'date' | 'loggedAt' | 'slot' | 'slotKey'>;

const MAX_RECENTS = 20;
const MAX_FREQUENT = 12;
const FREQUENT_FROM_LOGS = 2;

/** Reads an earlier helping against today's catalog and restrictions. */
function checkedToday(earlier: Helping, pantry: Pantry, eater: Restrictions): CheckedHelping {
  const helping = helpingToday(earlier, pantry);
  return { helping, conflicts: conflictsOf(helping.serving.contains, eater) };
}

const momentOf = (log: Logged) => log.date + log.loggedAt;
const oldestFirst = (a: Logged, b: Logged) =>
  Number(momentOf(a) > momentOf(b)) - Number(momentOf(a) < momentOf(b));

/** Quick adds of one name count as one food. */
export const foodKeyOf = ({ mealId, serving }: Helping) =>
  mealId ?? `:${serving.name.toLowerCase()}`;

/** Each food once, most recent first. */
function habitsOf(logs: readonly Logged[]): { last: Logged; count: number }[] {
  const habits = new Map<string, { last: Logged; count: number }>();
  for (const log of [...logs].sort(oldestFirst).reverse()) {
    const { last = log, count = 0 } = habits.get(foodKeyOf(log)) ?? {};
    habits.set(foodKeyOf(log), { last, count: count + 1 });
  }
  return [...habits.values()];
}

/** Each with its last portion, newest first. Those eaten in `slot` lead, with the portion had there. */
export function recentFoods(
  logs: readonly Logged[],
  pantry: Pantry,
  eater: Restrictions,
  slot: Slot,
): CheckedHelping[] {
  const lastOf = (some: readonly Logged[]) => habitsOf(some).map(habit => habit.last);
  const inSlot = lastOf(logs.filter(log => log.slot === slot)).slice(0, MAX_RECENTS / 2);
  const others = lastOf(logs).filter(
    log => !inSlot.some(other => foodKeyOf(other) === foodKeyOf(log)),
  );
  return [...inSlot, ...others].slice(0, MAX_RECENTS).map(log => checkedToday(log, pantry, eater));
}

/** Those logged more than once, most often first. */
export function frequentFoods(
  logs: readonly Logged[],
  pantry: Pantry,
  eater: Restrictions,
): CheckedHelping[] {
  return habitsOf(logs)
    .filter(habit => habit.count >= FREQUENT_FROM_LOGS)
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_FREQUENT)
    .map(habit => checkedToday(habit.last, pantry, eater));
}

/** What was logged yesterday in the slot that matches `slotKey` among today's `meals`. */
export function sameAsYesterday(
  yesterdaysLogs: readonly Logged[],
  pantry: Pantry,
  eater: Restrictions,
  { meals, slotKey }: { meals: readonly Pick<MealSlot, 'key' | 'slot'>[]; slotKey: string },
): CheckedHelping[] {
  const slot = meals.find(meal => meal.key === slotKey)?.slot;
  const logs = yesterdaysLogs.filter(log => log.slot === slot).sort(oldestFirst);
  // A recovery meal's key names its workout, so the first is matched with yesterday's first.
  const turn = meals.filter(meal => meal.slot === slot).findIndex(meal => meal.key === slotKey);
  const keys = [...new Set(logs.map(log => log.slotKey))];
  const key = keys[Math.min(turn, keys.length - 1)];
  return logs.filter(log => log.slotKey === key).map(log => checkedToday(log, pantry, eater));
}

/** One serving of an athlete's own food or meal, against their restrictions as they are now. */
export function checkedSaved(
  saved: SavedFood,
  pantry: Pantry,
  eater: Restrictions,
): CheckedHelping {
  const serving = servingOfSaved(saved, pantry);
  return {
    helping: { mealId: saved.id, servings: 1, serving },
    conflicts: conflictsOf(serving.contains, eater),
  };
}
