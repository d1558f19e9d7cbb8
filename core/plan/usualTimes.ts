import { toMinute, weekdayOf } from '../dates';
import type { MealSlot } from '../schemas/day';
import { MAIN_SLOTS, type MainSlot, type Routine } from '../schemas/profile';
import { isDuring, type Span } from './schedule';

/** A meal with its time, before it is given any food. */
export type TimedMeal = Pick<
  MealSlot,
  'key' | 'slot' | 'minute' | 'purpose' | 'placement' | 'workoutId'
>;

export const MAIN_MEAL_GAP_MIN = 120;
export const AFTER_WAKE_MIN = { early: 4 * 60, late: 7 * 60, snack: 9 * 60, dinner: 11 * 60 };
const LUNCHTIME = toMinute('12:30');
const MAIN_ORDER: readonly string[] = MAIN_SLOTS;

export const isMain = ({ slot }: Pick<TimedMeal, 'slot'>) =>
  slot !== 'snack' && slot !== 'recovery';

export const isPinned = (meal: TimedMeal) => meal.placement === 'pinned';

/** The minutes between which pins hold a main meal, less a gap for each meal on the way to the pin. */
export function pinsAround(main: TimedMeal, meals: readonly TimedMeal[], gapMin = 0) {
  const around = { previous: -Infinity, next: Infinity };
  for (const pin of meals.filter(isPinned)) {
    const mealsAfterPin = MAIN_ORDER.indexOf(main.slot) - MAIN_ORDER.indexOf(pin.slot);
    const limit = pin.minute + mealsAfterPin * gapMin;
    if (mealsAfterPin > 0) {
      around.previous = Math.max(around.previous, limit);
    } else {
      around.next = Math.min(around.next, limit);
    }
  }
  return around;
}

/** The nearest minute to the wanted one that keeps a main meal in order and apart from the pins. */
export function clearOfPins(
  main: TimedMeal,
  wanted: number,
  meals: readonly TimedMeal[],
  wake: number,
): number {
  const { previous, next } = pinsAround(main, meals, MAIN_MEAL_GAP_MIN);
  return Math.max(wake, previous, Math.min(wanted, next));
}

function pinsOn({ pins }: Routine, date: string): Map<string, number> {
  const weekday = weekdayOf(date);
  const todays = pins.filter(pin => pin.weekdays.includes(weekday));
  return new Map<MainSlot, number>(todays.map(pin => [pin.slot, toMinute(pin.time)]));
}

function applyPin(meal: TimedMeal, pin: number, wake: number, spans: readonly Span[]): void {
  if (pin < wake) {
    meal.placement = 'pin_before_wake';
  } else {
    meal.minute = pin;
    meal.placement = isDuring(spans, pin) ? 'pin_in_workout' : 'pinned';
  }
}

/** Where each meal would be if no workout moved it: spread from wake time, around the day's pins. */
export function usualTimes(
  routine: Routine,
  date: string,
  wake: number,
  spans: readonly Span[],
): TimedMeal[] {
  const pins = pinsOn(routine, date);
  const { early, late, snack, dinner } = AFTER_WAKE_MIN;
  const lunchIsEarly = (pins.get('lunch') ?? LUNCHTIME) <= wake + (early + late) / 2;
  const usual = (
    slot: TimedMeal['slot'],
    purpose: TimedMeal['purpose'],
    after: number,
  ): TimedMeal => ({
    key: slot,
    slot,
    minute: wake + after,
    purpose,
    placement: 'usual',
    workoutId: null,
  });

  const meals = [
    usual('breakfast', 'main', 0),
    usual('lunch', 'main', lunchIsEarly ? early : late),
    usual('snack', 'snack', snack),
    usual('dinner', 'main', dinner),
  ];
  if (spans.length === 0) {
    meals.push(usual('recovery', 'refuel', lunchIsEarly ? late : early));
  }
  for (const meal of meals) {
    const pin = pins.get(meal.slot);
    if (pin !== undefined) {
      applyPin(meal, pin, wake, spans);
    }
  }
  let earliest = wake;
  for (const main of meals.filter(meal => isMain(meal) && !isPinned(meal))) {
    const minute = clearOfPins(main, Math.max(main.minute, earliest), meals, wake);
    if (minute !== main.minute && main.placement === 'usual') {
      main.placement = 'clear_of_meal';
    }
    main.minute = minute;
    earliest = minute + MAIN_MEAL_GAP_MIN;
  }
  return meals.sort((a, b) => a.minute - b.minute);
}
