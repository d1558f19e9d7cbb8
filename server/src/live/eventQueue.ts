import type { StreamEvents } from '@topoff/core/schemas/stream';

const MAX_WAITING = 2000;

interface QueuedEvent {
  event: keyof StreamEvents;
  data: object;
}

/** What waits for one stream's reader. A slow one gets only the newest word on each subject. */
export class EventQueue implements AsyncIterable<QueuedEvent> {
  private readonly waiting = new Map<string, QueuedEvent>();
  private wake = () => {};
  private ended = false;

  constructor(private readonly onEnd: () => void) {}

  put<Name extends keyof StreamEvents>(event: Name, data: StreamEvents[Name], subject = ''): void {
    this.waiting.set(`${event}:${subject}`, { event, data });
    this.wake();
    if (this.waiting.size > MAX_WAITING) {
      this.end();
    }
  }

  end(): void {
    this.waiting.clear();
    this.wake();
    if (!this.ended) {
      this.ended = true;
      this.onEnd();
    }
  }

  async *[Symbol.asyncIterator]() {
    while (!this.ended) {
      const [oldest] = this.waiting;
      if (oldest) {
        const [key, event] = oldest;
        this.waiting.delete(key);
        yield event;
      } else {
        await new Promise<void>(resolve => {
          this.wake = resolve;
        });
      }
    }
  }
}
