import { itemsById } from '../food/catalogItems';
import type { Eater } from '../food/restrictions';
import { scaleTemplate } from '../food/scaleTemplate';
import { invalidField, notFound } from '../refusal';
import type { NamedAthlete } from '../schemas/audience';
import type { Catalog } from '../schemas/catalog';
import type { AssignedMeal, DayKind, DayPlan } from '../schemas/day';
import type { PlanConflict, Template } from '../schemas/mealPlan';

export type TemplatesByKind = Partial<Record<DayKind, Template>>;

/** A game day takes the training template when it has none of its own. */
export function pickTemplates(all: readonly Template[], ids: readonly string[]): TemplatesByKind {
  const picked: TemplatesByKind = {};
  for (const id of new Set(ids)) {
    const template = all.find(one => one.id === id);
    if (!template) {
      throw notFound('template');
    }
    if (picked[template.kind]) {
      const message = `Pick only one template for a ${template.kind} day.`;
      throw invalidField('templateIds', 'templates_overlap', message);
    }
    picked[template.kind] = template;
  }
  return { game: picked.training, ...picked };
}

/** Those that could fill one kind of day, with the same fallback for a game day. */
export function templatesFor(all: readonly Template[], kind: DayKind): Template[] {
  const own = all.filter(template => template.kind === kind);
  return own.length === 0 && kind === 'game' ? templatesFor(all, 'training') : own;
}

/** One athlete's days as the templates fill them. A day that they leave empty is left out. */
export function applyTemplates(
  catalog: Catalog,
  templates: TemplatesByKind,
  { athleteId, displayName, ...eater }: NamedAthlete & Eater,
  plans: readonly DayPlan[],
) {
  const nameOf = (id: string | null) => itemsById(catalog).get(id ?? '')?.name ?? null;
  const days: { athleteId: string; date: string; kind: DayKind; meals: AssignedMeal[] }[] = [];
  const conflicts = new Map<string, PlanConflict>();
  for (const plan of plans) {
    const { meals, swaps } = scaleTemplate(catalog, templates[plan.kind]?.meals ?? [], eater, plan);
    if (meals.length > 0) {
      days.push({ athleteId, date: plan.date, kind: plan.kind, meals });
    }
    for (const swap of swaps) {
      conflicts.set(`${swap.slot} ${swap.mealId} ${swap.swapId}`, {
        ...swap,
        athleteId,
        displayName,
        mealName: nameOf(swap.mealId),
        swapName: nameOf(swap.swapId),
      });
    }
  }
  return { days, conflicts: [...conflicts.values()] };
}
