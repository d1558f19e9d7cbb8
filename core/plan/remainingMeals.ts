import { toMinute } from '../dates';
import { isDuring, type Span } from './schedule';
import { isMain, MAIN_MEAL_GAP_MIN, pinsAround, type TimedMeal } from './usualTimes';

type Place = Pick<TimedMeal, 'minute' | 'placement'>;

export const CLEARANCE_MIN = 60;
const LATEST_MOVE = toMinute('23:00');

/** The first minute that is clear of every workout and meal, and what first stood in the way. */
function firstClearPlace(from: Place, placed: readonly TimedMeal[], spans: readonly Span[]): Place {
  const moveTo = (minute: number, reason: Place['placement']) =>
    firstClearPlace(movedTo(from, minute, reason), placed, spans);

  const span = spans.find(
    ({ start, end }) => from.minute > start - CLEARANCE_MIN && from.minute < end,
  );
  if (span) {
    return moveTo(span.end, 'clear_of_workout');
  }
  const near = placed.find(({ minute }) => Math.abs(minute - from.minute) < CLEARANCE_MIN);
  return near ? moveTo(near.minute + CLEARANCE_MIN, 'clear_of_meal') : from;
}

function movedTo(from: Place, minute: number, reason: Place['placement']): Place {
  const firstMove = from.placement === 'usual' && minute !== from.minute;
  return { minute, placement: firstMove ? reason : from.placement };
}

/** For a main meal with no clear minute before the pinned meal that has to follow it. */
function squeezedBefore(
  pin: number,
  meal: Place,
  recoveries: readonly number[],
  spans: readonly Span[],
): Place {
  if (meal.minute <= pin && !isDuring(spans, meal.minute)) {
    return meal;
  }
  const minute = Math.min(pin, ...recoveries.filter(recovery => recovery >= meal.minute));
  return { minute, placement: 'with_last_meal' };
}

/** Adds each waiting meal, in order of usual time, at the first minute that has room for it. */
export function withRemainingMeals(
  fixed: readonly TimedMeal[],
  waiting: readonly TimedMeal[],
  spans: readonly Span[],
): TimedMeal[] {
  const placed = [...fixed];
  const recoveries = fixed.filter(meal => meal.purpose === 'recovery').map(meal => meal.minute);
  let previousMain = -Infinity;

  for (const meal of waiting) {
    const main = isMain(meal);
    const pins = main ? pinsAround(meal, fixed) : { previous: -Infinity, next: Infinity };
    const earliest = main ? Math.max(meal.minute, previousMain + MAIN_MEAL_GAP_MIN) : meal.minute;
    const lastMeal = Math.max(previousMain, pins.previous, ...recoveries);

    let place = firstClearPlace(movedTo(meal, earliest, 'clear_of_meal'), placed, spans);
    if (place.minute > pins.next) {
      const inOrder: Place =
        previousMain > meal.minute ? { minute: previousMain, placement: 'with_last_meal' } : meal;
      place = squeezedBefore(pins.next, inOrder, recoveries, spans);
    } else if (place.minute > Math.max(meal.minute, LATEST_MOVE) && lastMeal > -Infinity) {
      place = { minute: lastMeal, placement: 'with_last_meal' };
    }
    placed.push({ ...meal, minute: place.minute, placement: place.placement });
    previousMain = main ? place.minute : previousMain;
  }
  return placed;
}
