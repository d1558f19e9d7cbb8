import { z } from 'zod';
import { idSchema, listOf } from '../schemas/fields';
import { inviteSchema } from '../schemas/link';
import { newTeamSchema, teamDetailSchema, teamInputSchema, teamSchema } from '../schemas/team';
import { defineRoute } from './route';

// Whatever ends or hands on access needs only `readTeams`, so that it outlives an entitlement.

export const listTeams = defineRoute({
  method: 'GET',
  path: '/v1/teams',
  summary: 'List the teams that one owns or helps to run',
  action: 'readTeams',
  reply: listOf(teamSchema),
});

export const createTeam = defineRoute({
  method: 'POST',
  path: listTeams.path,
  summary: 'Create a team',
  action: 'runTeams',
  body: newTeamSchema,
  reply: teamDetailSchema,
  creates: true,
});

export const getTeam = defineRoute({
  method: 'GET',
  path: '/v1/teams/:id',
  summary: 'Read a team with its people and coming workouts',
  action: 'readTeams',
  reply: teamDetailSchema,
});

export const renameTeam = defineRoute({
  method: 'PATCH',
  path: getTeam.path,
  summary: 'Rename a team',
  action: 'runTeams',
  body: teamInputSchema,
});

export const deleteTeam = defineRoute({
  method: 'DELETE',
  path: getTeam.path,
  summary: 'Delete a team',
  action: 'readTeams',
});

export const renewTeamCode = defineRoute({
  method: 'POST',
  path: '/v1/teams/:id/code',
  summary: 'Replace the join code',
  action: 'readTeams',
  reply: inviteSchema,
});

export const removeMember = defineRoute({
  method: 'DELETE',
  path: '/v1/teams/:id/members/:athleteId',
  summary: 'Remove a member',
  action: 'readTeams',
});

export const removeHiddenMembers = defineRoute({
  method: 'DELETE',
  path: '/v1/teams/:id/hidden-members',
  summary: "Remove the members whom the owner can't see, and so can't name",
  action: 'readTeams',
});

export const inviteColleague = defineRoute({
  method: 'POST',
  path: '/v1/teams/:id/staff/invites',
  summary: 'Make a code with which one coach or dietitian joins the staff',
  action: 'runTeams',
  reply: inviteSchema,
  creates: true,
});

export const listColleagueInvites = defineRoute({
  method: 'GET',
  path: inviteColleague.path,
  summary: 'List the staff codes that still work, the oldest first',
  action: 'readTeams',
  reply: listOf(inviteSchema),
});

export const withdrawColleagueInvites = defineRoute({
  method: 'DELETE',
  path: inviteColleague.path,
  summary: 'Cancel the staff codes that nobody has used',
  action: 'readTeams',
});

export const removeColleague = defineRoute({
  method: 'DELETE',
  path: '/v1/teams/:id/staff/:userId',
  summary: 'Remove a colleague, or leave the staff',
  action: 'readTeams',
});

export const handOnTeam = defineRoute({
  method: 'PUT',
  path: '/v1/teams/:id/owner',
  summary: 'Make a colleague the owner',
  action: 'readTeams',
  body: z.object({ userId: idSchema }),
});
