import { z } from 'zod';
import { idSchema, text } from './fields';
import { personSchema } from './link';
import {
  occurrenceSchema,
  workoutInputSchema,
  workoutPatchSchema,
  workoutScopeSchema,
} from './workout';

export const teamInputSchema = z.object({ name: text('The team name', 60) });

/** With a client-made `id`, a repeated request makes one team. */
export const newTeamSchema = teamInputSchema.extend({ id: idSchema.optional() });
export type NewTeam = z.infer<typeof newTeamSchema>;

export const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  /** The join code. Both are null once it has expired. */
  code: z.string().nullable(),
  codeExpiresAt: z.string().nullable(),
  /** The members whom the reader may see, by name. */
  members: z.array(personSchema),
  /** The members who haven't approved the reader, or are locked. */
  hiddenCount: z.number(),
  /** Children whose guardian has yet to approve their joining. */
  joiningCount: z.number(),
  /** The owner first, each with the number of members whom they may see. */
  staff: z.array(personSchema.extend({ approvedCount: z.number() })),
  /** False when the team can only be read, left, handed on or deleted. */
  entitled: z.boolean(),
  nextWorkout: occurrenceSchema.nullable(),
});
export type Team = z.infer<typeof teamSchema>;

export const TEAM_HISTORY_DAYS = 90;

export const teamDetailSchema = teamSchema.extend({
  /** From `TEAM_HISTORY_DAYS` before the members' today on, in time order. */
  workouts: z.array(occurrenceSchema),
});
export type TeamDetail = z.infer<typeof teamDetailSchema>;

// Staff write while online, so these carry none of an outbox's fields.
export const teamWorkoutInputSchema = workoutInputSchema.omit({ madeOn: true });
export const teamWorkoutPatchSchema = workoutPatchSchema.omit({ madeOn: true, editId: true });
export const teamWorkoutScopeSchema = workoutScopeSchema.omit({ madeOn: true });

const memberClashSchema = z.object({
  athleteId: z.string(),
  displayName: z.string(),
  date: z.string(),
  /** The workout that the member already has. */
  type: z.string(),
  startTime: z.string(),
});

export const teamScheduleSchema = z.object({
  workouts: z.array(occurrenceSchema),
  /** Members who get no copy on a date, by date and name. */
  clashes: z.array(memberClashSchema),
});
export type TeamSchedule = z.infer<typeof teamScheduleSchema>;

export const teamSchedulePreviewSchema = teamScheduleSchema.extend({
  /** Dates on which the team itself already trains then. Saving is refused while there are any. */
  teamClashDates: z.array(z.string()),
});
export type TeamSchedulePreview = z.infer<typeof teamSchedulePreviewSchema>;

export const attendanceSchema = z.object({
  workout: occurrenceSchema,
  /** `left_out` is a member who had a clash, or joined after the workout. */
  members: z.array(personSchema.extend({ status: z.enum(['going', 'excused', 'left_out']) })),
});
export type Attendance = z.infer<typeof attendanceSchema>;
