import { z } from 'zod';
import { attentionSchema } from './attention';
import { namedAthleteSchema } from './audience';
import { coverageSchema } from './billing';
import { listOf } from './fields';
import { workoutDetailsSchema } from './workout';

const rosterRowSchema = namedAthleteSchema.extend({
  linkId: z.string(),
  /** Among the reader's teams. */
  teamIds: z.array(z.string()),
  minor: z.boolean(),
  managed: z.boolean(),
  locked: z.boolean(),
  // The rest is 0 or null while the account is locked.
  kcalPct: z.number(),
  waterPct: z.number(),
  lastLogAt: z.string().nullable(),
  sport: z.string().nullable(),
  age: z.number().nullable(),
  /** The athlete's today. */
  date: z.string().nullable(),
  /** The next to start, today or tomorrow. */
  nextWorkout: workoutDetailsSchema
    .pick({ date: true, startTime: true, type: true, game: true })
    .nullable(),
  attention: attentionSchema.nullable(),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

/** The rows are in order of name. */
export const rosterSchema = listOf(rosterRowSchema).extend({
  teams: z.array(z.object({ id: z.string(), name: z.string() })),
  coverage: coverageSchema,
});
export type Roster = z.infer<typeof rosterSchema>;
