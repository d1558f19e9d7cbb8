import type { WorkoutScope } from '@topoff/core/schemas/workout';
import { useTranslation } from 'react-i18next';
import { Pills } from '../forms/Pills';

interface Props {
  value: WorkoutScope;
  onChange(scope: NonNullable<WorkoutScope>): void;
}

const SCOPES = ['one', 'following'] as const;

export function ScopePills({ value = 'one', onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Pills
      label={t('schedule.form.scope')}
      options={SCOPES.map(scope => ({ value: scope, label: t(`schedule.form.scopes.${scope}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
