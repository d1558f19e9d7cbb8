import {
  assignMealPlan,
  assignMeals,
  clearMeals,
  deleteTemplate,
  listTemplates,
  previewMealPlan,
  saveTemplate,
} from '@topoff/core/api/mealPlans';
import type { Api } from '../http/mount';
import { setAssignment } from '../services/staff/assignments';
import { assignTemplates, previewTemplates } from '../services/staff/mealPlans';
import { dropTemplate, keepTemplate } from '../services/staff/templates';

export function mealPlanRoutes({ mount, context }: Api): void {
  const { templates } = context.store;
  mount(assignMeals, call => setAssignment(context, call, call.params.date, call.body));
  mount(clearMeals, call => setAssignment(context, call, call.params.date, null));

  mount(listTemplates, async ({ actor }) => ({ items: await templates.list(actor.id) }));
  mount(saveTemplate, ({ actor, params, body }) =>
    keepTemplate(context, actor.id, { ...body, id: params.id }),
  );
  mount(deleteTemplate, ({ actor, params }) => dropTemplate(context, actor.id, params.id));

  mount(previewMealPlan, ({ actor, body }) => previewTemplates(context, actor, body));
  mount(assignMealPlan, ({ actor, body }) => assignTemplates(context, actor, body));
}
