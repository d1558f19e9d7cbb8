export interface AttemptWindow {
  key: string;
  count: number;
  resetsAt: string;
}

export interface AttemptRepository {
  /** Counts one more. A window that is over by `now` starts afresh, to end at `resetsAt`. */
  count(key: string, now: string, resetsAt: string): Promise<AttemptWindow>;
  refund(key: string): Promise<void>;
  removeExpired(now: string): Promise<void>;
}
