import { z } from 'zod';
import { dayRecordSchema } from './day';
import { idSchema } from './fields';
import { goalSchema } from './goal';
import { savedFoodSchema } from './logs';
import { athleteSchema, planBasisSchema } from './profile';
import { userSchema } from './user';

/** The part of an athlete's journal that belongs to no one day. */
export const athleteFileSchema = z.object({
  athlete: athleteSchema,
  /** Oldest first, and never empty. */
  bases: z.array(planBasisSchema),
  goals: z.array(goalSchema),
  savedFoods: z.array(savedFoodSchema),
});
export type AthleteFile = z.infer<typeof athleteFileSchema>;

export const syncRequestSchema = z.object({
  /** The last cursor received for each journal that the phone holds. */
  cursors: z.array(z.object({ athleteId: idSchema, cursor: z.string().max(100) })).max(100),
});

const journalUpdateSchema = z.object({
  athleteId: z.string(),
  cursor: z.string(),
  /** More days are waiting: ask again with the new cursor. */
  more: z.boolean(),
  /** The cursor was not one of this database's, as after a restore: drop the days held so far. */
  restart: z.boolean(),
  /** Null when unchanged. */
  file: athleteFileSchema.nullable(),
  /** Each replaces the phone's copy of that day whole. */
  days: z.array(dayRecordSchema),
});
export type JournalUpdate = z.infer<typeof journalUpdateSchema>;

/** Each changes whenever what it stands for does, and whenever the one before it does. */
const staffStampsSchema = z.object({
  /** Links, codes, teams, sent messages, templates and entitlements. */
  account: z.string(),
  /** Anything read from the followed athletes' journals. */
  journals: z.string(),
  roster: z.string(),
});
export type StaffStamps = z.infer<typeof staffStampsSchema>;

export const syncReplySchema = z.object({
  user: userSchema,
  /** Grows when the user's links, teams, messages, templates or entitlements change. */
  accountRev: z.number(),
  catalogVersion: z.string(),
  /** The journals that this phone should hold: an athlete's own, or a parent's children's. */
  athleteIds: z.array(z.string()),
  /** Only those that changed. */
  journals: z.array(journalUpdateSchema),
  /** An ISO instant, by which a phone can tell that its own clock has gone back. */
  serverTime: z.string().optional(),
  /** For staff, who hold no journals. */
  stamps: staffStampsSchema.optional(),
});
export type SyncReply = z.infer<typeof syncReplySchema>;
