import type { WithheldMeal } from '@topoff/core/food/menu';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { problemsText } from './wording';

/** Names the assigned meals that are not offered, and why. */
export function WithheldBanner({ withheld }: { withheld: readonly WithheldMeal[] }) {
  const { t } = useTranslation();
  if (withheld.length === 0) return null;
  const lines = withheld.map(({ name, problems }) =>
    t('meals.withheld.line', {
      name: name ?? t('meals.withheld.unnamed'),
      problems: problemsText(problems),
    }),
  );
  return <Banner tone="warning" title={t('meals.withheld.title')} message={lines.join('\n')} />;
}
