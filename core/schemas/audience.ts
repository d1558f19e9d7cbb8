import { z } from 'zod';
import { idSchema } from './fields';

const MAX_AUDIENCE = 1000;

/** Whom something is for: chosen athletes, or the members of a team whom the actor is linked to. */
export const audienceSchema = z
  .object({
    athleteIds: z
      .array(idSchema)
      .max(MAX_AUDIENCE, `Pick at most ${MAX_AUDIENCE} athletes at a time.`)
      .optional(),
    teamId: idSchema.optional(),
  })
  .refine(({ athleteIds }) => athleteIds?.length !== 0, 'Pick at least one athlete.')
  .refine(
    ({ athleteIds, teamId }) => (athleteIds === undefined) !== (teamId === undefined),
    'Pick either athletes or a team.',
  );
export type Audience = z.infer<typeof audienceSchema>;

export const namedAthleteSchema = z.object({ athleteId: z.string(), displayName: z.string() });
export type NamedAthlete = z.infer<typeof namedAthleteSchema>;
