import { dayTargets } from '@topoff/core/plan/dayTargets';
import { sweatRateOf } from '@topoff/core/plan/sweatRate';
import type { PlanFacts } from '@topoff/core/schemas/profile';
import type { SweatTest } from '@topoff/core/schemas/sweatTest';
import type { Units } from '@topoff/core/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGlasses, formatVolume } from '../../i18n/formatAmounts';
import { ConfirmSheet } from '../ConfirmSheet';
import { LeadCard } from '../LeadCard';
import { ChangeLine } from '../schedule/ChangeLine';
import { capText, plannedAmount } from './wording';

interface Props {
  test: SweatTest;
  facts: PlanFacts;
  today: string;
  units: Units;
  visible: boolean;
  onConfirm(): unknown;
  onClose(): void;
}

export function SweatResultSheet({ test, facts, today, units, ...sheet }: Props) {
  const { t } = useTranslation();
  const rate = sweatRateOf(test);
  // Accepting changes the facts while the sheet is still sliding away.
  const [rateBefore] = useState(facts.sweatMlPerHour);
  const workouts = [{ durationMin: test.durationMin, intensity: 'moderate' } as const];
  const glassesAt = (sweatMlPerHour: number | null) =>
    formatGlasses(dayTargets({ ...facts, sweatMlPerHour }, today, workouts).waterGlasses);

  return (
    <ConfirmSheet
      {...sheet}
      title={t('routine.sweat.result', { amount: formatVolume(rate, units) })}
      message={capText(rate, units)}
      confirmLabel={t('routine.sweat.accept')}
      cancelLabel={t('common.notNow')}
    >
      <LeadCard eyebrow={t('routine.sweat.changes')}>
        <ChangeLine
          label={t('routine.sweat.eachHour')}
          before={plannedAmount(rateBefore, units)}
          after={plannedAmount(rate, units)}
        />
        <ChangeLine
          label={t('routine.sweat.thatDay')}
          before={glassesAt(rateBefore)}
          after={glassesAt(rate)}
        />
      </LeadCard>
    </ConfirmSheet>
  );
}
