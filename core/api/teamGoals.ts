import { goalInputSchema } from '../schemas/goal';
import { teamGoalReportSchema } from '../schemas/teamGoal';
import { defineRoute } from './route';

export const addTeamGoal = defineRoute({
  method: 'POST',
  path: '/v1/teams/:id/goals',
  summary: 'Set a goal for each member of a team',
  action: 'runTeams',
  body: goalInputSchema,
  reply: teamGoalReportSchema,
});
