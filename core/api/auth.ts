import { sessionSchema, signInSchema, signUpSchema } from '../schemas/user';
import { defineRoute } from './route';

export const signUp = defineRoute({
  method: 'POST',
  path: '/v1/auth/sign-up',
  summary: 'Create an account',
  action: 'public',
  body: signUpSchema,
  reply: sessionSchema,
  creates: true,
});

export const signIn = defineRoute({
  method: 'POST',
  path: '/v1/auth/sign-in',
  summary: 'Sign in',
  action: 'public',
  body: signInSchema,
  reply: sessionSchema,
});

export const signOut = defineRoute({
  method: 'POST',
  path: '/v1/auth/sign-out',
  summary: 'End this session',
  action: 'useOwnAccount',
});
