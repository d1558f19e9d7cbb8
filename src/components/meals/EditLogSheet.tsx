import type { Conflict } from '@topoff/core/food/restrictions';
import type { MealSlot } from '@topoff/core/schemas/day';
import type { FoodLog } from '@topoff/core/schemas/logs';
import type { Units } from '@topoff/core/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../i18n/formatDates';
import { Pills } from '../forms/Pills';
import { slotName } from '../today/slots';
import { PortionSheet } from './PortionSheet';

interface Props {
  visible: boolean;
  log: FoodLog;
  conflicts: readonly Conflict[];
  /** The meal that the log shows in, and all of that day's. */
  meal: MealSlot;
  meals: readonly MealSlot[];
  plate: boolean;
  units: Units;
  onSave(servings: number, meal: MealSlot): unknown;
  onClose(): void;
}

export function EditLogSheet({ log, conflicts, meal, meals, onSave, ...sheet }: Props) {
  const { t } = useTranslation();
  const [chosenKey, setChosenKey] = useState(meal.key);
  const labelOf = (slot: MealSlot) =>
    meals.some(other => other !== slot && other.slot === slot.slot)
      ? t('meals.log.mealAt', { meal: slotName(slot), time: formatTime(slot.time) })
      : slotName(slot);

  return (
    <PortionSheet
      {...sheet}
      option={{ helping: log, conflicts }}
      saveLabel={t('common.save')}
      onSave={servings => onSave(servings, meals.find(({ key }) => key === chosenKey) ?? meal)}
    >
      <Pills<string>
        label={t('meals.log.meal')}
        options={meals.map(slot => ({ value: slot.key, label: labelOf(slot) }))}
        value={chosenKey}
        onChange={setChosenKey}
      />
    </PortionSheet>
  );
}
