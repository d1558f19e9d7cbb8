import type { Content } from '@topoff/core/schemas/catalog';
import { t } from './i18n';

/** "Coach · Sharks", leaving out whatever is missing. */
export const formatFacts = (facts: readonly (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

/** "Maya, Leo and Sam". Hermes has no Intl.ListFormat. */
export function formatList(words: readonly string[]): string {
  const others = words.slice(0, -1).join(', ');
  const last = words.at(-1) ?? '';
  return others ? t('common.list', { others, last }) : last;
}

/** "milk, eggs and tree nuts", for the middle of a sentence. */
export const formatContents = (contents: readonly Content[]): string =>
  formatList(contents.map(content => t(`common.allergens.${content}`).toLowerCase()));
