import type { z } from 'zod';
import type { Action } from '../permissions';

/** One HTTP route. The server validates and documents it from this, and the app calls it by this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:date` is a date and any other parameter an id. For an action on an athlete, `:id` is theirs. */
  path: string;
  summary: string;
  action: Action | 'public';
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the reply is 204. */
  reply?: z.ZodType;
  /** The reply is 201 rather than 200. */
  creates?: true;
}

export const defineRoute = <const R extends Route>(route: R): R => route;

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;
export type QueryOf<R extends Route> = R['query'] extends z.ZodType
  ? z.output<R['query']>
  : undefined;
export type BodyOf<R extends Route> = R['body'] extends z.ZodType ? z.output<R['body']> : undefined;
export type ReplyOf<R extends Route> = R['reply'] extends z.ZodType ? z.output<R['reply']> : void;

/** What a caller has to supply. */
export type RequestOf<R extends Route> = ([ParamNames<R['path']>] extends [never]
  ? unknown
  : { params: ParamsOf<R> }) &
  (R['query'] extends z.ZodType ? { query: z.input<R['query']> } : unknown) &
  (R['body'] extends z.ZodType ? { body: z.input<R['body']> } : unknown);
