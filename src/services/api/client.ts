import type { ReplyOf, RequestOf, Route } from '@topoff/core/api/route';
import { concernsAthlete } from '@topoff/core/permissions';
import { errorReplySchema, Refusal } from '@topoff/core/refusal';
import type { Adapters } from '../adapters';
import { unreachable } from './failures';

const TIMEOUT_MS = 20_000;

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

/** A route that takes nothing is called with nothing. */
export type RequestArgs<R extends Route> =
  unknown extends RequestOf<R> ? [request?: undefined] : [request: RequestOf<R>];

export type Api = <R extends Route>(route: R, ...args: RequestArgs<R>) => Promise<ReplyOf<R>>;

interface Caller {
  token: string;
  /** Ends the requests under way, and fails any later one. */
  signal?: AbortSignal;
  onRefusal?(refusal: Refusal, athleteId: string | undefined): void;
}

// `RequestOf` has checked the parts against the route; here they are handled alike for all routes.
const partsOf = (request: unknown) => (request ?? {}) as RequestParts;

export function urlOf(route: Route, request: unknown): string {
  const { params = {}, query = {} } = partsOf(request);
  const path = route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.sort().join('&')}` : path;
}

/** The athlete whom a request concerns, if it concerns one. */
export const athleteIdOf = ({ action }: Route, request: unknown) =>
  action !== 'public' && concernsAthlete(action) ? partsOf(request).params?.id : undefined;

/** Calls routes by their contracts. Every failure is a `Refusal`. */
export function createApi(
  { apiUrl, fetch }: Pick<Adapters, 'apiUrl' | 'fetch'>,
  caller?: Caller,
): Api {
  async function exchange(route: Route, request: unknown) {
    if (caller?.signal?.aborted) {
      throw unreachable();
    }
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, TIMEOUT_MS);
    caller?.signal?.addEventListener('abort', abort);
    try {
      const response = await fetch(apiUrl + urlOf(route, request), {
        method: route.method,
        headers: {
          ...(caller && { authorization: `Bearer ${caller.token}` }),
          ...(route.body && { 'content-type': 'application/json' }),
        },
        body: route.body && JSON.stringify(partsOf(request).body),
        signal: controller.signal,
      });
      const { ok, status } = response;
      return { ok, status, reply: status === 204 ? undefined : await response.json() };
    } catch {
      throw unreachable();
    } finally {
      clearTimeout(timer);
      caller?.signal?.removeEventListener('abort', abort);
    }
  }

  return async (route, ...[request]) => {
    const { ok, status, reply } = await exchange(route, request);
    if (ok) {
      return reply;
    }
    const error = errorReplySchema.safeParse(reply).data?.error;
    if (!error) {
      // Something in between answered, such as a proxy. That is no verdict on the request.
      throw unreachable();
    }
    const refusal = new Refusal(status, error.code, error.message, error.fields);
    caller?.onRefusal?.(refusal, athleteIdOf(route, request));
    throw refusal;
  };
}
