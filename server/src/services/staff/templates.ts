import type { Template } from '@topoff/core/schemas/mealPlan';
import { requireItem } from '@topoff/core/staff/assignment';
import type { Context } from '../../context';
import { capReached, CAPS } from '../caps';

export async function keepTemplate(
  { store, catalog }: Context,
  ownerId: string,
  template: Template,
): Promise<Template> {
  template.meals.forEach(({ mealId }, index) => requireItem(catalog.current().item, mealId, index));
  const others = (await store.templates.list(ownerId)).filter(({ id }) => id !== template.id);
  if (others.length >= CAPS.templates) {
    throw capReached('templates');
  }
  await store.templates.save(ownerId, template);
  return template;
}
