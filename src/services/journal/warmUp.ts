import { emptyRecord } from '@topoff/core/progress/day';
import { PLAIN_WATER, WATER_ID } from '@topoff/core/schemas/catalog';
import type { Serving } from '@topoff/core/schemas/logs';
import type { Athlete } from '@topoff/core/schemas/profile';
import { GLASS_ML } from '@topoff/core/units';
import { journalActions } from './actions';
import type { Checker } from './checker';
import { dayWith } from './overlay';

const ANY_SERVING: Serving = {
  name: 'Any food',
  servingDesc: '',
  kcal: 0,
  carbG: 0,
  proteinG: 0,
  fatG: 0,
  foodGroups: [{ group: 'fruit', amount: 1, unit: 'cup' }],
  contains: [],
};

/**
 * Logs a meal and a glass on a scratch day, and saves neither. The rules are loaded and their
 * schemas built at first use, which would otherwise hold up the first tap after every start.
 */
export async function warmUpLogging(check: Checker, athlete: Athlete, date: string) {
  const { logFood, logDrink } = journalActions(async (_, compose) => {
    const changes = (await check(athlete, compose)).flatMap(entry => entry.changes);
    dayWith(emptyRecord(date), [], changes);
  }, athlete.userId);
  await logFood({ date, slot: 'lunch', mealId: null, servings: 1, serving: ANY_SERVING });
  await logDrink({ date, beverageId: WATER_ID, beverage: PLAIN_WATER, volumeMl: GLASS_ML });
}
