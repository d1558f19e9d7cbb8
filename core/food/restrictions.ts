import type { Allergen, Content, Diet } from '../schemas/catalog';

export interface Restrictions {
  allergens: readonly Allergen[];
  diets: readonly Diet[];
}

export type Conflict =
  | { kind: 'allergen'; allergen: Allergen }
  | { kind: 'diet'; diet: Diet }
  /** Nobody has said what the food contains. */
  | { kind: 'unknown' };

const FLESH: readonly Content[] = ['meat', 'pork', 'fish', 'shellfish'];

const RULED_OUT: Record<Diet, readonly Content[]> = {
  vegetarian: FLESH,
  vegan: [...FLESH, 'milk', 'egg', 'honey'],
  no_pork: ['pork'],
};

/** A packet lists wheat and never gluten, so a food copied from one may have only that label. */
const holds = (contains: readonly Content[], allergen: Allergen) =>
  contains.includes(allergen) || (allergen === 'gluten' && contains.includes('wheat'));

/** Why someone can't have a food, allergies first. Empty when they can. */
export function conflictsOf(
  contains: readonly Content[] | null,
  { allergens, diets }: Restrictions,
): Conflict[] {
  if (contains === null) {
    return allergens.length + diets.length > 0 ? [{ kind: 'unknown' }] : [];
  }
  return [
    ...allergens
      .filter(allergen => holds(contains, allergen))
      .map((allergen): Conflict => ({ kind: 'allergen', allergen })),
    ...diets
      .filter(diet => RULED_OUT[diet].some(content => contains.includes(content)))
      .map((diet): Conflict => ({ kind: 'diet', diet })),
  ];
}
