import { planDay } from '@topoff/core/plan/planDay';
import type { AssignmentInput } from '@topoff/core/schemas/mealPlan';
import { assertDayNotOver, checkedMeals } from '@topoff/core/staff/assignment';
import type { Context } from '../../context';
import type { Caller } from '../access';
import { requireAthlete } from '../athletes';
import { commitToAthlete } from '../commit';
import { requireDay } from '../journal/days';

/** Null returns the day to the suggestions. */
export function setAssignment(
  context: Context,
  caller: Caller,
  date: string,
  input: AssignmentInput | null,
): Promise<void> {
  return commitToAthlete(context, caller, async (tx, { athleteId, actorId, today, now }) => {
    assertDayNotOver(date, today);
    const { profile } = await requireAthlete(tx, athleteId);
    const day = await requireDay(tx, { athleteId, date });
    const plan = planDay(day.basis, day.record, { athleteId, computedAt: now });
    const meals = input && checkedMeals(input, context.catalog.current().item, profile, plan);
    await tx.days.assign([{ athleteId, date, meals, assignedBy: meals && actorId }]);
  });
}
