import { planFactsSchema, type PlanBasis, type PlanFacts } from '../schemas/profile';
import { definedOf } from './writeContext';

const FACT_KEYS = planFactsSchema.keyof().options;

/** An athlete's first basis also covers the days before sign-up, for which logs can be added. */
export const firstBasis = (facts: PlanFacts): PlanBasis => ({
  ...planFactsSchema.parse(facts),
  from: '1900-01-01',
});

/** `bases` is oldest first. */
export function basisOn(bases: readonly PlanBasis[], date: string): PlanBasis {
  return bases.reduce((inForce, basis) => (basis.from <= date ? basis : inForce));
}

/** Applies a change from a date on. Earlier days keep their basis, and so their targets. */
export function revisedBases(
  bases: readonly PlanBasis[],
  patch: Partial<PlanFacts>,
  from: string,
): PlanBasis[] {
  const changes = definedOf(patch, FACT_KEYS);
  if (Object.keys(changes).length === 0) {
    return [...bases];
  }
  return [
    ...bases.filter(basis => basis.from < from),
    { ...basisOn(bases, from), ...changes, from },
    ...bases.filter(basis => basis.from > from).map(basis => ({ ...basis, ...changes })),
  ];
}
