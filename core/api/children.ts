import {
  accountExportSchema,
  consentMailSchema,
  consentSchema,
  deletionSchema,
  handOverSchema,
  nameChangeSchema,
  newChildSchema,
} from '../schemas/account';
import { athleteSchema } from '../schemas/profile';
import { defineRoute } from './route';

export const getConsent = defineRoute({
  method: 'GET',
  path: '/v1/athletes/:id/consent',
  summary: "Where the request for a guardian's consent stands",
  action: 'askConsent',
  reply: consentSchema,
});

export const sendConsentMail = defineRoute({
  method: 'POST',
  path: '/v1/athletes/:id/consent/mail',
  summary: 'Send the consent mail again, or to another address',
  action: 'askConsent',
  body: consentMailSchema,
  reply: consentSchema,
});

export const addChild = defineRoute({
  method: 'POST',
  path: '/v1/children',
  summary: 'Create and consent for a child with no sign-in',
  action: 'addChild',
  body: newChildSchema,
  reply: athleteSchema,
  creates: true,
});

export const handOverChild = defineRoute({
  method: 'POST',
  path: '/v1/athletes/:id/account',
  summary: "Make a child's profile their own account, with all its history",
  action: 'actAsGuardian',
  body: handOverSchema,
});

export const renameChild = defineRoute({
  method: 'PATCH',
  path: handOverChild.path,
  summary: "Change a child's name",
  action: 'actAsGuardian',
  body: nameChangeSchema,
});

export const deleteChild = defineRoute({
  method: 'DELETE',
  path: handOverChild.path,
  summary: "Delete a child's account, with the guardian's own password",
  action: 'actAsGuardian',
  body: deletionSchema,
});

export const exportChild = defineRoute({
  method: 'GET',
  path: '/v1/athletes/:id/account/export',
  summary: 'Export everything held about a child',
  action: 'actAsGuardian',
  reply: accountExportSchema,
});
