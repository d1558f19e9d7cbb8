import { sumBy } from '@topoff/core/numbers';
import type { MealPlanReport } from '@topoff/core/schemas/mealPlan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { namesText } from '../audience/wording';
import { Banner } from '../Banner';
import { counted } from './wording';

const NAMED_AT_ONCE = 6;

/** Whose assigned days a plan would overwrite. */
export function ReplacedBanner({ replaced }: Pick<MealPlanReport, 'replaced'>) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);
  const names = replaced.map(({ displayName }) => displayName);
  const whole = opened || names.length <= NAMED_AT_ONCE;
  return (
    <Banner
      tone="warning"
      title={t('mealPlans.preview.replaces', counted(sumBy(replaced, ({ days }) => days)))}
      message={t('mealPlans.preview.replacesFor', {
        names: whole ? names.join(', ') : namesText(names),
      })}
      action={
        whole
          ? undefined
          : { label: t('mealPlans.preview.showWho'), onPress: () => setOpened(true) }
      }
    />
  );
}
