import { itemsById } from '@topoff/core/food/catalogItems';
import { problemsOf, type Eater } from '@topoff/core/food/restrictions';
import type { Catalog, CatalogItem } from '@topoff/core/schemas/catalog';
import type { AssignedMeal, DayPlan, MealSlot } from '@topoff/core/schemas/day';
import type { Helping } from '@topoff/core/schemas/logs';
import { mealToAdd, placeMeals, totalsOf, type DraftMeal } from '@topoff/core/staff/draftDay';
import type { Units } from '@topoff/core/units';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FoodPickerSheet } from '../meals/FoodPickerSheet';
import { PortionSheet } from '../meals/PortionSheet';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { slotName } from '../today/slots';
import { useSheet } from '../useSheet';
import { useToast } from '../useToast';
import { DraftMealRow } from './DraftMealRow';
import { SlotCard } from './SlotCard';

interface Props {
  label: string;
  catalog: Catalog;
  plan: DayPlan;
  /** What they can't have is marked, and can't be picked. A template is for nobody yet. */
  eater?: Eater;
  units: Units;
  readOnly?: boolean;
  value: readonly DraftMeal[];
  onChange(meals: AssignedMeal[]): void;
}

/** A day's meals, slot by slot, against the slots' targets. */
export function DayEditor({
  label,
  catalog,
  plan,
  eater,
  units,
  readOnly,
  value,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const { subject: addingTo, ...picker } = useSheet<MealSlot>();
  const { subject: resizing, ...portion } = useSheet<{ index: number; helping: Helping }>();
  const meals = placeMeals(plan, value);
  const mealsIn = (target: MealSlot) => meals.filter(meal => meal.slotKey === target.key);
  const problemsWith = (item: CatalogItem) => (eater ? problemsOf(item, eater, plan.date) : []);

  function add(item: CatalogItem, target: MealSlot) {
    onChange([...meals, mealToAdd(item, target, totalsOf(catalog, mealsIn(target)).kcal)]);
    picker.props.onClose();
  }

  function resize(index: number, servings: number) {
    onChange(meals.map((meal, at) => (at === index ? { ...meal, servings } : meal)));
    portion.props.onClose();
  }

  function clear() {
    onChange([]);
    toast.show(t('mealPlans.editor.cleared'), { onUndo: () => onChange(meals) });
  }

  const clearButton = (
    <Button small variant="quiet" label={t('mealPlans.editor.clear')} onPress={clear} />
  );
  return (
    <>
      <SectionLabel flush={meals.length > 0} action={meals.length > 0 && !readOnly && clearButton}>
        {label}
      </SectionLabel>
      {plan.meals.map(target => {
        const own = mealsIn(target);
        return (
          <SlotCard
            key={target.key}
            target={target}
            totals={own.length > 0 ? totalsOf(catalog, own) : null}
            onAdd={readOnly ? undefined : () => picker.open(target)}
          >
            {own.map((meal, at) => (
              <DraftMealRow
                key={`${meal.mealId} ${at}`}
                item={itemsById(catalog).get(meal.mealId)}
                servings={meal.servings}
                problemsOf={problemsWith}
                readOnly={readOnly}
                onOpen={helping => portion.open({ index: meals.indexOf(meal), helping })}
                onDelete={() => onChange(meals.filter(other => other !== meal))}
              />
            ))}
          </SlotCard>
        );
      })}
      <Text variant="caption" color="secondary">
        {t('mealPlans.editor.hint')}
      </Text>
      {addingTo && (
        <FoodPickerSheet
          key={picker.key}
          {...picker.props}
          title={t('mealPlans.editor.addTo', { meal: slotName(addingTo) })}
          catalog={catalog}
          slot={addingTo.slot}
          problemsOf={problemsWith}
          onPick={item => add(item, addingTo)}
        />
      )}
      {resizing && (
        <PortionSheet
          key={portion.key}
          {...portion.props}
          option={{ helping: resizing.helping, conflicts: [] }}
          plate={false}
          units={units}
          saveLabel={t('common.done')}
          onSave={servings => resize(resizing.index, servings)}
        />
      )}
    </>
  );
}
