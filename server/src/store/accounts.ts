import type { Person } from '@topoff/core/schemas/link';

/** Where a person shows up in other people's accounts. */
export interface AccountRepository {
  people(ids: readonly string[]): Promise<Map<string, Person>>;
  /** The ids of the athletes who have a message from this sender. */
  recipientsOf(senderId: string): Promise<string[]>;
  removeMessagesOnlyTo(athleteId: string): Promise<void>;
}
