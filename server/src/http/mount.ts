import type { Readable } from 'node:stream';
import type { BodyOf, ParamsOf, QueryOf, ReplyOf, Route } from '@topoff/core/api/route';
import { NAMING_THE_FIELD } from '@topoff/core/issueWording';
import { invalidInput } from '@topoff/core/refusal';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context';
import type { JsonText } from '../jsonText';
import type { Caller } from '../services/access';
import { admit, type GuardedRequest } from './guard';
import { JSON_TYPE } from './jsonBody';
import { schemaOf, successStatusOf } from './openApi';

/** A request that has passed the guard and validation. Unless the route is public it is a `Caller`. */
type Call<R extends Route> = (R['action'] extends 'public' ? unknown : Caller) & {
  params: ParamsOf<R>;
  query: QueryOf<R>;
  body: BodyOf<R>;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A reply, its JSON or, if it is too large to hold, a stream of its JSON. */
type Answer<Reply> = Reply | JsonText<Reply> | Readable;

/** What a file in routes/ is handed. */
export interface Api {
  mount<R extends Route>(route: R, handle: (call: Call<R>) => Promise<Answer<ReplyOf<R>>>): void;
  context: Context;
  /** For what a JSON contract can't describe, such as a stream or a web page. */
  app: FastifyInstance;
  /** The contracts mounted so far. */
  routes: Route[];
}

export function createApi(app: FastifyInstance, context: Context): Api {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => input => {
    const result = schema.safeParse(input, NAMING_THE_FIELD);
    return result.success ? { value: result.data } : { error: invalidInput(result.error.issues) };
  });
  // Replies are checked by their types and by the route tests, not again on every request.
  app.setSerializerCompiler(() => JSON.stringify);

  const routes: Route[] = [];
  const mount: Api['mount'] = (route, handle) => {
    const { action } = route;
    routes.push(route);
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      // Who may call is settled before what they sent is judged.
      attachValidation: true,
      async handler(request: GuardedRequest, reply) {
        const caller = action === 'public' ? undefined : await admit(context, request, action);
        if (request.validationError) {
          throw request.validationError;
        }
        const { params, query, body } = request;
        // A phone's HTTP cache would otherwise keep health data past a sign-out or an unlink.
        reply.code(successStatusOf(route)).header('cache-control', 'no-store');
        if (route.reply) {
          reply.type(JSON_TYPE);
        }
        return handle({ params, query, body, request, reply, ...caller } as Call<typeof route>);
      },
    });
  };
  return { mount, context, app, routes };
}
