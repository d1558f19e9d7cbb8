import { addTeamGoal } from '@topoff/core/api/teamGoals';
import type { Api } from '../http/mount';
import { setTeamGoal } from '../services/staff/teamGoals';

export function teamGoalRoutes({ mount, context }: Api): void {
  mount(addTeamGoal, ({ actor, params, body }) => setTeamGoal(context, actor, params.id, body));
}
