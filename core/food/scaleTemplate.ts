import { leastBy, sumBy } from '../numbers';
import { oncePer } from '../oncePer';
import { KCAL_PER_G } from '../plan/macros';
import { SLOTS, type Catalog, type CatalogItem, type Slot } from '../schemas/catalog';
import type { AssignedMeal, DayPlan } from '../schemas/day';
import { itemsById } from './catalogItems';
import { choicesIn } from './choices';
import { makeUp } from './fit';
import { roleOf } from './pairing';
import { problemsOf, safeFor, type Eater, type Problem } from './restrictions';
import { nearestServings } from './servingSteps';

type TemplateMeal = Omit<AssignedMeal, 'slotKey'>;

interface TemplateSwap {
  slot: Slot;
  mealId: string;
  problems: Problem[];
  /** Null when nothing can stand in, which leaves the slot to the suggestions. */
  swapId: string | null;
}

export interface ScaledTemplate {
  /** Safe for the athlete, with the swaps made. */
  meals: AssignedMeal[];
  swaps: TemplateSwap[];
}

interface Part {
  item: CatalogItem;
  servings: number;
}

const UNLIKE = { size: 0.15, lostTags: 0.3, otherRole: 0.4 };

/** Zero for the same balance of macros, size, tags and part on the plate. */
function unlikeness(original: CatalogItem, other: CatalogItem): number {
  const apart = (macro: 'carbG' | 'proteinG') =>
    Math.abs(original[macro] / original.kcal - other[macro] / other.kcal);
  const lostTags = original.tags.filter(tag => !other.tags.includes(tag));
  return (
    KCAL_PER_G.carb * apart('carbG') +
    KCAL_PER_G.protein * apart('proteinG') +
    UNLIKE.size * Math.abs(Math.log(other.kcal / original.kcal)) +
    (UNLIKE.lostTags * lostTags.length) / (original.tags.length + 1) +
    (original.kind === 'food' && roleOf(original) !== roleOf(other) ? UNLIKE.otherRole : 0)
  );
}

const standInsBySlot = oncePer((catalog: Catalog) =>
  oncePer((original: CatalogItem) => {
    const rankedIn = (slot: Slot) => {
      const { meals, sides } = choicesIn(catalog, slot);
      return (original.kind === 'meal' ? meals : sides)
        .map(({ item }) => ({ item, distance: unlikeness(original, item) }))
        .filter(({ distance }) => Number.isFinite(distance))
        .sort((a, b) => a.distance - b.distance)
        .map(({ item }) => item);
    };
    return new Map(SLOTS.map(slot => [slot, rankedIn(slot)]));
  }),
);

/** A slot's template meals with a stand-in for each that the athlete can't have. */
function madeSafe(catalog: Catalog, meals: readonly TemplateMeal[], eater: Eater, date: string) {
  const safe = safeFor(eater, date);
  const taken = meals.map(meal => meal.mealId);
  const parts: Part[] = [];
  const swaps: TemplateSwap[] = [];
  for (const { slot, mealId, servings } of meals) {
    const item = itemsById(catalog).get(mealId);
    const problems = problemsOf(item, eater, date);
    if (item && problems.length === 0) {
      parts.push({ item, servings });
      continue;
    }
    const standIns = item && standInsBySlot(catalog)(item).get(slot);
    const swap = standIns?.find(other => safe(other) && !taken.includes(other.id));
    swaps.push({ slot, mealId, problems, swapId: swap?.id ?? null });
    if (item && swap) {
      taken.push(swap.id);
      parts.push({ item: swap, servings: (servings * item.kcal) / swap.kcal });
    }
  }
  // Scaling up what is left would make a dinner of three apples.
  return { parts: parts.length === meals.length ? parts : [], swaps };
}

const energyOf = (parts: readonly Part[]) =>
  sumBy(parts, ({ item, servings }) => item.kcal * servings);

/** Keeps the parts' proportions. The largest is rounded last and takes up the others' rounding. */
function scaledTo(kcal: number, parts: readonly Part[]): Part[] {
  const total = energyOf(parts);
  if (total === 0) {
    return [...parts];
  }
  const lead = leastBy(parts, part => -energyOf([part]));
  const rounded = ({ item, servings }: Part) => ({
    item,
    servings: nearestServings(item.kind, (servings * kcal) / total),
  });
  const left = kcal - energyOf(parts.filter(part => part !== lead).map(rounded));
  return parts.map(part =>
    part === lead
      ? { item: lead.item, servings: nearestServings(lead.item.kind, left / lead.item.kcal) }
      : rounded(part),
  );
}

/** Fits a template's day to one athlete's plan. A slot that it leaves out keeps its suggestions. */
export function scaleTemplate(
  catalog: Catalog,
  template: readonly TemplateMeal[],
  eater: Eater,
  plan: Pick<DayPlan, 'date' | 'meals'>,
): ScaledTemplate {
  const meals: AssignedMeal[] = [];
  const swapsBySlot = new Map<Slot, TemplateSwap[]>();
  let owedKcal = 0;
  for (const { slot, key, kcal } of plan.meals) {
    const ofSlot = template.filter(meal => meal.slot === slot);
    const { parts, swaps } = madeSafe(catalog, ofSlot, eater, plan.date);
    const scaled = scaledTo(kcal + makeUp(owedKcal, kcal), parts);
    swapsBySlot.set(slot, swaps);
    owedKcal += scaled.length > 0 ? kcal - energyOf(scaled) : 0;
    for (const { item, servings } of scaled) {
      meals.push({ slot, slotKey: key, mealId: item.id, servings, targetKcal: kcal });
    }
  }
  return { meals, swaps: [...swapsBySlot.values()].flat() };
}
