import { assertAdjustmentsAllowed } from '@topoff/core/plan/adjustments';
import { sweatRateOf } from '@topoff/core/plan/sweatRate';
import type { Adjustments } from '@topoff/core/schemas/profile';
import type { SweatTest } from '@topoff/core/schemas/sweatTest';
import type { Context } from '../../context';
import type { Caller } from '../access';
import { requireAthlete, revisePlanFacts } from '../athletes';
import { commitToAthlete } from '../commit';

export const adjustTargets = (context: Context, caller: Caller, adjustments: Adjustments | null) =>
  commitToAthlete(context, caller, async (tx, { athleteId, actorId, today }) => {
    const { profile } = await requireAthlete(tx, athleteId);
    assertAdjustmentsAllowed(adjustments, profile.birthDate, today);
    await revisePlanFacts(tx, athleteId, { adjustments }, today);
    await tx.athletes.setAdjuster(athleteId, adjustments && { userId: actorId, on: today });
  });

/** Only the rate is kept, never the weights. */
export const planFromSweatTest = (context: Context, caller: Caller, test: SweatTest | null) =>
  commitToAthlete(context, caller, (tx, { athleteId, today }) =>
    revisePlanFacts(tx, athleteId, { sweatMlPerHour: test && sweatRateOf(test) }, today),
  );
