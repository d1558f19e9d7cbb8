import type { FoodOption } from '@topoff/core/food/options';
import { conflictsOf, hasRestrictions } from '@topoff/core/food/restrictions';
import type { Helping, OwnServing } from '@topoff/core/schemas/logs';
import { GLASS_ML } from '@topoff/core/units';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EstimateSheet } from '../../components/meals/EstimateSheet';
import { PortionSheet } from '../../components/meals/PortionSheet';
import { QuickAddSheet } from '../../components/meals/QuickAddSheet';
import { useAskFirst } from '../../components/meals/useAskFirst';
import { capitalized } from '../../components/meals/wording';
import { LabelSheet } from '../../components/myFoods/LabelSheet';
import { useSheet } from '../../components/useSheet';
import { newId } from '../../services/newId';
import { useUnits } from '../../state/usePreferences';
import { useLogDrink } from '../drinks/useLogDrink';
import { useSaveFood } from '../myFoods/useSaveFood';
import type { OpenMeal } from './openMeal';
import { useLogHelpings } from './useLogHelpings';

export type MealLogger = ReturnType<typeof useMealLogger>;

/** Every way of adding to a meal. Mount `sheets`. */
export function useMealLogger({ athlete, day, meal, plate }: OpenMeal) {
  const { t } = useTranslation();
  const units = useUnits();
  const logHelpings = useLogHelpings(athlete.userId, day.date);
  const logDrink = useLogDrink(athlete.userId, day.date);
  const saveFood = useSaveFood(athlete.userId);
  const { askFirst, askSheet } = useAskFirst(athlete);
  const portion = useSheet<FoodOption>();
  const quick = useSheet<{ name: string }>();
  const label = useSheet<{ name: string }>();
  const { subject: chosen } = portion;
  // The portion sheet shows a conflict itself, so its button is the question.
  const doubtful = !!chosen && conflictsOf(chosen.helping.serving.contains, athlete).length > 0;

  const log = ({ helping, beverage }: FoodOption, servings = helping.servings) =>
    beverage
      ? logDrink(beverage, Math.round(servings * GLASS_ML))
      : logHelpings(meal, [{ ...helping, servings }]);

  async function saveLabel(serving: OwnServing) {
    const id = newId();
    await saveFood({ id, kind: 'food', serving });
    label.props.onClose();
    const conflicts = conflictsOf(serving.contains, athlete);
    portion.open({ helping: { mealId: id, servings: 1, serving }, conflicts });
  }

  const quickAdd = quick.subject && {
    ...quick.props,
    ...quick.subject,
    onLog: (helping: Helping) => logHelpings(meal, [helping]).then(quick.props.onClose),
    children: hasRestrictions(athlete) && (
      <Banner tone="warning" message={t('meals.quickAdd.unchecked')} />
    ),
  };

  const sheets = (
    <>
      {chosen && (
        <PortionSheet
          key={portion.key}
          {...portion.props}
          option={chosen}
          plate={plate}
          units={units}
          danger={doubtful}
          saveLabel={t(doubtful ? 'meals.ask.confirm' : 'meals.menu.log')}
          onSave={servings => log(chosen, servings).then(portion.props.onClose)}
        />
      )}
      {quickAdd && plate && <EstimateSheet key={quick.key} {...quickAdd} meal={meal} />}
      {quickAdd && !plate && <QuickAddSheet key={quick.key} {...quickAdd} />}
      {label.subject && (
        <LabelSheet
          key={label.key}
          {...label.props}
          title={t('myFoods.food.add')}
          serving={label.subject}
          plate={plate}
          onSave={saveLabel}
        />
      )}
      {askSheet}
    </>
  );

  return {
    add: (option: FoodOption) => askFirst([option.helping.serving], () => log(option)),
    addAll: (helpings: readonly Helping[]) =>
      askFirst(
        helpings.map(helping => helping.serving),
        () => logHelpings(meal, helpings),
      ),
    choosePortion: portion.open,
    quickAdd: (query: string) => quick.open({ name: capitalized(query.trim()) }),
    addFromLabel: (query: string) => label.open({ name: capitalized(query.trim()) }),
    sheets,
  };
}
