import type { FastifyBaseLogger } from 'fastify';
import { Client } from 'pg';
import { withDefaultUser } from '../db/connection';
import { createEventBus, TOPICS, type Topic } from './eventBus';

/** A payload must stay under 8,000 bytes, and an id has at most 80. */
const IDS_PER_NOTICE = 96;
const TIMEOUT_MS = 10_000;
const RECONNECT_MS = 500;

/** LISTEN and NOTIFY, on one connection of their own, so that no write ever waits for them. */
export async function openPostgresEvents(url: string, logger: FastifyBaseLogger) {
  const { events, hear } = createEventBus(notify);
  let current: Client | undefined;
  let reconnection: NodeJS.Timeout | undefined;
  // A client takes one query at a time.
  let lastQuery: Promise<unknown> = connect();

  function notify(topic: Topic, ids: string[]) {
    const payloads = Array.from({ length: Math.ceil(ids.length / IDS_PER_NOTICE) }, (_, index) =>
      ids.slice(index * IDS_PER_NOTICE, (index + 1) * IDS_PER_NOTICE).join(),
    );
    lastQuery = lastQuery.then(() => {
      const client = current;
      return client
        ?.query('select pg_notify($1, unnest($2::text[]))', [topic, payloads])
        .catch(err => replace(client, err));
    });
  }

  async function replace(client: Client, err: unknown) {
    if (client === current) {
      logger.warn({ err }, 'live events disconnected');
      current = undefined;
      reconnection = setTimeout(() => {
        lastQuery = connect();
      }, RECONNECT_MS);
      await client.end();
    }
  }

  async function connect() {
    const client = new Client({
      connectionString: withDefaultUser(url),
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
      keepAlive: true,
      application_name: 'topoff events',
    });
    current = client;
    client.on('error', err => replace(client, err));
    client.on('notification', ({ channel, payload = '' }) => hear(channel, payload.split(',')));
    try {
      await client.connect();
      await client.query(TOPICS.map(topic => `listen ${topic}`).join(';'));
    } catch (err) {
      await replace(client, err);
    }
  }

  await lastQuery;
  return {
    ...events,
    async close() {
      const client = current;
      current = undefined;
      clearTimeout(reconnection);
      await client?.end();
    },
  };
}
