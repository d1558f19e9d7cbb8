import { acceptSweatTest } from '@topoff/core/api/profile';
import type { Athlete } from '@topoff/core/schemas/profile';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { LeadCard } from '../../components/LeadCard';
import { capText, plannedAmount } from '../../components/routine/wording';
import { useSheet } from '../../components/useSheet';
import { useApiMutation } from '../../state/useApi';
import { usePermissions } from '../../state/usePermissions';
import { useUnits } from '../../state/usePreferences';

export function SweatRateSection({ athlete }: { athlete: Athlete }) {
  const { t } = useTranslation();
  const units = useUnits();
  const { userId: id, sweatMlPerHour: rate } = athlete;
  const { can } = usePermissions({ athleteId: id });
  const { run } = useApiMutation(acceptSweatTest);
  const question = useSheet();
  const source =
    rate === null
      ? [t('routine.sweat.standard')]
      : [t('routine.sweat.measured'), capText(rate, units)];

  return (
    <LeadCard
      eyebrow={t('routine.sweat.current')}
      title={t('routine.sweat.perHour', { amount: plannedAmount(rate, units) })}
      message={source.filter(Boolean).join(' ')}
    >
      {rate !== null && can('enterSweatTest') && (
        <Button
          small
          pill
          variant="secondary"
          label={t('routine.sweat.reset')}
          onPress={question.open}
        />
      )}
      <ConfirmSheet
        {...question.props}
        title={t('routine.sweat.resetTitle', { amount: plannedAmount(null, units) })}
        message={t('routine.sweat.resetMessage')}
        confirmLabel={t('routine.sweat.resetConfirm')}
        onConfirm={() => run({ params: { id }, body: { test: null } })}
      />
    </LeadCard>
  );
}
