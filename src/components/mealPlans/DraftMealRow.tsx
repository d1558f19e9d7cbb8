import { helpingOf } from '@topoff/core/food/catalogItems';
import type { Problem } from '@topoff/core/food/restrictions';
import type { CatalogItem } from '@topoff/core/schemas/catalog';
import type { Helping } from '@topoff/core/schemas/logs';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ListRow';
import { HelpingRow } from '../meals/HelpingRow';
import { SwipeRow } from '../SwipeRow';

interface Props {
  /** Undefined once it has left the catalog. */
  item: CatalogItem | undefined;
  servings: number;
  problemsOf(item: CatalogItem): Problem[];
  readOnly?: boolean;
  onOpen(helping: Helping): void;
  onDelete(): void;
}

export function DraftMealRow({ item, servings, problemsOf, readOnly, onOpen, onDelete }: Props) {
  const { t } = useTranslation();
  const name = item?.name ?? t('mealPlans.editor.gone');
  const removal = { deleteLabel: t('mealPlans.editor.remove', { name }), onDelete };
  if (!item) {
    return readOnly ? (
      <ListRow title={name} />
    ) : (
      <SwipeRow
        title={name}
        subtitle={t('mealPlans.editor.goneHint')}
        color="warning"
        {...removal}
      />
    );
  }
  const helping = helpingOf(item, servings);
  const actions = readOnly ? {} : { removal, onPress: () => onOpen(helping) };
  // Inside a slot's card, a small phone has no room for the picture.
  return <HelpingRow helping={helping} leading={null} problems={problemsOf(item)} {...actions} />;
}
