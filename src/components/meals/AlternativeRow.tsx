import { nutrientsOf } from '@topoff/core/nutrients';
import type { Helping } from '@topoff/core/schemas/logs';
import { useTranslation } from 'react-i18next';
import { formatKcal } from '../../i18n/formatAmounts';
import { formatFacts } from '../../i18n/formatLists';
import { DishPicture } from '../dishes/DishPicture';
import { ListRow } from '../ListRow';
import { useGuardedPress } from '../useGuardedPress';

interface Props {
  /** The meal, then its sides. */
  helpings: readonly Helping[];
  plate: boolean;
  onPick(): unknown;
}

export function AlternativeRow({ helpings, plate, onPick }: Props) {
  const { t } = useTranslation();
  const press = useGuardedPress(onPick);
  const [meal = '', ...sides] = helpings.map(helping => helping.serving.name);
  const facts = [
    !plate && formatKcal(nutrientsOf(helpings).kcal),
    sides.length > 0 && t('meals.swap.sides', { names: sides.join(', ') }),
  ];
  return (
    <ListRow
      testID="alternative"
      leading={<DishPicture name={meal} />}
      title={meal}
      subtitle={formatFacts(facts)}
      onPress={press}
    />
  );
}
