import { DAY_KINDS, type DateRange } from '@topoff/core/schemas/day';
import type { MealPlanReport } from '@topoff/core/schemas/mealPlan';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/formatAmounts';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Stack } from '../Stack';
import { StatStrip } from '../StatStrip';
import { Text } from '../Text';
import { ReplacedBanner } from './ReplacedBanner';
import { SwapList } from './SwapList';
import { counted, rangeText } from './wording';

interface Props {
  visible: boolean;
  range: DateRange;
  report: MealPlanReport;
  onConfirm(): unknown;
  onClose(): void;
  onClosed(): void;
}

export function PlanPreviewSheet({ range, report, onConfirm, ...sheet }: Props) {
  const { t } = useTranslation();
  const { athleteCount, assignedDays, replaced, skippedDays, conflicts } = report;
  const dates = rangeText(range);
  // A meal that has left the catalog is missing for everyone, and is nobody's conflict.
  const swaps = conflicts.filter(({ mealName }) => mealName !== null);

  if (athleteCount === 0) {
    return (
      <Sheet
        {...sheet}
        title={t('mealPlans.preview.nothing')}
        subtitle={dates}
        footer={<Button label={t('mealPlans.preview.change')} onPress={sheet.onClose} />}
      >
        <Text color="soft">{t('mealPlans.preview.nothingHint')}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheet}
      title={t('mealPlans.preview.title')}
      subtitle={dates}
      footer={
        <Button
          label={t('mealPlans.preview.confirm', { count: athleteCount })}
          onPress={onConfirm}
        />
      }
    >
      <Stack gap="sm">
        <StatStrip
          stats={DAY_KINDS.map(kind => ({
            label: t(`mealPlans.kindsPlural.${kind}`),
            value: formatNumber(assignedDays[kind]),
          }))}
        />
        <Text variant="caption" color="soft">
          {t('mealPlans.preview.scaled', { count: athleteCount })}
        </Text>
        {replaced.length > 0 && <ReplacedBanner replaced={replaced} />}
        {swaps.length < conflicts.length && (
          <Banner tone="warning" message={t('mealPlans.preview.gone')} />
        )}
        {skippedDays > 0 && (
          <Banner message={t('mealPlans.preview.skipped', counted(skippedDays))} />
        )}
      </Stack>
      <SwapList conflicts={swaps} />
    </Sheet>
  );
}
