export interface SessionRecord {
  tokenHash: string;
  userId: string;
  expiresAt: string;
}

export interface SessionRepository {
  add(session: SessionRecord): Promise<void>;
  extend(tokenHash: string, expiresAt: string): Promise<void>;
  remove(tokenHash: string): Promise<void>;
  removeAllOf(userId: string, exceptTokenHash?: string): Promise<void>;
  removeExpired(now: string): Promise<void>;
}
