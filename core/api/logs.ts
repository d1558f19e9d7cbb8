import { z } from 'zod';
import { queuedFields } from '../schemas/fields';
import {
  drinkLogInputSchema,
  drinkLogPatchSchema,
  drinkLogSchema,
  foodLogInputSchema,
  foodLogPatchSchema,
  foodLogSchema,
  savedFoodSchema,
} from '../schemas/logs';
import { defineRoute } from './route';

export const addFoodLog = defineRoute({
  method: 'POST',
  path: '/v1/athletes/:id/food-logs',
  summary: 'Log food',
  action: 'log',
  body: foodLogInputSchema,
  reply: foodLogSchema,
  creates: true,
});

export const editFoodLog = defineRoute({
  method: 'PATCH',
  path: '/v1/athletes/:id/food-logs/:itemId',
  summary: 'Change a food log',
  action: 'log',
  body: foodLogPatchSchema,
  reply: foodLogSchema,
});

export const deleteFoodLog = defineRoute({
  method: 'DELETE',
  path: editFoodLog.path,
  summary: 'Delete a food log',
  action: 'log',
});

export const addDrinkLog = defineRoute({
  method: 'POST',
  path: '/v1/athletes/:id/drink-logs',
  summary: 'Log a drink',
  action: 'log',
  body: drinkLogInputSchema,
  reply: drinkLogSchema,
  creates: true,
});

export const editDrinkLog = defineRoute({
  method: 'PATCH',
  path: '/v1/athletes/:id/drink-logs/:itemId',
  summary: 'Change a drink log',
  action: 'log',
  body: drinkLogPatchSchema,
  reply: drinkLogSchema,
});

export const deleteDrinkLog = defineRoute({
  method: 'DELETE',
  path: editDrinkLog.path,
  summary: 'Delete a drink log',
  action: 'log',
});

export const saveFood = defineRoute({
  method: 'POST',
  path: '/v1/athletes/:id/saved-foods',
  summary: "Create or replace one of the athlete's own foods or meals",
  action: 'log',
  body: z.object({ food: savedFoodSchema, editId: queuedFields.editId }),
});

export const deleteSavedFood = defineRoute({
  method: 'DELETE',
  path: '/v1/athletes/:id/saved-foods/:itemId',
  summary: 'Delete a saved food or meal',
  action: 'log',
});
