import { useNavigation } from '@react-navigation/native';
import { listTemplates, saveTemplate } from '@topoff/core/api/mealPlans';
import { shiftDate } from '@topoff/core/dates';
import type { Catalog } from '@topoff/core/schemas/catalog';
import type { DayKind } from '@topoff/core/schemas/day';
import { templateInputSchema, type Template } from '@topoff/core/schemas/mealPlan';
import { asTemplateMeals, suggestedMeals } from '@topoff/core/staff/draftDay';
import { referenceDay } from '@topoff/core/staff/referenceDay';
import { useRef, useState } from 'react';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useToast } from '../../components/useToast';
import { t } from '../../i18n/i18n';
import { newId } from '../../services/newId';
import { useApiMutation, useApiQuery } from '../../state/useApi';

const MOST_NEEDED_FIRST = ['training', 'rest', 'game'] as const;

const missingKind = (saved: readonly Template[]) =>
  MOST_NEEDED_FIRST.find(kind => !saved.some(template => template.kind === kind)) ?? 'training';

/** "Rest day", or "Rest day 2" once that is taken. */
function freeName(saved: readonly Template[], kind: DayKind, number = 1): string {
  const plain = t(`mealPlans.kinds.${kind}`);
  const name = number === 1 ? plain : t('mealPlans.template.numbered', { name: plain, number });
  return saved.some(template => template.name === name) ? freeName(saved, kind, number + 1) : name;
}

/** A new template is of the kind still missing, and is named after its kind until it gets a name. */
export function useTemplateForm(start: Partial<Template>) {
  const navigation = useNavigation();
  const toast = useToast();
  const save = useApiMutation(saveTemplate);
  const [id] = useState(() => start.id ?? newId());
  const timesSuggested = useRef(0);
  const others = useApiQuery(listTemplates).data?.items.filter(other => other.id !== id) ?? [];
  const { kind = missingKind(others), name = freeName(others, kind), meals = [] } = start;

  const form = useSchemaForm({
    schema: templateInputSchema,
    defaultValues: { kind, name, meals },
    async onSubmit(body) {
      await save.run({ params: { id }, body });
      toast.show(t('mealPlans.template.saved'));
      navigation.goBack();
    },
  });

  function changeKind(next: DayKind) {
    const values = form.getValues();
    if (values.name === freeName(others, values.kind))
      form.setValue('name', freeName(others, next));
    form.setValue('kind', next, { shouldDirty: true });
  }

  const changeMeals = (next: Template['meals']) =>
    form.setValue('meals', next, { shouldDirty: true });

  function suggest(catalog: Catalog, today: string) {
    // Suggestions vary by date, so each template and each new try gets other meals.
    const date = shiftDate(today, others.length + timesSuggested.current++);
    const { eater, day } = referenceDay(form.getValues('kind'), date);
    changeMeals(asTemplateMeals(suggestedMeals(catalog, eater, day)));
  }

  return {
    ...form,
    kind: form.watch('kind'),
    meals: form.watch('meals'),
    changeKind,
    changeMeals,
    suggest,
  };
}
