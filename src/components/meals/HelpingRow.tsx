import type { Problem } from '@topoff/core/food/restrictions';
import { scaleNutrients } from '@topoff/core/nutrients';
import type { Helping } from '@topoff/core/schemas/logs';
import { formatKcal } from '../../i18n/formatAmounts';
import { DishPicture } from '../dishes/DishPicture';
import { ListRow, type ListRowProps } from '../ListRow';
import { SwipeRow } from '../SwipeRow';
import { ProblemChips } from './ProblemChips';
import { useAmountText } from './useAmountText';

interface Props extends Omit<ListRowProps, 'title'> {
  helping: Helping;
  problems?: readonly Problem[];
  /** Plate view: no energy figure. */
  plate?: boolean;
  /** Gives the row a swipe and a bin. */
  removal?: { deleteLabel: string; onDelete(): unknown };
}

export function HelpingRow({ helping, problems = [], plate, removal, children, ...rest }: Props) {
  const amountText = useAmountText(plate);
  const { kcal } = scaleNutrients(helping.serving, helping.servings);
  const row = {
    leading: <DishPicture name={helping.serving.name} />,
    title: helping.serving.name,
    subtitle: plate ? amountText(helping) : `${formatKcal(kcal)} · ${amountText(helping)}`,
    ...rest,
    children: (
      <>
        <ProblemChips problems={problems} />
        {children}
      </>
    ),
  };
  return removal ? <SwipeRow {...row} {...removal} /> : <ListRow {...row} />;
}
