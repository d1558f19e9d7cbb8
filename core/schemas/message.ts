import { z } from 'zod';
import { audienceSchema, namedAthleteSchema } from './audience';
import { idSchema, instantSchema, listOf, text } from './fields';
import { ROLES } from './user';

export const MAX_TITLE_LENGTH = 60;
export const MAX_BODY_LENGTH = 240;

export const messageInputSchema = z.object({
  id: idSchema,
  audience: audienceSchema,
  title: text('The title', MAX_TITLE_LENGTH),
  body: text('The message', MAX_BODY_LENGTH),
  /** Now if left out. */
  sendAt: instantSchema.optional(),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

const messageTextSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  sendAt: z.string(),
});
export type MessageText = z.infer<typeof messageTextSchema>;

/** A message as its sender sees it. Athletes who have unlinked since are left out. */
const sentMessageSchema = messageTextSchema.extend({
  /** It has `failed` when none of its recipients was still linked when its time came. */
  status: z.enum(['scheduled', 'sent', 'failed']),
  teamName: z.string().nullable(),
  /** The first few, in alphabetical order. */
  recipientNames: z.array(z.string()),
  recipientCount: z.number(),
  deliveredCount: z.number(),
});
export type SentMessage = z.infer<typeof sentMessageSchema>;

const recipientSchema = namedAthleteSchema.extend({
  /** It is `delivered` once a device has confirmed showing it. The inbox has it either way. */
  delivery: z.enum(['delivered', 'not_delivered']),
  read: z.boolean(),
  /** A minor's linked parents can read what staff send. */
  sharedWithParents: z.boolean(),
});
export type Recipient = z.infer<typeof recipientSchema>;
export type Delivery = Recipient['delivery'];

export const messageReportSchema = sentMessageSchema.extend({
  recipients: z.array(recipientSchema),
});
export type MessageReport = z.infer<typeof messageReportSchema>;

const inboxMessageSchema = messageTextSchema.extend({
  /** Null once the sender's account is gone. */
  fromName: z.string().nullable(),
  fromRole: z.enum(ROLES),
  read: z.boolean(),
  /** On a parent's copy, the children whom it was sent to. Otherwise empty. */
  copyOf: z.array(namedAthleteSchema),
  /** On a parent's copy: it never reached the child's inbox, but their phone may have shown it. */
  canceled: z.boolean(),
});
export type InboxMessage = z.infer<typeof inboxMessageSchema>;

export const pageQuerySchema = z.object({
  /** The `next` of the page before. */
  after: idSchema.optional(),
});

/** Newest first, below any scheduled ones, which are soonest first. `next` is null on the last page. */
const pageOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({ next: z.string().nullable() });

export const sentPageSchema = pageOf(sentMessageSchema);

export const inboxSchema = pageOf(inboxMessageSchema).extend({
  /** Over all pages. */
  unread: z.number(),
  /** Scheduled messages, soonest first. They are for the phone's local triggers, not for the list. */
  upcoming: z.array(messageTextSchema),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const MAX_MESSAGE_IDS = 500;

export const messageIdsSchema = z.object({ ids: z.array(idSchema).min(1).max(MAX_MESSAGE_IDS) });
