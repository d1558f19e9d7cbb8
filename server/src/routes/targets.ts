import { acceptSweatTest, setAdjustments } from '@topoff/core/api/profile';
import type { Api } from '../http/mount';
import { readAthlete } from '../services/athletes';
import { adjustTargets, planFromSweatTest } from '../services/journal/targets';

export function targetRoutes({ mount, context }: Api): void {
  mount(setAdjustments, async call => {
    await adjustTargets(context, call, call.body.adjustments);
    return readAthlete(context, call.actor, call.params.id);
  });
  mount(acceptSweatTest, async call => {
    await planFromSweatTest(context, call, call.body.test);
    return readAthlete(context, call.actor, call.params.id);
  });
}
