import { intakeOf } from '@topoff/core/progress/intake';
import type { DrinkLog } from '@topoff/core/schemas/logs';
import GlassWater from 'lucide-react-native/icons/glass-water';
import { useTranslation } from 'react-i18next';
import { DishPicture } from '../../components/dishes/DishPicture';
import { drinkRow } from '../../components/drinks/drinkRow';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Stack';
import { SwipeRow } from '../../components/SwipeRow';
import { Text } from '../../components/Text';
import { UnsyncedChip } from '../../components/UnsyncedChip';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { formatVolume } from '../../i18n/formatAmounts';
import { useWallClock } from '../../state/useAthlete';
import { useJournalActions } from '../../state/useJournal';
import { useUnits } from '../../state/usePreferences';
import { useUnsyncedMarks } from '../sync/useUnsyncedMarks';
import type { AthleteDay } from '../today/LoadedDay';
import { EditDrinkSheet } from './EditDrinkSheet';

export function LoggedDrinksSection({ athlete, day }: AthleteDay) {
  const { t } = useTranslation();
  const { utcOffsetMin } = useWallClock(athlete.userId);
  const { deleteDrinkLog } = useJournalActions(athlete.userId);
  const unsyncedIds = useUnsyncedMarks(day.drinkLogs);
  const units = useUnits();
  const toast = useToast();
  const editing = useSheet<DrinkLog>();
  const withMealsMl = intakeOf({ ...day, drinkLogs: [] }).waterMl;

  async function remove(log: DrinkLog) {
    const onUndo = await deleteDrinkLog(log);
    toast.show(t('drinks.deleted', { name: log.name }), { onUndo });
  }

  function renderLog(log: DrinkLog) {
    const words = drinkRow(log, units, utcOffsetMin);
    return (
      <SwipeRow
        key={log.id}
        {...words}
        leading={<DishPicture name={log.name} />}
        onPress={() => editing.open(log)}
        deleteLabel={t('drinks.delete', { name: log.name, volume: words.value })}
        onDelete={() => remove(log)}
      >
        {unsyncedIds.has(log.id) && <UnsyncedChip />}
      </SwipeRow>
    );
  }

  return (
    <Stack gap="sm">
      {day.drinkLogs.length === 0 && (
        <EmptyState
          icon={GlassWater}
          color="water"
          title={t('drinks.none.title')}
          message={t('drinks.none.message')}
        />
      )}
      {day.drinkLogs.map(renderLog).reverse()}
      {withMealsMl ? (
        <Text variant="caption" color="soft">
          {t('drinks.withMeals', { volume: formatVolume(withMealsMl, units) })}
        </Text>
      ) : null}
      {editing.subject && (
        <EditDrinkSheet
          key={editing.key}
          {...editing.props}
          athlete={athlete}
          day={day}
          log={editing.subject}
        />
      )}
    </Stack>
  );
}
