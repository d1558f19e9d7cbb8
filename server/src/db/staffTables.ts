import type { Template } from '@topoff/core/schemas/mealPlan';
import type { JSONColumnType } from 'kysely';
import type { EntitlementRecord } from '../store/entitlements';
import type { MessageRecord } from '../store/messages';

interface MealTemplatesTable extends Omit<Template, 'meals'> {
  ownerId: string;
  meals: JSONColumnType<Template['meals']>;
}

export interface StaffTables {
  entitlements: EntitlementRecord;
  mealTemplates: MealTemplatesTable;
  messages: MessageRecord;
}
