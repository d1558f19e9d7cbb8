import { saveTemplate } from '@topoff/core/api/mealPlans';
import type { ProfileInput } from '@topoff/core/schemas/profile';
import type { DayKind } from '@topoff/core/schemas/day';
import { randomUUID } from 'node:crypto';
import type { Api, Person } from './api';
import type { Phone } from './Phone';

/** A dietitian who has bought nothing yet, linked to an athlete. */
export async function danaAndMaya(api: Api, profile: Partial<ProfileInput> = {}) {
  const [dana, maya] = await Promise.all([
    api.account('dietitian', 'Dana Whitfield'),
    api.athlete('Maya Okafor', profile),
  ]);
  await api.link(dana, maya);
  return { dana, maya };
}

/** Its breakfast has peanuts, and its dinner meat. */
export const keepTemplate = (api: Api, owner: Person, kind: DayKind, name: string) =>
  api.call(owner, saveTemplate, {
    params: { id: randomUUID() },
    body: {
      name,
      kind,
      meals: [
        { slot: 'breakfast', mealId: 'peanut-butter-oatmeal', servings: 1 },
        { slot: 'dinner', mealId: 'chicken-and-rice', servings: 1 },
      ],
    },
  });

/** Of a slot, or of the "Whole day". */
export const energyBar = (phone: Phone, group: string) =>
  phone.control('group', group).getByRole('progressbar', { name: 'Energy' });
