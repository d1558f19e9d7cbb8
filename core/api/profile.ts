import { z } from 'zod';
import {
  adjustmentsSchema,
  athleteSchema,
  profileInputSchema,
  profilePatchSchema,
} from '../schemas/profile';
import { sweatTestSchema } from '../schemas/sweatTest';
import { defineRoute } from './route';

const path = '/v1/athletes/:id/profile';

export const getProfile = defineRoute({
  method: 'GET',
  path,
  summary: "Read an athlete's profile",
  action: 'viewAthlete',
  reply: athleteSchema,
});

export const saveProfile = defineRoute({
  method: 'PUT',
  path,
  summary: 'Create or replace a profile',
  action: 'editProfile',
  body: profileInputSchema,
  reply: athleteSchema,
});

export const editProfile = defineRoute({
  method: 'PATCH',
  path,
  summary: 'Change part of a profile',
  action: 'editProfile',
  body: profilePatchSchema,
  reply: athleteSchema,
});

export const setAdjustments = defineRoute({
  method: 'PUT',
  path: '/v1/athletes/:id/adjustments',
  summary: 'Adjust the targets from today on, or return to the defaults with null',
  action: 'adjustTargets',
  body: z.object({ adjustments: adjustmentsSchema.nullable() }),
  reply: athleteSchema,
});

export const acceptSweatTest = defineRoute({
  method: 'PUT',
  path: '/v1/athletes/:id/sweat-rate',
  summary:
    'Plan water from a sweat test, whose weights are not kept, or from the default with null',
  action: 'enterSweatTest',
  body: z.object({ test: sweatTestSchema.nullable() }),
  reply: athleteSchema,
});
