import { exportQuerySchema, fileSchema, teamWeekSchema, weekQuerySchema } from '../schemas/report';
import { defineRoute } from './route';

export const getTeamWeek = defineRoute({
  method: 'GET',
  path: '/v1/teams/:id/week',
  summary: "Each member's energy and water on seven days",
  action: 'readTeams',
  query: weekQuerySchema,
  reply: teamWeekSchema,
});

export const exportTeamCsv = defineRoute({
  method: 'GET',
  path: '/v1/teams/:id/csv',
  summary: "A CSV file of a team's daily totals or logs",
  action: 'readTeams',
  query: exportQuerySchema,
  reply: fileSchema,
});

export const exportAthleteCsv = defineRoute({
  ...exportTeamCsv,
  path: '/v1/athletes/:id/csv',
  summary: "A CSV file of an athlete's daily totals or logs",
  action: 'viewAthlete',
});
