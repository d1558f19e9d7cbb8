import type { KeyValueStore } from '../../db/keyValueStore';
import type { Billing, BillingBackend } from './billing';
import type { Notifications } from './notifications';
import type { UiAdapters } from './ui';

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** The device's IANA zone, as it is set at this moment. */
  timeZone(): string;
  /** Minutes ahead of UTC in that zone at an instant. */
  utcOffsetMin(at: number): number;
  /** Runs the work once the screen has drawn what has changed so far. */
  afterFrame(work: () => void): void;
}

export interface TokenVault {
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  /** Reports the current state soon after subscribing, then each change. */
  subscribe(listener: (online: boolean) => void): () => void;
}

export interface StreamRequest {
  url: string;
  token: string;
  eventNames: readonly string[];
  onOpen(): void;
  onEvent(name: string, data: string): void;
  /** Called at most once, with the HTTP status if the server refused. The caller reconnects. */
  onDrop(status?: number): void;
}

export interface CrashReporter {
  setEnabled(enabled: boolean): void;
  /** Sends the error's type and stack frames, never its message. Never throws. */
  report(error: unknown): void;
}

export interface Sharing {
  text(title: string, text: string): Promise<void>;
  file(file: { name: string; mimeType: string; content: string }): Promise<void>;
}

/** Everything that differs between a phone, the preview and a test. An entry point hands it to App. */
export interface Adapters extends UiAdapters {
  apiUrl: string;
  fetch: typeof fetch;
  /** Opens one server-sent event stream and returns the way to close it. */
  openStream(request: StreamRequest): () => void;
  network: Network;
  openStorage(name: string): KeyValueStore;
  tokenVault: TokenVault;
  clock: Clock;
  notifications: Notifications;
  crashReporter: CrashReporter;
  sharing: Sharing;
  createBilling(backend: BillingBackend): Billing;
}
