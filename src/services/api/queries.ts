import {
  experimental_createQueryPersister as createPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { QueryCache, QueryClient, queryOptions, type Query } from '@tanstack/react-query';
import { getRoster } from '@topoff/core/api/roster';
import type { ReplyOf, RequestOf, Route } from '@topoff/core/api/route';
import { MS_PER_DAY } from '@topoff/core/dates';
import { forbidden } from '@topoff/core/permissions';
import type { RosterRow } from '@topoff/core/schemas/roster';
import type { z } from 'zod';
import type { JsonStore } from '../../db/jsonStore';
import { QUERY_PREFIX, queryStorage } from '../../db/queries';
import { athleteIdOf, urlOf, type Api, type RequestArgs } from './client';
import { isFinal } from './failures';
import { stampOn, withoutStamp, withStamp, type Stamps } from './stamps';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { schema?: z.ZodType; stamp?(): string | undefined };
  }
}

const FRESH_MS = 30_000;
const KEPT_MS = 14 * MS_PER_DAY;

export type Queries = ReturnType<typeof createQueries>;

/** A key is the athlete whom the reply concerns, if any, and then the address. */
const keyOf = (route: Route, request: unknown) => [
  athleteIdOf(route, request) ?? null,
  urlOf(route, request),
];

const hasFailed = ({ state }: Query) => state.status === 'error' && !isFinal(state.error);

const isOutdated = ({ state, meta }: Query) =>
  state.data !== undefined && stampOn(state.data) !== meta?.stamp?.();

/** One account's copies of the server's replies, in memory and in the store. */
export function createQueries(
  cache: JsonStore,
  api: Api,
  stamps: Stamps,
  onFailedRefetch: () => void,
) {
  const storage = queryStorage(cache);
  const persister = createPersister({
    storage,
    prefix: QUERY_PREFIX,
    maxAge: KEPT_MS,
    refetchOnRestore: 'always',
    // A reply that an earlier release stored in another shape fails here, and is dropped.
    deserialize(text): PersistedQuery {
      const { state, ...entry }: PersistedQuery = JSON.parse(text);
      const schema = queryCache.get(entry.queryHash)?.meta?.schema;
      const data = schema ? withStamp(schema.parse(state.data), stampOn(state.data)) : state.data;
      return { ...entry, state: { ...state, data } };
    },
  });
  const queryCache: QueryCache = new QueryCache({
    // An old reply stands in while the server is out of reach, but not once it has said no.
    onError(error, query) {
      if (isFinal(error)) {
        query.setState({ data: undefined });
        void persister.removeQueries({ queryKey: query.queryKey, exact: true });
      } else if (query.state.data !== undefined) {
        onFailedRefetch();
      }
    },
  });
  const client = new QueryClient({
    queryCache,
    defaultOptions: {
      // A failed query runs again after the next sync that gets through.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: FRESH_MS,
        persister: persister.persisterFn,
      },
      mutations: { networkMode: 'always' },
    },
  });

  const optionsFor = <R extends Route>(route: R, request?: RequestOf<R>) =>
    queryOptions({
      queryKey: keyOf(route, request),
      meta: { schema: route.reply, stamp: () => stamps.of(route) },
      async queryFn({ queryKey, meta }): Promise<ReplyOf<R>> {
        const stamp = meta?.stamp?.();
        const { data, isInvalidated } = client.getQueryState<ReplyOf<R>>(queryKey) ?? {};
        if (data && !isInvalidated && stamp !== undefined && stamp === stampOn(data)) {
          return data;
        }
        return withStamp(await api(route, ...([request] as RequestArgs<R>)), stamp);
      },
    });

  const rosterKey = optionsFor(getRoster).queryKey;
  const storeRoster = async () =>
    client.getQueryData(rosterKey) && persister.persistQueryByKey(rosterKey, client);

  async function fetchFirstRoster() {
    const stamp = stamps.of(getRoster);
    const roster = withStamp(await api(getRoster), stamp);
    client.setQueryData(rosterKey, roster);
    await storeRoster();
    return roster;
  }

  function replaceInRoster(changed: RosterRow) {
    const newest = (row: RosterRow) => (row.athleteId === changed.athleteId ? changed : row);
    client.setQueryData(
      rosterKey,
      roster => roster && { ...roster, items: roster.items.map(newest) },
    );
  }

  /** The stamp goes too: the refusal may predate it, so the next sync has to ask the server. */
  function dropFromRoster(athleteIds: readonly string[]) {
    const stays = (row: RosterRow) => !athleteIds.includes(row.athleteId);
    const roster = client.getQueryData(rosterKey);
    if (roster && !roster.items.every(stays)) {
      client.setQueryData(
        rosterKey,
        withoutStamp({ ...roster, items: roster.items.filter(stays) }),
      );
    }
  }

  const firstFetchesOf = (predicate?: (query: Query) => boolean) =>
    queryCache
      .findAll({ predicate, fetchStatus: 'fetching' })
      .filter(query => query.state.data === undefined);

  /** Open queries are fetched again now, and the rest when they are next opened. */
  async function refresh(predicate?: (query: Query) => boolean) {
    // react-query lets a first fetch run on, although its reply may predate the change.
    const firstFetches = firstFetchesOf(predicate);
    await client.invalidateQueries({ predicate });
    await client.invalidateQueries({ predicate: query => firstFetches.includes(query) });
  }

  return {
    client,
    optionsFor,
    refreshAll: () => refresh(),

    /** Whether an open query is worth trying again. One that was refused shows its own reason. */
    anyFailed: () => queryCache.findAll({ type: 'active' }).some(hasFailed),

    refreshLagging: () =>
      Promise.all([
        refresh(query => hasFailed(query) || isOutdated(query)),
        // These have no stamp to compare until they end.
        ...firstFetchesOf().map(async first => {
          await Promise.allSettled([first.promise]);
          await refresh(query => query === first && isOutdated(query));
        }),
      ]),

    /** Whom the server's roster holds now. It shares the request of an open roster's refresh. */
    async rosterIds() {
      // A query with no data in memory would answer from the store.
      const roster = client.getQueryData(rosterKey)
        ? await client.fetchQuery({ ...optionsFor(getRoster), staleTime: 0 })
        : await fetchFirstRoster();
      return roster.items.map(row => row.athleteId);
    },

    async applyRosterEvent(changed: RosterRow) {
      replaceInRoster(changed);
      stamps.noteRosterEvent?.();
      void refresh(query => query.queryKey[0] === changed.athleteId);
      const underWay = queryCache.find({ queryKey: rosterKey, fetchStatus: 'fetching' });
      if (underWay) {
        // Its reply may predate this event.
        await Promise.allSettled([underWay.promise]);
        replaceInRoster(changed);
      }
    },

    /**
     * Removes every reply about one of these athletes, and every list of the account's, since any
     * may name them. An open list is fetched again, and an open view of one gets the refusal.
     */
    async forget(athleteIds: readonly string[]) {
      dropFromRoster(athleteIds);
      const roster = queryCache.find({ queryKey: rosterKey });
      const isAbout = (query: Query) => athleteIds.some(id => id === query.queryKey[0]);
      const isList = (query: Query) => query.queryKey[0] === null && query !== roster;
      await client.cancelQueries({ predicate: isAbout });
      client.removeQueries({ type: 'inactive', predicate: one => isAbout(one) || isList(one) });
      for (const query of queryCache.findAll({ predicate: isAbout })) {
        query.setState({ data: undefined, status: 'error', error: forbidden('no_link') });
      }
      await storage.removeMentionsOf(athleteIds);
      await persister.removeQueries({ queryKey: [null] });
      await storeRoster();
      void refresh(isList);
    },

    /** Stores what live events have changed, and drops what has grown old. */
    async tidy() {
      await storeRoster();
      await persister.persisterGc();
    },
  };
}
