import { userInfo } from 'node:os';
import type { FastifyBaseLogger } from 'fastify';
import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  PostgresDialect,
  sql,
  type PostgresPoolClient,
} from 'kysely';
import { DatabaseError, Pool, TypeOverrides, types, type PoolClient } from 'pg';
import { StoreUnavailable } from '../store/store';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface DatabaseOptions {
  url: string;
  poolSize: number;
  logger: FastifyBaseLogger;
}

const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;
/** Frees the locks of a process that vanished in the middle of a transaction. */
const ABANDONED_AFTER_MS = 60_000;

/** SQLSTATE classes: connection lost, out of resources, shut down; and a demoted primary. */
const OUTAGE_CODE = /^(08|53|57|25006)/;

const statementNames = new Map<string, string>();

/** A statement that each connection parses and plans once. Declare it at module level. */
export function prepared<Row>(text: string) {
  statementNames.set(text, statementNames.get(text) ?? `topoff_${statementNames.size}`);
  return async (db: Db, ...values: unknown[]) =>
    (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/** For `where(column, '=', anyOf(ids))`, which unlike `in` takes an empty list. */
export const anyOf = (values: readonly string[]) => sql<string>`any(${values})`;

/** A timestamp as `toISOString` writes it, for use inside JSON. */
export const instantSql = (column: string) =>
  `to_char(${column} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Like psql, takes the OS account where an address names no user; pg looks only at `$USER`. */
export function withDefaultUser(address: string): string {
  const url = new URL(address);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return url.href;
}

function plainTypes() {
  const { DATE, INT8, TIMESTAMPTZ } = types.builtins;
  const parseInstant = types.getTypeParser(TIMESTAMPTZ);
  const overrides = new TypeOverrides();
  overrides.setTypeParser(DATE, String);
  overrides.setTypeParser(INT8, Number);
  overrides.setTypeParser(TIMESTAMPTZ, text => parseInstant(text).toISOString());
  return overrides;
}

/** Kysely neither names statements nor tells an outage from a bad query, so its client does. */
function forKysely(client: PoolClient): PostgresPoolClient {
  let broken = false;
  async function query(text: string, values: unknown[]) {
    try {
      return await client.query({ text, values, name: statementNames.get(text) });
    } catch (error) {
      broken = !(error instanceof DatabaseError) || OUTAGE_CODE.test(error.code ?? '');
      throw broken ? new StoreUnavailable(error) : error;
    }
  }
  return {
    // The other overload is for cursors, which the dialect is not given.
    query: query as unknown as PostgresPoolClient['query'],
    release: discard => client.release(discard || broken),
  };
}

export function connect(
  { url, poolSize, logger }: DatabaseOptions,
  queryTimeoutMs = QUERY_TIMEOUT_MS,
): Db {
  const pool = new Pool({
    connectionString: withDefaultUser(url),
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: ABANDONED_AFTER_MS,
    keepAlive: true,
    application_name: 'topoff',
    // Compiling a query takes longer than any of ours runs.
    options: '-c jit=off',
    types: plainTypes(),
  });
  // Unheard, either event would end the process. The pool replaces the connection on its own.
  pool.on('connect', client =>
    client.on('error', err => logger.warn({ err }, 'database connection lost')),
  );
  pool.on('error', err => logger.debug({ err }, 'idle database connection dropped'));

  async function checkOut() {
    try {
      return forKysely(await pool.connect());
    } catch (error) {
      throw new StoreUnavailable(error);
    }
  }
  return new Kysely({
    dialect: new PostgresDialect({ pool: { connect: checkOut, end: () => pool.end() } }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
