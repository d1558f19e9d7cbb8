import { z } from 'zod';
import { namedAthleteSchema } from './audience';

export const teamGoalReportSchema = z.object({
  setCount: z.number(),
  /** By name, each with the refusal that setting it for that athlete alone would have met. */
  refused: z.array(namedAthleteSchema.extend({ code: z.string(), message: z.string() })),
});
export type TeamGoalReport = z.infer<typeof teamGoalReportSchema>;
