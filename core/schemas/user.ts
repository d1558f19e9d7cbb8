import { z } from 'zod';
import { emailSchema, text } from './fields';

export const ROLES = ['athlete', 'parent', 'coach', 'dietitian'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  displayName: z.string(),
  email: z.string(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const displayNameSchema = text('The name', 60);

export const passwordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(200, 'A password can have at most 200 characters.');

export const newPasswordSchema = passwordSchema.min(8, 'A password needs at least 8 characters.');

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  role: z.enum(ROLES),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
