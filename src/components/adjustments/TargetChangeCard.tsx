import { sumBy } from '@topoff/core/numbers';
import { fatShareOf } from '@topoff/core/plan/adjustments';
import { dayTargets } from '@topoff/core/plan/dayTargets';
import type { SampleDay } from '@topoff/core/plan/sampleDay';
import type { DayTargets } from '@topoff/core/schemas/day';
import type { Adjustments, PlanFacts } from '@topoff/core/schemas/profile';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatGlasses,
  formatGrams,
  formatKcal,
  formatNumber,
  formatPercent,
} from '../../i18n/formatAmounts';
import { formatDay, formatDuration } from '../../i18n/formatDates';
import { LeadCard } from '../LeadCard';
import { Row } from '../Row';
import { ChangeLine } from '../schedule/ChangeLine';

interface Props {
  facts: PlanFacts;
  adjustments: Adjustments;
  sample: SampleDay;
  today: string;
}

const LINES = [
  { label: 'common.nutrients.kcal', figure: 'kcal', format: formatKcal },
  { label: 'common.nutrients.carbG', figure: 'carbG', format: formatGrams },
  { label: 'common.nutrients.water', figure: 'waterGlasses', format: formatGlasses },
  { label: 'common.nutrients.proteinG', figure: 'proteinG', format: formatGrams },
  { label: 'adjustments.fatShare', figure: 'fatPct', format: formatPercent },
  { label: 'common.nutrients.fatG', figure: 'fatG', format: formatGrams },
] as const;

const figuresOf = (targets: DayTargets) => ({
  ...targets,
  fatPct: Math.round(100 * fatShareOf(targets)),
});

/** One day's targets as they are now, and as these adjustments would make them. */
export function TargetChangeCard({ facts, adjustments, sample: { date, workouts }, today }: Props) {
  const { t } = useTranslation();
  const before = figuresOf(dayTargets(facts, date ?? today, workouts));
  const after = figuresOf(dayTargets({ ...facts, adjustments }, date ?? today, workouts));
  const minutes = sumBy(workouts, workout => workout.durationMin);
  const eyebrow = t('adjustments.sample', {
    day: date ? formatDay(date, today) : t('adjustments.example'),
    training:
      minutes > 0
        ? t('adjustments.training', { duration: formatDuration(minutes) })
        : t('adjustments.noTraining'),
  });
  return (
    <LeadCard eyebrow={eyebrow}>
      <Row wrap align="flex-start">
        {LINES.map(({ label, figure, format }) => (
          <View key={figure} style={styles.cell}>
            <ChangeLine
              label={t(label)}
              before={before[figure] === after[figure] ? undefined : formatNumber(before[figure])}
              after={format(after[figure])}
            />
          </View>
        ))}
      </Row>
    </LeadCard>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: '48%', maxWidth: '100%' } });
