import type { NamedAthlete } from '../schemas/audience';
import type { PlanConflict } from '../schemas/mealPlan';

export type Swap = Omit<PlanConflict, keyof NamedAthlete>;

interface SwapGroup {
  key: string;
  names: string[];
  swaps: Swap[];
}

const hasAllergy = ({ swaps }: SwapGroup) =>
  swaps.some(({ problems }) => problems.some(({ kind }) => kind === 'allergen'));

/** Each athlete once, with all who get the same swaps for the same reasons. Allergies come first. */
export function swapGroupsOf(conflicts: readonly PlanConflict[]): SwapGroup[] {
  const athletes = new Map<string, { displayName: string; swaps: Swap[] }>();
  for (const { athleteId, displayName, ...swap } of conflicts) {
    athletes.set(athleteId, {
      displayName,
      swaps: [...(athletes.get(athleteId)?.swaps ?? []), swap],
    });
  }
  const groups = new Map<string, SwapGroup>();
  for (const { displayName, swaps } of athletes.values()) {
    const key = JSON.stringify(swaps);
    const group: SwapGroup = groups.get(key) ?? { key, swaps, names: [] };
    group.names.push(displayName);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => Number(hasAllergy(b)) - Number(hasAllergy(a)));
}
