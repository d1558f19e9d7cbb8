import type { Allergen, Content, Diet, Label } from '../schemas/catalog';
import { isMinor } from '../schemas/profile';

export interface Restrictions {
  allergens: readonly Allergen[];
  diets: readonly Diet[];
}

export interface Eater extends Restrictions {
  birthDate: string;
}

export type Conflict =
  | { kind: 'allergen'; allergen: Allergen }
  | { kind: 'diet'; diet: Diet }
  /** Nobody has said what the food contains. */
  | { kind: 'unknown' };

/** Why Topoff won't put something on a menu. */
export type Problem = Conflict | { kind: 'caffeine' } | { kind: 'gone' };

interface Labeled {
  contains: readonly Label[] | null;
  caffeinated: boolean;
}

const FLESH: readonly Content[] = ['meat', 'pork', 'fish', 'shellfish'];

const NOT_IN_DIET: Record<Diet, readonly Content[]> = {
  vegetarian: FLESH,
  vegan: [...FLESH, 'milk', 'egg', 'honey'],
  no_pork: ['pork'],
};

/** A packet lists wheat and never gluten, so a food copied from one may have only that label. */
const sourcesOf = (allergen: Allergen): Content[] =>
  allergen === 'gluten' ? ['gluten', 'wheat'] : [allergen];

export const hasRestrictions = ({ allergens, diets }: Restrictions) =>
  allergens.length + diets.length > 0;

export const labelsOf = (contains: readonly Label[] | null): readonly Label[] =>
  contains ?? ['unknown'];

const hasAny = (labels: readonly Label[], contents: readonly Content[]) =>
  contents.some(content => labels.includes(content));

/** Why someone can't have a food, allergies first. Empty when they can. */
export function conflictsOf(
  contains: readonly Label[] | null,
  { allergens, diets }: Restrictions,
): Conflict[] {
  const labels = labelsOf(contains);
  const conflicts: Conflict[] = [];
  for (const allergen of allergens) {
    if (hasAny(labels, sourcesOf(allergen))) {
      conflicts.push({ kind: 'allergen', allergen });
    }
  }
  for (const diet of diets) {
    if (hasAny(labels, NOT_IN_DIET[diet])) {
      conflicts.push({ kind: 'diet', diet });
    }
  }
  if (labels.includes('unknown') && hasRestrictions({ allergens, diets })) {
    conflicts.push({ kind: 'unknown' });
  }
  return conflicts;
}

/** Whether a food is known not to suit, rather than just unlabeled. */
export const rulesOut = (conflicts: readonly Conflict[]) =>
  conflicts.some(({ kind }) => kind !== 'unknown');

/** Conflicts, and caffeine for a minor. Pass undefined for an item that has left the catalog. */
export function problemsOf(item: Labeled | undefined, eater: Eater, date: string): Problem[] {
  if (!item) {
    return [{ kind: 'gone' }];
  }
  const conflicts = conflictsOf(item.contains, eater);
  const tooYoung = item.caffeinated && isMinor(eater.birthDate, date);
  return tooYoung ? [...conflicts, { kind: 'caffeine' }] : conflicts;
}

export const safeFor = (eater: Eater, date: string) => (item: Labeled) =>
  problemsOf(item, eater, date).length === 0;
