import { estimatedHelping } from '@topoff/core/food/quickAdd';
import type { MealSlot } from '@topoff/core/schemas/day';
import { estimateSchema } from '@topoff/core/schemas/ownFood';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FormMultiPills, FormPills, FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Sheet } from '../Sheet';
import type { QuickAddProps } from './QuickAddSheet';

const AMOUNTS = [
  ['bites', 0.25],
  ['half', 0.5],
  ['whole', 1],
  ['more', 1.5],
] as const;

interface Props extends QuickAddProps {
  meal: MealSlot;
}

/** Quick add in plate view, which asks for no figures. */
export function EstimateSheet({ name, meal, onLog, children, ...sheet }: Props) {
  const { t } = useTranslation();
  const title = t('meals.quickAdd.title');
  const { control, submit, dirty } = useSchemaForm({
    schema: estimateSchema,
    defaultValues: { name, servings: 1, groups: [] },
    onSubmit(values) {
      const estimate = { ...values, name: values.name || title };
      return onLog(estimatedHelping(estimate, meal, t('meals.quickAdd.estimated')));
    },
  });
  return (
    <Sheet
      {...sheet}
      title={title}
      dirty={dirty}
      footer={<Button label={t('meals.menu.log')} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('meals.quickAdd.name')}
        placeholder={t('common.optional')}
      />
      <FormPills
        control={control}
        name="servings"
        label={t('meals.quickAdd.amount')}
        options={AMOUNTS.map(([key, value]) => ({
          value,
          label: t(`meals.quickAdd.amounts.${key}`),
        }))}
      />
      <FormMultiPills
        control={control}
        name="groups"
        label={t('meals.quickAdd.groups')}
        options={meal.foodGroups.map(({ group }) => ({
          value: group,
          label: t(`common.foodGroups.${group}`),
        }))}
      />
      {children}
    </Sheet>
  );
}
