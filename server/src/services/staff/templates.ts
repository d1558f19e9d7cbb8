import type { Template } from '@topoff/core/schemas/mealPlan';
import { requireItem } from '@topoff/core/staff/assignment';
import type { Context } from '../../context';
import { capReached, CAPS } from '../caps';
import { commit } from '../commit';

export async function keepTemplate(
  context: Context,
  ownerId: string,
  template: Template,
): Promise<Template> {
  const { store, catalog } = context;
  template.meals.forEach(({ mealId }, index) => requireItem(catalog.current().item, mealId, index));
  const others = (await store.templates.list(ownerId)).filter(({ id }) => id !== template.id);
  if (others.length >= CAPS.templates) {
    throw capReached('templates');
  }
  await commit(context, tx => {
    tx.accountsChanged([ownerId]);
    return tx.templates.save(ownerId, template);
  });
  return template;
}

export const dropTemplate = (context: Context, ownerId: string, id: string) =>
  commit(context, tx => {
    tx.accountsChanged([ownerId]);
    return tx.templates.remove(ownerId, id);
  });
