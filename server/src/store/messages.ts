import type { MessageText, Recipient, SentMessage } from '@topoff/core/schemas/message';
import type { Role } from '@topoff/core/schemas/user';

export const NAMES_IN_SUMMARY = 3;

export interface MessageRecord extends MessageText {
  /** Null once that account is gone. */
  fromId: string | null;
  fromRole: Role;
  teamId: string | null;
  /** Every message starts as `scheduled`, an immediate one too. */
  status: SentMessage['status'] | 'canceled';
  /** When a process took on sending it. */
  claimedAt: string | null;
  createdAt: string;
}

export interface RecipientRecord {
  messageId: string;
  athleteId: string;
  sharedWithParents: boolean;
  pushedAt: string | null;
  delivered: boolean;
  /** Taken off it before it went out. The row stays for the parents, since a phone may still show it. */
  dropped: boolean;
}

type Addressee = Pick<RecipientRecord, 'athleteId' | 'sharedWithParents'>;

/** Starts behind the message `after`. */
export interface Page {
  after?: string;
  limit: number;
}

/** The sender's side. What it reads leaves out athletes who are no longer linked to the sender. */
export interface MessageRepository {
  /** False, and nothing is saved, when the id is taken. */
  add(message: MessageRecord, to: readonly Addressee[]): Promise<boolean>;
  find(id: string): Promise<MessageRecord | undefined>;
  recipients(id: string): Promise<Recipient[]>;
  /** The parents who get a copy, those of dropped recipients included. */
  copiedParentIds(id: string): Promise<string[]>;
  /** Neither of these two has canceled messages. */
  findSent(fromId: string, id: string): Promise<SentMessage | undefined>;
  /** The scheduled ones, soonest first, and then the rest, newest first. */
  listSent(fromId: string, page: Page): Promise<SentMessage[]>;
  /** The ids of scheduled messages whose time has come, oldest first. */
  due(now: string): Promise<string[]>;
  /** Succeeds for a scheduled message that nobody has claimed since `since`. */
  claim(id: string, now: string, since: string): Promise<MessageRecord | undefined>;
  /** Also drops every recipient who isn't listed. */
  finish(id: string, status: 'sent' | 'failed', athleteIds: readonly string[]): Promise<void>;
  /** Drops its recipients and dates it `now`. False once it has been claimed. */
  cancel(id: string, now: string): Promise<boolean>;
  /** Takes each athlete off what that supervisor has scheduled. */
  dropScheduled(pairs: readonly { athleteId: string; supervisorId: string }[]): Promise<void>;
  /** Removes messages that are left with no recipient and no parent's copy. */
  removeUnaddressed(createdBefore: string): Promise<void>;
}
