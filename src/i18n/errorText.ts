import { Refusal } from '@topoff/core/refusal';
import { t } from './i18n';

/** Words for any failure. Only a refusal is written for people; other messages are never shown. */
export function errorText(error: unknown): string {
  if (!(error instanceof Refusal)) return t('common.apology');
  // Passed as a value, so that braces in a quoted name are not read as a template.
  return t(`refusals.${error.code}`, { defaultValue: '{{message}}', message: error.message });
}
