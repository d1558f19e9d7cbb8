import { GOAL_TARGET, type GoalMetric } from '@topoff/core/schemas/goal';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../forms/NumberField';
import { useTypedBinding } from '../forms/useBinding';
import type { GoalFormState } from './useGoalForm';

interface Props {
  form: GoalFormState;
  metric: GoalMetric;
  hint?: string;
  suggested?: number;
}

/** So that "2,100" can only mean thousands. */
const ENERGY = { ...GOAL_TARGET, min: 100 };

/** Follows the suggestion until something is typed. */
export function TargetField({
  form: { control, resetField },
  suggested = NaN,
  metric,
  hint,
}: Props) {
  const { t } = useTranslation();
  const field = useTypedBinding({ control, name: 'target' });
  const typed = useRef(false);

  useEffect(() => {
    if (!typed.current) resetField('target', { defaultValue: suggested });
  }, [resetField, suggested]);

  return (
    <NumberField
      {...field}
      hint={hint}
      suffix={t(`goals.units.${metric}`)}
      label={t('goals.form.target')}
      range={metric === 'kcal' ? ENERGY : GOAL_TARGET}
      keyboardType="number-pad"
      selectTextOnFocus
      onChange={target => {
        typed.current = true;
        field.onChange(target);
      }}
    />
  );
}
