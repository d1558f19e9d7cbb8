import { fastifySSE } from '@fastify/sse';
import { getRoster } from '@topoff/core/api/roster';
import { openStream } from '@topoff/core/api/stream';
import { errorReplySchema } from '@topoff/core/refusal';
import { z } from 'zod';
import { admit, type GuardedRequest } from '../http/guard';
import type { Api } from '../http/mount';
import { schemaOf } from '../http/openApi';
import { EventQueue } from '../live/eventQueue';
import { startStreamHub } from '../live/streamHub';
import { rosterReaderOf } from '../services/staff/roster';

const EVENT_STREAM = {
  description: "Named events with JSON data. A roster event's data is one of the roster's items.",
  content: { 'text/event-stream': { schema: z.string() } },
};

export async function liveRoutes({ app, mount, context, routes }: Api): Promise<void> {
  const roster = rosterReaderOf(context);
  mount(getRoster, ({ actor }) => roster.rosterOf(actor.id));

  const hub = startStreamHub(context, roster);
  app.addHook('preClose', hub.stop);
  await app.register(fastifySSE);
  routes.push(openStream);
  app.route({
    method: openStream.method,
    url: openStream.path,
    schema: { ...schemaOf(openStream), response: { 200: EVENT_STREAM, default: errorReplySchema } },
    exposeHeadRoute: false,
    // The plugin's heartbeat is a comment, which a client never gets to see.
    sse: { kind: 'manual', heartbeat: false },
    async handler(request: GuardedRequest, reply) {
      const caller = await admit(context, request, openStream.action);
      const queue = new EventQueue(() => {
        // A reader that has stopped reading would never take a polite end.
        if (reply.raw.writableNeedDrain) {
          reply.raw.destroy();
        }
      });
      const leave = await hub.join(caller, queue);
      if (!reply.sse.isConnected) {
        return leave();
      }
      const unregister = context.push.register({
        userId: caller.actor.id,
        deliver: push => queue.put('push', push, push.id),
      });
      reply.sse.onClose(leave);
      reply.sse.onClose(unregister);
      reply.header('connection', 'close');
      await reply.sse.send(queue);
    },
  });
}
