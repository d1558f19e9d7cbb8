import type { NamedAthlete } from '../schemas/audience';
import type { PlanConflict } from '../schemas/mealPlan';

export interface SwapGroup extends Omit<PlanConflict, keyof NamedAthlete> {
  key: string;
  names: string[];
}

const isAllergy = ({ problems }: SwapGroup) => problems.some(({ kind }) => kind === 'allergen');

/** Each swap once, with all who get it for the same reasons. Allergies come first. */
export function swapGroupsOf(conflicts: readonly PlanConflict[]): SwapGroup[] {
  const groups = new Map<string, SwapGroup>();
  for (const { displayName, slot, mealId, mealName, problems, swapId, swapName } of conflicts) {
    const swap = { slot, mealId, mealName, problems, swapId, swapName };
    const key = JSON.stringify(swap);
    const group: SwapGroup = groups.get(key) ?? { ...swap, key, names: [] };
    group.names.push(displayName);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => Number(isAllergy(b)) - Number(isAllergy(a)));
}
