import type { Catalog } from '@topoff/core/schemas/catalog';
import { DAY_KINDS } from '@topoff/core/schemas/day';
import type { Template } from '@topoff/core/schemas/mealPlan';
import { asTemplateMeals } from '@topoff/core/staff/draftDay';
import { REFERENCE_WEIGHT_KG, referenceDay } from '@topoff/core/staff/referenceDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormTextField } from '../../components/forms/FormFields';
import { Pills } from '../../components/forms/Pills';
import { DayEditor } from '../../components/mealPlans/DayEditor';
import { DayTotals } from '../../components/mealPlans/DayTotals';
import { StartCard } from '../../components/mealPlans/StartCard';
import { Screen } from '../../components/Screen';
import { formatWeight } from '../../i18n/formatAmounts';
import { useToday } from '../../state/useAthlete';
import { usePermissions } from '../../state/usePermissions';
import { useUnits } from '../../state/usePreferences';
import { TeamGate } from '../store/TeamGate';
import { OfflineBanner } from '../sync/OfflineBanner';
import { useTemplateForm } from './useTemplateForm';

interface Props {
  header: ReactNode;
  catalog: Catalog;
  start: Partial<Template>;
}

export function TemplateForm({ header, catalog, start }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const units = useUnits();
  const readOnly = !usePermissions().can('editTemplates');
  const { control, submit, dirty, kind, meals, changeKind, changeMeals, suggest } =
    useTemplateForm(start);
  const { plan } = referenceDay(kind, today).day;

  const footer = (
    <>
      <DayTotals catalog={catalog} plan={plan} meals={meals} />
      {!readOnly && <Button label={t('mealPlans.template.save')} onPress={submit} />}
    </>
  );
  return (
    <Screen header={header} footer={meals.length > 0 && footer}>
      <OfflineBanner />
      {readOnly ? (
        <TeamGate compact feature="readOnly" />
      ) : (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('mealPlans.template.name')}
            selectTextOnFocus
          />
          <Pills
            label={t('mealPlans.template.kind')}
            hint={t('mealPlans.template.reference', {
              weight: formatWeight(REFERENCE_WEIGHT_KG, units),
            })}
            options={DAY_KINDS.map(value => ({
              value,
              label: t(`mealPlans.template.kinds.${value}`),
            }))}
            value={kind}
            onChange={changeKind}
          />
          {meals.length === 0 && (
            <StartCard
              kind={kind}
              message={t('mealPlans.template.startHint')}
              onSuggest={() => suggest(catalog, today)}
            />
          )}
        </>
      )}
      <DayEditor
        label={(readOnly && start.name) || t('mealPlans.editor.meals')}
        catalog={catalog}
        plan={plan}
        units={units}
        readOnly={readOnly}
        value={meals}
        onChange={next => changeMeals(asTemplateMeals(next))}
      />
      <DiscardGuard dirty={dirty} />
    </Screen>
  );
}
