import { addFoodLog } from '@topoff/core/api/logs';
import type { Slot } from '@topoff/core/schemas/catalog';
import { randomUUID } from 'node:crypto';
import type { Api, Person } from './api';
import type { Phone } from './Phone';
import { TODAY } from './test';

/** A staff roster's row or a parent's card. Its name goes on with all that a row says. */
export const rosterRow = (phone: Phone, name: string, role: 'button' | 'checkbox' = 'button') =>
  phone.control(role, new RegExp(`^${name}\\. `));

export const openAthlete = (phone: Phone, name: string) => rosterRow(phone, name).click();

/** Logs a meal of exactly this much energy. */
export function eat(api: Api, person: Person, slot: Slot, kcal: number, date = TODAY) {
  const macros = { carbG: kcal / 8, proteinG: kcal / 20, fatG: kcal / 30 };
  const serving = {
    name: 'Home cooking',
    servingDesc: '',
    foodGroups: [],
    contains: [],
    kcal,
    ...macros,
  };
  return api.call(person, addFoodLog, {
    params: { id: person.id },
    body: { id: randomUUID(), date, slot, mealId: null, servings: 1, serving },
  });
}
