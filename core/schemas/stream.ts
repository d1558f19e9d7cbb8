import type { RosterRow } from './roster';

/** The server-sent events of `GET /v1/stream`, by name. */
export interface StreamEvents {
  /** Sent on connecting and then every HEARTBEAT_MS. */
  heartbeat: Record<string, never>;
  /** A journal that this user keeps, or the account itself, changed: sync. */
  sync: Record<string, never>;
  /** An athlete whom this user follows changed. */
  roster: RosterRow;
  /** A message to show now and then confirm. */
  push: { id: string; title: string; body: string };
}

export const STREAM_PATH = '/v1/stream';
export const STREAM_EVENT_NAMES = [
  'heartbeat',
  'sync',
  'roster',
  'push',
] as const satisfies readonly (keyof StreamEvents)[];
export const HEARTBEAT_MS = 15_000;
