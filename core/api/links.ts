import {
  acceptanceSchema,
  acceptedSchema,
  accessSchema,
  childInviteSchema,
  codeEntrySchema,
  codePreviewSchema,
  inviteSchema,
} from '../schemas/link';
import { defineRoute } from './route';

export const createInvite = defineRoute({
  method: 'POST',
  path: '/v1/links/invites',
  summary: 'Make a personal code, which works once',
  action: 'useOwnAccount',
  reply: inviteSchema,
  creates: true,
});

export const currentInvite = defineRoute({
  method: 'PUT',
  path: '/v1/links/invites/current',
  summary: "Get one's newest unused personal code, making one if none has a day left",
  action: 'useOwnAccount',
  reply: inviteSchema,
});

export const withdrawInvites = defineRoute({
  method: 'DELETE',
  path: createInvite.path,
  summary: "Cancel one's unused personal codes",
  action: 'useOwnAccount',
});

export const createChildInvite = defineRoute({
  method: 'POST',
  path: '/v1/athletes/:id/invites',
  summary: "Make a code that links another parent, or a coach or dietitian, to a guardian's child",
  action: 'actAsGuardian',
  body: childInviteSchema,
  reply: inviteSchema,
  creates: true,
});

export const withdrawChildInvites = defineRoute({
  method: 'DELETE',
  path: createChildInvite.path,
  summary: "Cancel every unused code that leads to a guardian's child, whoever made it",
  action: 'actAsGuardian',
});

export const previewCode = defineRoute({
  method: 'POST',
  path: '/v1/links/preview',
  summary: 'See who is asking and what will be shared',
  action: 'useOwnAccount',
  body: codeEntrySchema,
  reply: codePreviewSchema,
});

export const acceptCode = defineRoute({
  method: 'POST',
  path: '/v1/links/accept',
  summary: 'Accept a code of any kind',
  action: 'useOwnAccount',
  body: acceptanceSchema,
  reply: acceptedSchema,
});

export const listLinks = defineRoute({
  method: 'GET',
  path: '/v1/links',
  summary:
    "List one's links and what waits for approval, a guardian's children's requests included",
  action: 'useOwnAccount',
  reply: accessSchema,
});

export const getAthleteAccess = defineRoute({
  method: 'GET',
  path: '/v1/athletes/:id/links',
  summary: 'List who has access to an athlete, and who asks for it',
  action: 'manageAccess',
  reply: accessSchema,
});

export const approveLink = defineRoute({
  method: 'POST',
  path: '/v1/links/:id/approve',
  summary: "Approve a link, and a child's joining of that person's teams",
  action: 'useOwnAccount',
});

export const declineLink = defineRoute({
  method: 'POST',
  path: '/v1/links/:id/decline',
  summary: 'Turn down or withdraw a request, leaving access that was already given',
  action: 'useOwnAccount',
});

export const unlink = defineRoute({
  method: 'DELETE',
  path: '/v1/links/:id',
  summary: 'End a link',
  action: 'useOwnAccount',
});

export const leaveTeam = defineRoute({
  method: 'DELETE',
  path: '/v1/athletes/:id/teams/:teamId',
  summary: 'Leave a team',
  action: 'manageAccess',
});
