import type { MealSlot } from '../schemas/day';

// A recompute can remove a slot that already has food in it. Only breakfast and the recovery slots
// ever go, and every plan has a snack and at least one recovery slot to take their food.

type Slots = readonly Pick<MealSlot, 'key' | 'slot'>[];

const has = (meals: Slots, key: string) => meals.some(meal => meal.key === key);

/** Where an assigned meal shows. A full breakfast is too heavy before early training, so it follows. */
export function keyForAssigned(meals: Slots, key: string): string {
  return has(meals, key) ? key : (meals.find(meal => meal.slot === 'recovery')?.key ?? 'snack');
}

/** Where a log shows. A breakfast already eaten counts as the snack that took its place. */
export function keyForLog(meals: Slots, key: string): string {
  return key === 'breakfast' && !has(meals, key) ? 'snack' : keyForAssigned(meals, key);
}

/** The keys of the plan's slots that have food in them, given the keys on the logs. */
export const loggedKeys = (meals: Slots, slotKeys: readonly string[]) =>
  new Set(slotKeys.map(key => keyForLog(meals, key)));
