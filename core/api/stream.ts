import { STREAM_PATH } from '../schemas/stream';
import { defineRoute } from './route';

/** Replies with the server-sent events of `StreamEvents`, not with JSON. */
export const openStream = defineRoute({
  method: 'GET',
  path: STREAM_PATH,
  summary: 'Follow changes as server-sent events: heartbeat, sync, roster and push',
  action: 'useOwnAccount',
});
