import { addFoodLog } from '@topoff/core/api/logs';
import type { FoodLogInput } from '@topoff/core/schemas/logs';
import { randomUUID } from 'node:crypto';
import type { Api, Person } from './api';
import type { Phone } from './Phone';
import { TODAY, YESTERDAY } from './test';
import { journalOf } from './today';

export const eat = (api: Api, who: Person, mealId: string, log: Partial<FoodLogInput> = {}) =>
  api.call(who, addFoodLog, {
    params: { id: who.id },
    body: { id: randomUUID(), date: YESTERDAY, slot: 'lunch', mealId, servings: 1, ...log },
  });

export const dayOnServer = (api: Api, who: Person, date = TODAY) => journalOf(api, who).day(date);

/** Lines like "lunch: 1.5 Banana". */
export const foodOnServer = async (api: Api, who: Person, date = TODAY) =>
  (await dayOnServer(api, who, date)).foodLogs.map(
    ({ slot, servings, name }) => `${slot}: ${servings} ${name}`,
  );

/** From Today's timeline. */
export const openMeal = (phone: Phone, name: string) =>
  phone.tap(new RegExp(`^\\d+:\\d\\d(\\s[ap]m)? ${name}`));

export const search = (phone: Phone, query: string) => phone.type('Search foods', query);

export const optionsOn = (phone: Phone) => phone.page.getByTestId('food-option');

export const logsOn = (phone: Phone) => phone.page.getByTestId('food-log');

/** The list recycles its rows, so their order on screen is not their order in the page. */
export const namesListed = (phone: Phone) =>
  optionsOn(phone).evaluateAll((rows: HTMLElement[]) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(row => row.innerText.split('\n')[0]),
  );
