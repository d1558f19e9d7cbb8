import { useNavigation } from '@react-navigation/native';
import { keyForLog } from '@topoff/core/plan/slotKeys';
import { dealMeals } from '@topoff/core/progress/day';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/forms/SearchField';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { slotName } from '../../components/today/slots';
import { formatDay, formatTime } from '../../i18n/formatDates';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { useAthlete, useToday } from '../../state/useAthlete';
import { useCatalog } from '../../state/useCatalog';
import { useDay } from '../../state/useJournal';
import { usePermissions } from '../../state/usePermissions';
import { useShowsPlate } from '../../state/useShowsPlate';
import { space } from '../../theme/tokens';
import type { OpenMeal } from './openMeal';
import { OverviewSection } from './OverviewSection';
import { SearchSection } from './SearchSection';
import { useMealLogger } from './useMealLogger';

function MealHeader({ open: { athlete, day, today, meal } }: { open: OpenMeal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const own = useUser().id === athlete.userId;
  const when = t('meals.when', { day: formatDay(day.date, today), time: formatTime(meal.time) });
  return (
    <StackHeader
      title={slotName(meal)}
      subtitle={own ? when : t('meals.whose', { name: athlete.displayName, when })}
      onBack={navigation.goBack}
    />
  );
}

function MealDetail({ open }: { open: OpenMeal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { athlete, logs, canLog } = open;
  const catalog = useCatalog();
  const logger = useMealLogger(open);
  // Null until the search is opened.
  const [query, setQuery] = useState<string | null>(null);
  const searching = canLog && query !== null;
  const startSearch = () => setQuery(query ?? '');

  function endSearch() {
    Keyboard.dismiss();
    setQuery(null);
  }

  const header = (
    <>
      <MealHeader open={open} />
      {canLog && (
        <View style={styles.search}>
          <SearchField
            label={t('meals.search.label')}
            value={query ?? ''}
            onChange={setQuery}
            onFocus={startSearch}
          />
        </View>
      )}
    </>
  );

  const buttons = canLog && (
    <Row wrap>
      <Button
        small
        grow
        variant="secondary"
        icon={Pencil}
        label={t('meals.quickAdd.title')}
        onPress={() => logger.quickAdd(query ?? '')}
      />
      {searching ? (
        <Button
          small
          grow
          label={
            logs.length > 0 ? t('meals.search.done', { count: logs.length }) : t('common.done')
          }
          onPress={endSearch}
        />
      ) : (
        <Button
          small
          grow
          variant="secondary"
          icon={Bookmark}
          label={t('myFoods.title')}
          onPress={() => navigation.navigate('MyFoods', { athleteId: athlete.userId })}
        />
      )}
    </Row>
  );

  return (
    <>
      <Screen header={header} footer={searching && buttons} scroll={!searching}>
        {searching ? (
          <Loaded from={catalog}>
            {data => (
              <SearchSection
                open={open}
                catalog={data}
                logger={logger}
                query={query}
                onSearch={setQuery}
              />
            )}
          </Loaded>
        ) : (
          <OverviewSection open={open} logger={logger} onSearch={startSearch}>
            {buttons}
          </OverviewSection>
        )}
      </Screen>
      {logger.sheets}
    </>
  );
}

export function MealDetailScreen({ navigation, route }: ScreenProps<'MealDetail'>) {
  const { t } = useTranslation();
  const { athleteId, date, slotKey, readOnly } = route.params;
  const loadingAthlete = useAthlete(athleteId);
  const loadingDay = useDay(athleteId, date);
  const today = useToday(athleteId);
  const plate = useShowsPlate(athleteId) && !readOnly;
  const canLog = usePermissions({ athleteId }).can('log') && date <= today && !readOnly;

  const { data: athlete } = loadingAthlete;
  const { data: day } = loadingDay;
  // A change of plan can take the slot away, and the screen then follows its food.
  const dealt =
    day && dealMeals(day).find(({ meal }) => meal.key === keyForLog(day.plan.meals, slotKey));
  if (athlete && day && dealt) {
    const open = { ...dealt, athlete, day, today, plate, canLog };
    return <MealDetail key={`${athleteId} ${date} ${slotKey}`} open={open} />;
  }
  return (
    <Screen header={<StackHeader title={t('meals.log.meal')} onBack={navigation.goBack} />}>
      <Loaded<unknown> from={athlete ? loadingDay : loadingAthlete}>{() => null}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: space.md } });
