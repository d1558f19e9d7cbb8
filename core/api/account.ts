import {
  accountExportSchema,
  deletionSchema,
  nameChangeSchema,
  passwordChangeSchema,
  passwordResetSchema,
  resetRequestSchema,
} from '../schemas/account';
import { sessionSchema } from '../schemas/user';
import { defineRoute } from './route';

export const changeName = defineRoute({
  method: 'PATCH',
  path: '/v1/me',
  summary: "Change one's name",
  action: 'useOwnAccount',
  body: nameChangeSchema,
});

export const changePassword = defineRoute({
  method: 'PUT',
  path: '/v1/me/password',
  summary: 'Change the password and end every other session',
  action: 'useOwnAccount',
  body: passwordChangeSchema,
});

export const requestPasswordReset = defineRoute({
  method: 'POST',
  path: '/v1/auth/forgot-password',
  summary: 'Mail a reset code, if the address has an account',
  action: 'public',
  body: resetRequestSchema,
});

export const resetPassword = defineRoute({
  method: 'POST',
  path: '/v1/auth/reset-password',
  summary: 'Set a new password with a mailed code, end every session and sign in',
  action: 'public',
  body: passwordResetSchema,
  reply: sessionSchema,
});

export const signOutEverywhere = defineRoute({
  method: 'POST',
  path: '/v1/auth/sign-out-everywhere',
  summary: 'End every session, this one included',
  action: 'useOwnAccount',
});

export const exportAccount = defineRoute({
  method: 'GET',
  path: '/v1/me/export',
  summary: 'Export everything held about oneself',
  action: 'useOwnAccount',
  reply: accountExportSchema,
});

export const deleteAccount = defineRoute({
  method: 'DELETE',
  path: changeName.path,
  summary: 'Delete the account and erase its data',
  action: 'useOwnAccount',
  body: deletionSchema,
});
