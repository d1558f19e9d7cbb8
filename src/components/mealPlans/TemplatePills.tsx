import type { DayKind } from '@topoff/core/schemas/day';
import type { Template } from '@topoff/core/schemas/mealPlan';
import { useTranslation } from 'react-i18next';
import { Pills } from '../forms/Pills';

interface Props {
  kind: DayKind;
  templates: readonly Template[];
  /** Null is none for this kind of day. */
  value: string | null;
  onChange(templateId: string | null): void;
}

export function TemplatePills({ kind, templates, value, onChange }: Props) {
  const { t } = useTranslation();
  const own = templates.filter(template => template.kind === kind);
  return (
    <Pills<string>
      label={t(`mealPlans.kindsPlural.${kind}`)}
      options={[
        ...own.map(({ id, name }) => ({ value: id, label: name })),
        {
          value: '',
          label: t(kind === 'game' ? 'mealPlans.many.likeTraining' : 'mealPlans.many.none'),
        },
      ]}
      value={value ?? ''}
      onChange={id => onChange(id || null)}
    />
  );
}
