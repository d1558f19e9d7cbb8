import { t } from '../../i18n/i18n';

/** "Maya", "Maya and Sam", or "Maya and 12 others". */
export function namesText(names: readonly string[], total = names.length): string {
  const [first = '', second = ''] = names;
  if (total < 2) return first;
  return total === 2
    ? t('messages.audience.two', { first, second })
    : t('messages.audience.many', { first, count: total - 1 });
}
