import { listOf } from '../schemas/fields';
import {
  assignmentInputSchema,
  mealPlanInputSchema,
  mealPlanReportSchema,
  templateInputSchema,
  templateSchema,
} from '../schemas/mealPlan';
import { defineRoute } from './route';

export const assignMeals = defineRoute({
  method: 'PUT',
  path: '/v1/athletes/:id/days/:date/assignment',
  summary: "Assign a day's meals",
  action: 'assignMeals',
  body: assignmentInputSchema,
});

export const clearMeals = defineRoute({
  method: 'DELETE',
  path: assignMeals.path,
  summary: 'Return a day to the suggestions',
  action: 'assignMeals',
});

export const listTemplates = defineRoute({
  method: 'GET',
  path: '/v1/meal-templates',
  summary: "List one's templates, by name",
  action: 'readTemplates',
  reply: listOf(templateSchema),
});

export const saveTemplate = defineRoute({
  method: 'PUT',
  path: '/v1/meal-templates/:id',
  summary: 'Create or replace a template',
  action: 'editTemplates',
  body: templateInputSchema,
  reply: templateSchema,
});

export const deleteTemplate = defineRoute({
  method: 'DELETE',
  path: saveTemplate.path,
  summary: 'Delete a template. The days that it was assigned to keep their meals',
  action: 'readTemplates',
});

export const previewMealPlan = defineRoute({
  method: 'POST',
  path: '/v1/meal-plans/preview',
  summary: 'Say what assigning templates would do, and save nothing',
  action: 'editTemplates',
  body: mealPlanInputSchema,
  reply: mealPlanReportSchema,
});

export const assignMealPlan = defineRoute({
  ...previewMealPlan,
  path: '/v1/meal-plans',
  summary: 'Assign templates over a range of dates, with a safe swap for each conflict',
});
