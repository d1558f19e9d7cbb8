import type { FlashListRef } from '@shopify/flash-list';
import { optionOf, type FoodOption } from '@topoff/core/food/options';
import { checkedSaved, foodKeyOf } from '@topoff/core/food/recents';
import { hasRestrictions } from '@topoff/core/food/restrictions';
import { oncePer } from '@topoff/core/oncePer';
import type { Catalog } from '@topoff/core/schemas/catalog';
import { searchPantry, type PantryItem } from '@topoff/core/search/searchCatalog';
import { GLASS_ML } from '@topoff/core/units';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../components/Button';
import { NothingFound } from '../../components/meals/NothingFound';
import { OptionRow } from '../../components/meals/OptionRow';
import { TagPills } from '../../components/meals/TagPills';
import { RecyclingList, SPARE_ROWS } from '../../components/RecyclingList';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatVolume } from '../../i18n/formatAmounts';
import { useUnits } from '../../state/usePreferences';
import { space } from '../../theme/tokens';
import type { OpenMeal } from './openMeal';
import { useHabits } from './useHabits';
import type { MealLogger } from './useMealLogger';

interface Props {
  open: OpenMeal;
  catalog: Catalog;
  logger: MealLogger;
  query: string;
  onSearch(query: string): void;
}

/** A food, or the heading of those that follow. */
type Line = FoodOption | string;

/** Each keystroke draws the rows anew, and few people scroll past the best ones. */
const DRAW_DISTANCE = 100;

const keyOf = (line: Line) => (typeof line === 'string' ? `#${line}` : foodKeyOf(line.helping));
const typeOf = (line: Line) => typeof line;

/** Each food under the first heading that has it. */
function linesOf(groups: [heading: string, options: FoodOption[]][]): Line[] {
  const listed = new Set<string>();
  return groups.flatMap(([heading, options]) => {
    const fresh = options.filter(option => !listed.has(keyOf(option)));
    fresh.forEach(option => listed.add(keyOf(option)));
    return fresh.length > 0 ? [heading, ...fresh] : [];
  });
}

export function SearchSection({ open, catalog, logger, query, onSearch }: Props) {
  const { t } = useTranslation();
  const { athlete, day, logs, plate } = open;
  const { pantry, recent, frequent } = useHabits(open, catalog);
  const glass = t('meals.search.glass', { volume: formatVolume(GLASS_ML, useUnits()) });
  const list = useRef<FlashListRef<Line>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  // These outlive a keystroke, so that a food that stays among the results isn't drawn again.
  const optionFor = useMemo(
    () => oncePer((item: PantryItem) => optionOf(item, athlete, day.date, glass)),
    [athlete, day.date, glass],
  );
  const add = useLatestCallback(logger.add);

  const blank = query.trim() === '';
  const frequentIds = frequent.map(({ helping }) => helping.mealId);
  const { items, suggestedTags } = searchPantry(pantry, query, frequentIds);
  const lines = blank
    ? linesOf([
        [t('meals.search.frequent'), frequent],
        [t('meals.search.recent'), recent],
        [t('myFoods.title'), pantry.savedFoods.map(food => checkedSaved(food, pantry, athlete))],
      ])
    : items.map(optionFor);
  const Tags = blank ? TagPills : NothingFound;

  return (
    <RecyclingList
      ref={list}
      data={lines}
      drawDistance={DRAW_DISTANCE}
      maxItemsInRecyclePool={SPARE_ROWS}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListHeaderComponent={
        items.length === 0 ? (
          <View style={styles.line}>
            <Tags tags={suggestedTags} onSearch={onSearch} />
          </View>
        ) : null
      }
      renderItem={({ item: line }) => (
        <View style={styles.line}>
          {typeof line === 'string' ? (
            <SectionLabel>{line}</SectionLabel>
          ) : (
            <OptionRow
              option={line}
              logs={logs}
              plate={plate}
              onAdd={add}
              onChoose={logger.choosePortion}
            />
          )}
        </View>
      )}
      ListFooterComponent={
        <Stack gap="sm" align="center" style={styles.end}>
          {!plate && (
            <Button
              variant="quiet"
              icon={Tag}
              label={t('myFoods.food.add')}
              onPress={() => logger.addFromLabel(query)}
            />
          )}
          {hasRestrictions(athlete) && (
            <Text variant="caption" color="secondary" align="center">
              {t('meals.checkPacket')}
            </Text>
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: space.sm },
  end: { paddingBottom: space.xxl },
});
