import { z } from 'zod';
import { emailSchema, idSchema } from './fields';
import { codeSchema } from './link';
import { profileInputSchema } from './profile';
import { displayNameSchema, newPasswordSchema, passwordSchema } from './user';

export const nameChangeSchema = z.object({ displayName: displayNameSchema });

export const passwordChangeSchema = z.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = resetRequestSchema.extend({
  code: codeSchema,
  newPassword: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const deletionSchema = z.object({ password: passwordSchema });

/** Everything held about one person, as lists of records by subject. */
export const accountExportSchema = z.object({
  exportedAt: z.string(),
  data: z.record(z.string(), z.unknown()),
});
export type AccountExport = z.infer<typeof accountExportSchema>;

/** How long an account that has never had a guardian's consent is kept. */
export const CONSENT_WAIT_DAYS = 14;

/** Without an address, the mail goes to the one in the profile. */
export const consentMailSchema = z.object({ guardianEmail: emailSchema.optional() });

export const consentSchema = z.object({
  guardianEmail: z.string().nullable(),
  /** When the code that works now was mailed. Null if none has gone out, or it has expired. */
  mailedAt: z.string().nullable(),
  /** Null for an account that has had consent before, and so keeps its data. */
  erasesAt: z.string().nullable(),
});
export type Consent = z.infer<typeof consentSchema>;

export const newChildSchema = z.object({
  /** Client-made, so that a repeated request makes one child. */
  id: idSchema.optional(),
  displayName: displayNameSchema,
  profile: profileInputSchema.omit({ guardianEmail: true }),
  consent: z.literal(true, "Confirm that you're this child's parent or guardian."),
});
export type NewChild = z.infer<typeof newChildSchema>;

/** The sign-in that the child will use. */
export const handOverSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export type HandOver = z.infer<typeof handOverSchema>;
