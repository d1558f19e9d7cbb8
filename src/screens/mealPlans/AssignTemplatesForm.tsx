import { useNavigation } from '@react-navigation/native';
import type { Audience } from '@topoff/core/schemas/audience';
import { DAY_KINDS, type DateRange, type DayKind } from '@topoff/core/schemas/day';
import { mealPlanScopeSchema, type Template } from '@topoff/core/schemas/mealPlan';
import type { Roster } from '@topoff/core/schemas/roster';
import { asWholeTeam, membersOf } from '@topoff/core/staff/audience';
import { covers } from '@topoff/core/staff/coverage';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AudienceField } from '../../components/audience/AudienceField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useBinding } from '../../components/forms/useBinding';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { weekFromTomorrow, RangeFields } from '../../components/mealPlans/RangeFields';
import { TemplatePills } from '../../components/mealPlans/TemplatePills';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { useToday } from '../../state/useAthlete';
import { TeamGate } from '../store/TeamGate';
import { OfflineBanner } from '../sync/OfflineBanner';
import { usePlanPreview } from './usePlanPreview';

interface Props {
  header: ReactNode;
  roster: Roster;
  templates: readonly Template[];
  openFor: Audience;
}

/** Null is a choice of none. */
type Choices = Partial<Record<DayKind, string | null>>;

/** The first of its kind stands in until one is chosen, and when the chosen one is deleted. */
function chosenId(templates: readonly Template[], choices: Choices, kind: DayKind) {
  if (choices[kind] === null) return null;
  const ids = templates.flatMap(template => (template.kind === kind ? template.id : []));
  return ids.find(id => id === choices[kind]) ?? ids[0] ?? null;
}

export function AssignTemplatesForm({ header, roster, templates, openFor }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const { preview, previewSheet } = usePlanPreview();
  const [choices, setChoices] = useState<Choices>({});
  const templateIds = DAY_KINDS.flatMap(kind => chosenId(templates, choices, kind) ?? []);
  const { control, submit } = useSchemaForm({
    schema: mealPlanScopeSchema,
    defaultValues: { audience: asWholeTeam(roster.items, openFor), ...weekFromTomorrow(today) },
    onSubmit: scope => preview({ ...scope, templateIds }),
  });
  const audience = useBinding({ control, name: 'audience' });
  const from = useBinding({ control, name: 'from' });
  const to = useBinding({ control, name: 'to' });
  const gated = membersOf(roster.items, audience.value).some(
    row => !covers(roster.coverage, row.teamIds),
  );

  function changeRange(range: DateRange) {
    from.onChange(range.from);
    to.onChange(range.to);
  }

  const manage = (
    <Button
      small
      variant="quiet"
      label={t('mealPlans.many.manage')}
      onPress={() => navigate('Templates')}
    />
  );
  return (
    <Screen
      gap="lg"
      header={header}
      footer={<Button label={t('mealPlans.many.preview')} disabled={gated} onPress={submit} />}
    >
      <OfflineBanner />
      <AudienceField {...audience} label={t('mealPlans.many.audience')} roster={roster} />
      {gated && <TeamGate compact feature="mealPlans" />}
      <RangeFields
        today={today}
        value={{ from: from.value, to: to.value }}
        error={to.error}
        onChange={changeRange}
      />
      <Stack gap="xs">
        <SectionLabel flush action={manage}>
          {t('mealPlans.templates.title')}
        </SectionLabel>
        <Card gap="lg">
          {DAY_KINDS.map(kind => (
            <TemplatePills
              key={kind}
              kind={kind}
              templates={templates}
              value={chosenId(templates, choices, kind)}
              onChange={id => setChoices({ ...choices, [kind]: id })}
            />
          ))}
        </Card>
      </Stack>
      {previewSheet}
    </Screen>
  );
}
