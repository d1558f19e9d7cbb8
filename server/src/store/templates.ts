import type { Template } from '@topoff/core/schemas/mealPlan';

export interface TemplateRepository {
  /** By name. */
  list(ownerId: string): Promise<Template[]>;
  /** Replaces the owner's template of that id. */
  save(ownerId: string, template: Template): Promise<void>;
  remove(ownerId: string, id: string): Promise<void>;
}
