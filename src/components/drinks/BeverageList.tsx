import {
  SHELVES,
  type BeverageShelves,
  type ShelvedBeverage,
} from '@topoff/core/food/beverageShelves';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '../../i18n/formatAmounts';
import { DishPicture } from '../dishes/DishPicture';
import { EmptyState } from '../EmptyState';
import { Icon } from '../icons/Icon';
import { ProblemChips } from '../meals/ProblemChips';
import { RowGroup } from '../RowGroup';
import { rowStyles } from '../rowStyles';
import { RowText } from '../RowText';
import { Tappable } from '../Tappable';

interface Props {
  shelves: BeverageShelves;
  onChoose(choice: ShelvedBeverage): void;
}

const SCREENFUL = 10;

export function BeverageList({ shelves, onChoose }: Props) {
  const { t } = useTranslation();
  // The rows in view are drawn first.
  const count = useDeferredValue(Infinity, SCREENFUL);
  const drawn = SHELVES.flatMap(shelf => shelves[shelf]).slice(0, count);
  const rowsOn = (shelf: keyof BeverageShelves) =>
    shelves[shelf].filter(row => drawn.includes(row));
  const stocked = SHELVES.filter(shelf => rowsOn(shelf).length > 0);

  function renderRow(choice: ShelvedBeverage) {
    const { beverage, problems } = choice;
    // For an adult caffeine is a fact to know, not a problem.
    const noteCaffeine = beverage.caffeinated && !problems.some(({ kind }) => kind === 'caffeine');
    return (
      <Tappable key={beverage.id} onPress={() => onChoose(choice)} style={rowStyles.row}>
        <DishPicture name={beverage.name} />
        <RowText
          title={beverage.name}
          subtitle={noteCaffeine ? t('meals.problems.caffeine') : undefined}
          value={t('drinks.waterShare', { percent: formatPercent(beverage.waterPct) })}
        >
          <ProblemChips problems={problems} />
        </RowText>
        <Icon icon={Plus} color="mint" size={18} bold />
      </Tappable>
    );
  }

  if (stocked.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        color="water"
        title={t('drinks.noMatch.title')}
        message={t('drinks.noMatch.message')}
      />
    );
  }
  return stocked.map(shelf => (
    <RowGroup key={shelf} label={t(`drinks.shelves.${shelf}`)}>
      {rowsOn(shelf).map(renderRow)}
    </RowGroup>
  ));
}
