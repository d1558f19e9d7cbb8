export interface ResetRecord {
  userId: string;
  codeHash: string;
  expiresAt: string;
}

export interface ResetRepository {
  /** Replaces the user's earlier one. */
  save(reset: ResetRecord): Promise<void>;
  /** Removes it if it matches and is still good. Of several who try at once, only one gets true. */
  take(userId: string, codeHash: string, now: string): Promise<boolean>;
  remove(userId: string): Promise<void>;
}
