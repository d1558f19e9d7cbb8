import { helpingOf } from '@topoff/core/food/catalogItems';
import type { Problem } from '@topoff/core/food/restrictions';
import type { Catalog, CatalogItem, Slot } from '@topoff/core/schemas/catalog';
import { MAX_RESULTS } from '@topoff/core/search/rank';
import { searchCatalog } from '@topoff/core/search/searchCatalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SearchField } from '../forms/SearchField';
import { Sheet } from '../Sheet';
import { Stack } from '../Stack';
import { HelpingRow } from './HelpingRow';
import { NothingFound } from './NothingFound';

interface PickerProps {
  catalog: Catalog;
  /** Its meals are listed until something is typed. */
  slot: Slot;
  /** An item with any is marked and can't be picked. */
  problemsOf?(item: CatalogItem): Problem[];
  onPick(item: CatalogItem): void;
}

interface Props extends PickerProps {
  visible: boolean;
  title: string;
  onClose(): void;
}

function Picker({ catalog, slot, problemsOf = () => [], onPick }: PickerProps) {
  const { t } = useTranslation();
  // At full height, the field stays put as the results change.
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const found = searchCatalog(catalog, query);
  const suits = (item: CatalogItem) => item.slots.includes(slot) && problemsOf(item).length === 0;
  const items = query.trim() ? found.items : catalog.items.filter(suits).slice(0, MAX_RESULTS);

  return (
    <Stack gap="sm" style={{ minHeight: height }}>
      <SearchField label={t('meals.search.label')} value={query} onChange={setQuery} />
      {items.length === 0 && <NothingFound tags={found.suggestedTags} onSearch={setQuery} />}
      {items.map(item => {
        const problems = problemsOf(item);
        return (
          <HelpingRow
            key={item.id}
            helping={helpingOf(item, 1)}
            problems={problems}
            onPress={problems.length === 0 ? () => onPick(item) : undefined}
          />
        );
      })}
    </Stack>
  );
}

/** Picks one catalog item, for a meal plan. */
export function FoodPickerSheet({ visible, title, onClose, ...picker }: Props) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <Picker {...picker} />
    </Sheet>
  );
}
