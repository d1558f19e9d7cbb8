import { z } from 'zod';

export const rosterRowSchema = z.object({
  athleteId: z.string(),
  displayName: z.string(),
  kcalPct: z.number(),
  waterPct: z.number(),
  lastLogAt: z.string().nullable(),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;
