import { z } from 'zod';
import { idSchema } from './fields';
import { ROLES } from './user';

/** Without 0, O, 1, I and L, which are read as one another. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;

export const codeSchema = z
  .string()
  .overwrite(typed => typed.replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`),
    `A code has ${CODE_LENGTH} letters and numbers.`,
  );

export const inviteSchema = z.object({ code: z.string(), expiresAt: z.string() });
export type Invite = z.infer<typeof inviteSchema>;

export const childInviteSchema = z.object({ invitee: z.enum(['parent', 'staff']) });

export const codeEntrySchema = z.object({ code: codeSchema });

export const acceptanceSchema = codeEntrySchema.extend({
  /** The child for whom a guardian accepts a staff or team code. */
  athleteId: idSchema.optional(),
});

export const personSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
});
export type Person = z.infer<typeof personSchema>;

export const codePreviewSchema = z.object({
  /** What accepting does: link two people, become a child's guardian, join a team, or help run one. */
  effect: z.enum(['link', 'guardian', 'join_team', 'staff_team']),
  from: personSchema.omit({ id: true }),
  /** Whose data the reader would get to see. */
  athleteName: z.string().nullable(),
  teamName: z.string().nullable(),
  /** What the adult will see and be able to do, a sentence each. */
  shares: z.array(z.string()),
  /** Nothing is shared until the child's guardian approves. */
  needsApproval: z.boolean(),
  /** When not empty, the code is for one of the reader's children: accept with their `athleteId`. */
  children: z.array(personSchema),
});
export type CodePreview = z.infer<typeof codePreviewSchema>;

export const linkSchema = z.object({
  id: z.string(),
  athleteId: z.string(),
  supervisorId: z.string(),
  kind: z.enum(['parent', 'staff']),
  /** Only an active link gives access. An invited one waits for the athlete's or guardian's yes. */
  status: z.enum(['invited', 'active', 'revoked']),
  createdAt: z.string(),
});
export type Link = z.infer<typeof linkSchema>;

/** The link that a code made. A colleague's code makes none that is theirs to see yet. */
export const acceptedSchema = z.union([
  linkSchema.extend({ code: z.string(), teamId: z.string().nullable() }),
  z.object({ kind: z.literal('colleague'), status: z.literal('active'), teamId: z.string() }),
]);
export type Accepted = z.infer<typeof acceptedSchema>;

const linkViewSchema = linkSchema.extend({
  athleteName: z.string(),
  supervisorName: z.string(),
  supervisorRole: z.enum(ROLES),
  /** The teams that the two have in common. Ending the link also leaves those that are `owned`. */
  teams: z.array(z.object({ name: z.string(), owned: z.boolean(), joining: z.boolean() })),
  canApprove: z.boolean(),
  canUnlink: z.boolean(),
});
export type LinkView = z.infer<typeof linkViewSchema>;

export const accessSchema = z.object({
  /** The active links. */
  items: z.array(linkViewSchema),
  /** Links, and teams being joined, that wait for approval. */
  requests: z.array(linkViewSchema),
  /** Staff of the athlete's teams who were turned down or unlinked, and can still be approved. */
  declined: z.array(linkViewSchema),
  /** The athlete's teams. */
  teams: z.array(z.object({ id: z.string(), name: z.string(), ownerName: z.string() })),
});
export type Access = z.infer<typeof accessSchema>;
