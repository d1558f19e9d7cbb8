import type { PushGateway, PushResult, PushToken } from '../server/src/push/pushGateway';

interface RecordedSend {
  athleteIds: readonly string[];
  title: string;
  body: string;
  sendAt: string;
  messageId: string;
}

/** Records each send, and passes it on to the devices unless their permission is denied. */
export class FakePushGateway implements PushGateway {
  readonly sends: RecordedSend[] = [];
  private denied = false;

  constructor(private readonly onward: PushGateway) {}

  denyPermission(denied: boolean): void {
    this.denied = denied;
  }

  register(token: PushToken): () => void {
    return this.onward.register(token);
  }

  async send(...push: Parameters<PushGateway['send']>): Promise<PushResult[]> {
    const [athleteIds, title, body, sendAt, messageId] = push;
    this.sends.push({ athleteIds, title, body, sendAt, messageId });
    return this.denied
      ? athleteIds.map(athleteId => ({ athleteId, delivery: 'not_delivered' }))
      : this.onward.send(...push);
  }
}
