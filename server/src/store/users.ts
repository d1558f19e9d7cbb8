import type { Role } from '@topoff/core/schemas/user';

export interface UserRecord {
  id: string;
  role: Role;
  displayName: string;
  /** These three are null for a child with no sign-in. */
  email: string | null;
  passwordHash: string | null;
  authSubject: string | null;
  /** For a gateway whose tokens outlive a connection. The stream gateway's don't. */
  pushToken: string | null;
  /** When a parent gave this child their own sign-in. */
  handedOverAt: string | null;
  createdAt: string;
  /** Grows when the user's links, teams, messages or entitlements change. */
  rev: number;
}

type UserPatch = Partial<Omit<UserRecord, 'id' | 'role' | 'createdAt' | 'rev'>>;

export interface UserRepository {
  /** False when the email is taken. */
  add(user: UserRecord): Promise<boolean>;
  find(id: string): Promise<UserRecord | undefined>;
  findByEmail(email: string): Promise<UserRecord | undefined>;
  /** False when the user is gone or the new email is taken. */
  update(id: string, patch: UserPatch): Promise<boolean>;
  /** Also erases, or clears the name from, every row that refers to the user. */
  remove(id: string): Promise<void>;
  bumpRevs(ids: readonly string[]): Promise<void>;
}
