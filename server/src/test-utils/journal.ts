import { randomUUID } from 'node:crypto';
import { getDay } from '@topoff/core/api/days';
import { addDrinkLog, addFoodLog } from '@topoff/core/api/logs';
import { addWorkout } from '@topoff/core/api/workouts';
import { TODAY } from './stores';
import type { Person, TestApp } from './testApp';

export const WORKOUT = {
  date: TODAY,
  startTime: '16:00',
  durationMin: 60,
  type: 'Swim',
  intensity: 'high',
} as const;

export const SERVING = {
  name: 'Pasta bake',
  servingDesc: '1 plate',
  kcal: 400,
  carbG: 55.1,
  proteinG: 20.2,
  fatG: 10.3,
  foodGroups: [],
  contains: null,
};

/** Short calls on one athlete's journal, with defaults for whatever a test doesn't care about. */
export function journalOf(t: TestApp, athlete: Person, caller: Person = athlete) {
  const call = (route, { query, body, ...params }: Record<string, any> = {}): Promise<any> =>
    t.call(caller, route, { params: { id: athlete.id, ...params }, query, body });
  const add =
    (route, defaults) =>
    (body = {}) =>
      call(route, { body: { id: randomUUID(), date: TODAY, ...defaults, ...body } });
  return {
    athlete,
    call,
    day: (date = TODAY) => t.call(caller, getDay, { params: { id: athlete.id, date } }),
    eat: add(addFoodLog, { slot: 'lunch', mealId: 'chicken-and-rice', servings: 1 }),
    drink: add(addDrinkLog, { beverageId: 'water', volumeMl: 250 }),
    train: add(addWorkout, WORKOUT),
  };
}
