import { beverageShelves, type ShelvedBeverage } from '@topoff/core/food/beverageShelves';
import type { Athlete } from '@topoff/core/schemas/profile';
import { searchBeverages } from '@topoff/core/search/searchCatalog';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BeverageList } from '../../components/drinks/BeverageList';
import { SearchField } from '../../components/forms/SearchField';
import { Loaded } from '../../components/Loaded';
import { useToday } from '../../state/useAthlete';
import { useCatalog } from '../../state/useCatalog';
import { useRecentDrinkLogs } from '../../state/useRecentLogs';

interface Props {
  athlete: Athlete;
  query: string;
  onQuery(query: string): void;
  onChoose(choice: ShelvedBeverage): void;
}

export const BeveragePicker = memo(function ({ athlete, query, onQuery, onChoose }: Props) {
  const { t } = useTranslation();
  const today = useToday(athlete.userId);
  const logs = useRecentDrinkLogs(athlete.userId);
  return (
    <>
      <SearchField label={t('drinks.search')} value={query} onChange={onQuery} />
      <Loaded from={useCatalog()}>
        {catalog => (
          <BeverageList
            shelves={beverageShelves(searchBeverages(catalog, query), logs, athlete, today)}
            onChoose={choice => {
              Keyboard.dismiss();
              onChoose(choice);
            }}
          />
        )}
      </Loaded>
    </>
  );
});
