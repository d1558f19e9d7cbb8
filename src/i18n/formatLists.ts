import type { Content } from '@topoff/core/schemas/catalog';
import { t } from './i18n';

/** "Coach · Sharks", leaving out whatever is missing. */
export const formatFacts = (facts: readonly (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

/** "milk, tree nuts", for the middle of a sentence. */
export const formatContents = (contents: readonly Content[]): string =>
  contents.map(content => t(`common.allergens.${content}`).toLowerCase()).join(', ');
