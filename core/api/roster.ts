import { rosterSchema } from '../schemas/roster';
import { defineRoute } from './route';

export const getRoster = defineRoute({
  method: 'GET',
  path: '/v1/roster',
  summary: "How each linked athlete's day stands",
  action: 'supervise',
  reply: rosterSchema,
});
