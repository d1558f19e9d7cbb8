import { GOAL_TARGET } from '@topoff/core/schemas/goal';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../NumberField';
import { useTypedBinding } from '../useBinding';
import type { GoalFormState } from './useGoalForm';

interface Props {
  form: GoalFormState;
  suffix: string;
  hint?: string;
  suggested?: number;
}

/** Follows the suggestion until something is typed. */
export function TargetField({ form: { control, resetField }, suggested = NaN, ...words }: Props) {
  const { t } = useTranslation();
  const field = useTypedBinding({ control, name: 'target' });
  const typed = useRef(false);

  useEffect(() => {
    if (!typed.current) resetField('target', { defaultValue: suggested });
  }, [resetField, suggested]);

  return (
    <NumberField
      {...field}
      {...words}
      label={t('goals.form.target')}
      range={GOAL_TARGET}
      keyboardType="number-pad"
      selectTextOnFocus
      onChange={target => {
        typed.current = true;
        field.onChange(target);
      }}
    />
  );
}
