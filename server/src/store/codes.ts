import type { CodePurpose, CodeRecord } from '@topoff/core/links/codes';

type CodeHolder = 'issuerId' | 'athleteId' | 'teamId';

/** Reads return expired codes too. */
export interface CodeRepository {
  /** False when the code is in use. */
  add(record: CodeRecord): Promise<boolean>;
  find(code: string): Promise<CodeRecord | undefined>;
  of(purpose: CodePurpose, holder: CodeHolder, ids: readonly string[]): Promise<CodeRecord[]>;
  /** Removes it. Of several who try at once, only one gets true. */
  take(code: string): Promise<boolean>;
  removeOf(purpose: CodePurpose, holder: CodeHolder, id: string): Promise<void>;
  removeExpired(now: string): Promise<void>;
}
