import { deepStrictEqual } from 'node:assert';
import type { ReplyOf, RequestOf, Route } from '@topoff/core/api/route';
import { Refusal } from '@topoff/core/refusal';
import type { FastifyInstance } from 'fastify';

type Sender = { token: string } | null;

interface RawRequest {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  ip?: string;
}

/** Calls an app's routes by their contracts, with no network. */
export function createRouteCaller(app: FastifyInstance) {
  /** Sends anything, and resolves to the response whatever its status. */
  function send(
    sender: Sender,
    route: Route,
    { params = {}, query = {}, body, ip }: RawRequest = {},
  ) {
    return app.inject({
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name] ?? '')),
      query: Object.fromEntries(Object.entries(query).filter(([, value]) => value !== undefined)),
      headers: {
        'content-type': 'application/json',
        ...(sender && { authorization: `Bearer ${sender.token}` }),
      },
      payload: JSON.stringify(body),
      remoteAddress: ip,
    });
  }

  /** Resolves to the reply, which must match its contract exactly, or rejects with the `Refusal`. */
  async function call<R extends Route>(
    sender: Sender,
    route: R,
    request?: RequestOf<R> & RawRequest,
  ): Promise<ReplyOf<R>> {
    const response = await send(sender, route, request);
    const isJson = String(response.headers['content-type']).includes('json');
    const reply = isJson ? JSON.parse(response.body) : response.body || undefined;
    if (response.statusCode >= 400) {
      throw new Refusal(
        response.statusCode,
        reply.error.code,
        reply.error.message,
        reply.error.fields,
      );
    }
    deepStrictEqual(route.reply?.parse(reply), reply);
    return reply;
  }
  return { call, send };
}
export type RouteCaller = ReturnType<typeof createRouteCaller>;
