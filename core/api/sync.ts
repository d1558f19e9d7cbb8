import { syncReplySchema, syncRequestSchema } from '../schemas/sync';
import { defineRoute } from './route';

export const sync = defineRoute({
  method: 'POST',
  path: '/v1/sync',
  summary: 'Fetch whatever changed since the cursors',
  action: 'useOwnAccount',
  body: syncRequestSchema,
  reply: syncReplySchema,
});
