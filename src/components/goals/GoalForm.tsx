import { GOAL_METRICS, GOAL_PERIODS } from '@topoff/core/schemas/goal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { DiscardGuard } from '../forms/DiscardGuard';
import { FieldRow } from '../forms/FieldRow';
import { FormDateField, FormPills } from '../forms/FormFields';
import { Screen } from '../Screen';
import { METRICS } from './metrics';
import { TargetField } from './TargetField';
import type { GoalFormState } from './useGoalForm';

interface Props {
  header: ReactNode;
  form: GoalFormState;
  today: string;
  guide: { hint?: string; suggested?: number };
  disabled?: boolean;
  /** Banners and sheets. */
  children: ReactNode;
}

export function GoalForm({ header, form, today, guide, disabled, children }: Props) {
  const { t } = useTranslation();
  const { control, submit, dirty, watch, resetField } = form;
  const { metric, period, startDate, endDate } = watch();
  return (
    <Screen
      gap="lg"
      header={header}
      footer={<Button label={t('goals.form.save')} disabled={disabled} onPress={submit} />}
    >
      {children}
      <FormPills
        control={control}
        name="metric"
        label={t('goals.form.metric')}
        options={GOAL_METRICS.map(value => ({
          value,
          label: t(`goals.metrics.${value}`),
          icon: METRICS[value].icon,
        }))}
      />
      <FormPills
        control={control}
        name="period"
        label={t('goals.form.period')}
        hint={period === 'weekly' ? t('goals.form.weekHint') : undefined}
        options={GOAL_PERIODS.map(value => ({ value, label: t(`goals.${value}.name`) }))}
      />
      <TargetField key={`${metric} ${period}`} form={form} metric={metric} {...guide} />
      <FieldRow>
        <FormDateField
          grow
          control={control}
          name="startDate"
          label={t('goals.form.start')}
          today={today}
          minDate={today}
        />
        <FormDateField
          grow
          control={control}
          name="endDate"
          label={t('goals.form.end')}
          placeholder={t('goals.form.noEnd')}
          today={today}
          minDate={startDate}
          openAt={startDate}
        />
      </FieldRow>
      {endDate ? (
        <Button
          small
          variant="quiet"
          label={t('goals.form.clearEnd')}
          onPress={() => resetField('endDate', { defaultValue: null })}
        />
      ) : null}
      <DiscardGuard dirty={dirty} />
    </Screen>
  );
}
