import type { FoodOption } from '@topoff/core/food/options';
import { foodKeyOf } from '@topoff/core/food/recents';
import type { Helping } from '@topoff/core/schemas/logs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from './AddButton';
import { HelpingRow } from './HelpingRow';

interface Props {
  option: FoodOption;
  /** What the meal holds so far. */
  logs: readonly Helping[];
  plate: boolean;
  onAdd(option: FoodOption): unknown;
  onChoose(option: FoodOption): void;
}

/** The button logs the portion shown, and the row asks for another. */
export const OptionRow = memo(function ({ option, logs, plate, onAdd, onChoose }: Props) {
  const { t } = useTranslation();
  const { helping, conflicts } = option;
  const logged = logs.some(log => foodKeyOf(log) === foodKeyOf(helping));
  return (
    <HelpingRow
      testID="food-option"
      helping={helping}
      problems={conflicts}
      plate={plate}
      highlighted={logged}
      value={logged ? t('meals.menu.done') : undefined}
      onPress={() => onChoose(option)}
      trailing={<AddButton name={helping.serving.name} onPress={() => onAdd(option)} />}
    />
  );
});
