import { addGoal, deleteGoal, listGoals } from '@topoff/core/api/goals';
import type { Api } from '../http/mount';
import { readGoals, removeGoal, setGoal } from '../services/journal/goals';

export function goalRoutes({ mount, context }: Api): void {
  mount(listGoals, async call => ({ items: await readGoals(context, call) }));
  mount(addGoal, call => setGoal(context, call, call.body));
  mount(deleteGoal, call => removeGoal(context, call, call.params.itemId));
}
