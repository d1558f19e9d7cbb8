import { z } from 'zod';
import {
  attendanceSchema,
  teamSchedulePreviewSchema,
  teamScheduleSchema,
  teamWorkoutInputSchema,
  teamWorkoutPatchSchema,
  teamWorkoutScopeSchema,
} from '../schemas/team';
import { defineRoute } from './route';

export const addTeamWorkout = defineRoute({
  method: 'POST',
  path: '/v1/teams/:id/workouts',
  summary: 'Schedule a workout, or a repeating one, for every member',
  action: 'runTeams',
  body: teamWorkoutInputSchema,
  reply: teamScheduleSchema,
  creates: true,
});

export const previewTeamWorkout = defineRoute({
  method: 'POST',
  path: '/v1/teams/:id/workouts/preview',
  summary: "List a new workout's dates and clashes, saving nothing",
  action: 'runTeams',
  body: teamWorkoutInputSchema,
  reply: teamSchedulePreviewSchema,
});

export const getTeamWorkout = defineRoute({
  method: 'GET',
  path: '/v1/teams/:id/workouts/:itemId',
  summary: 'Read a team workout and who is going',
  action: 'readTeams',
  reply: attendanceSchema,
});

export const editTeamWorkout = defineRoute({
  method: 'PATCH',
  path: getTeamWorkout.path,
  summary: 'Change a team workout for every member',
  action: 'runTeams',
  body: teamWorkoutPatchSchema,
  reply: teamScheduleSchema,
});

export const previewTeamWorkoutEdit = defineRoute({
  method: 'POST',
  path: '/v1/teams/:id/workouts/:itemId/preview',
  summary: "List a change's dates and clashes, saving nothing",
  action: 'runTeams',
  body: teamWorkoutPatchSchema,
  reply: teamSchedulePreviewSchema,
});

export const cancelTeamWorkout = defineRoute({
  method: 'DELETE',
  path: getTeamWorkout.path,
  summary: 'Cancel a team workout for every member',
  action: 'readTeams',
  query: teamWorkoutScopeSchema,
});

export const setExcused = defineRoute({
  method: 'PUT',
  path: '/v1/teams/:id/workouts/:itemId/members/:athleteId',
  summary: 'Excuse a member from one workout, or put it back on their schedule',
  action: 'runTeams',
  body: z.object({ excused: z.boolean() }),
  reply: attendanceSchema,
});
