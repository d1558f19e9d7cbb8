import type { Delivery } from '@topoff/core/schemas/message';
import type { StreamEvents } from '@topoff/core/schemas/stream';

/** The way to a device. With no vendor in between, that is its open event stream. */
export interface PushToken {
  userId: string;
  deliver(push: StreamEvents['push']): void;
}

export interface PushResult {
  athleteId: string;
  delivery: Delivery;
}

export interface PushGateway {
  /** Returns the way to take the token back. */
  register(token: PushToken): () => void;
  /** Resolves to delivery as it stands, without waiting for devices to confirm. */
  send(
    athleteIds: readonly string[],
    title: string,
    body: string,
    sendAt: string,
    messageId: string,
  ): Promise<PushResult[]>;
}
