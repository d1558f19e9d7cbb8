import { checkedSaved } from '@topoff/core/food/recents';
import { helpingToday } from '@topoff/core/food/savedFoods';
import type { Catalog } from '@topoff/core/schemas/catalog';
import type { SavedFood, SavedMeal, OwnServing } from '@topoff/core/schemas/logs';
import type { Athlete } from '@topoff/core/schemas/profile';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { HelpingRow } from '../../components/meals/HelpingRow';
import { namesOf } from '../../components/meals/wording';
import { LabelSheet } from '../../components/myFoods/LabelSheet';
import { SavedMealSheet } from '../../components/myFoods/SavedMealSheet';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { StackHeader } from '../../components/StackHeader';
import { UnsyncedChip } from '../../components/UnsyncedChip';
import { useSheet } from '../../components/useSheet';
import type { ScreenProps } from '../../navigation/params';
import { newId } from '../../services/newId';
import { useAthlete } from '../../state/useAthlete';
import { useCatalog } from '../../state/useCatalog';
import { useJournalActions, useSavedFoods } from '../../state/useJournal';
import { useShowsPlate } from '../../state/useShowsPlate';
import { useUnsyncedMarks } from '../sync/useUnsyncedMarks';
import { SyncNotices } from '../sync/SyncNotices';
import { useSaveFood } from './useSaveFood';

interface ListProps {
  athlete: Athlete;
  catalog: Catalog;
  plate: boolean;
  onEdit(food: SavedFood): void;
  onDelete(food: { id: string; name: string }): void;
}

const KINDS = ['meal', 'food'] as const;

function SavedList({ athlete, catalog, plate, onEdit, onDelete }: ListProps) {
  const { t } = useTranslation();
  const savedFoods = useSavedFoods(athlete.userId);
  const unsynced = useUnsyncedMarks(savedFoods);

  function rowOf(saved: SavedFood) {
    const pantry = { catalog, savedFoods };
    const food =
      saved.kind === 'meal'
        ? { ...saved, parts: saved.parts.map(part => helpingToday(part, pantry)) }
        : saved;
    const { helping, conflicts } = checkedSaved(food, pantry, athlete);
    const { name } = helping.serving;
    return (
      <HelpingRow
        key={food.id}
        testID="saved-food"
        helping={helping}
        problems={conflicts}
        plate={plate}
        {...(food.kind === 'meal' && { subtitle: namesOf(food.parts) })}
        onPress={() => onEdit(food)}
        removal={{
          deleteLabel: t('meals.log.delete', { name }),
          onDelete: () => onDelete({ id: food.id, name }),
        }}
      >
        {unsynced.has(food.id) && <UnsyncedChip />}
      </HelpingRow>
    );
  }

  if (savedFoods.length === 0) {
    const message = t(plate ? 'myFoods.emptyPlate' : 'myFoods.empty');
    return <EmptyState icon={Bookmark} title={t('myFoods.emptyTitle')} message={message} />;
  }
  return KINDS.filter(kind => savedFoods.some(food => food.kind === kind)).map(kind => (
    <Stack key={kind} gap="sm">
      <SectionLabel>{t(`myFoods.kinds.${kind}`)}</SectionLabel>
      {savedFoods.filter(food => food.kind === kind).map(rowOf)}
    </Stack>
  ));
}

export function MyFoodsScreen({ navigation, route }: ScreenProps<'MyFoods'>) {
  const { t } = useTranslation();
  const { athleteId } = route.params;
  const loadingAthlete = useAthlete(athleteId);
  const loadingCatalog = useCatalog();
  const plate = useShowsPlate(athleteId);
  const actions = useJournalActions(athleteId);
  const saveFood = useSaveFood(athleteId);
  const label = useSheet<{ id: string; serving: Partial<OwnServing> }>();
  const meal = useSheet<SavedMeal>();
  const removal = useSheet<{ id: string; name: string }>();
  const { subject: labeled } = label;
  const { subject: unwanted } = removal;

  async function save(food: SavedFood) {
    await saveFood(food);
    (food.kind === 'meal' ? meal : label).props.onClose();
  }

  return (
    <Screen
      header={<StackHeader title={t('myFoods.title')} onBack={navigation.goBack} />}
      footer={
        !plate && (
          <Button
            icon={Plus}
            label={t('myFoods.food.add')}
            onPress={() => label.open({ id: newId(), serving: {} })}
          />
        )
      }
    >
      <SyncNotices />
      <Loaded from={loadingAthlete}>
        {athlete => (
          <Loaded from={loadingCatalog}>
            {catalog => (
              <SavedList
                athlete={athlete}
                catalog={catalog}
                plate={plate}
                onEdit={food => (food.kind === 'meal' ? meal.open(food) : label.open(food))}
                onDelete={removal.open}
              />
            )}
          </Loaded>
        )}
      </Loaded>
      {labeled && (
        <LabelSheet
          key={label.key}
          {...label.props}
          title={t(labeled.serving.name ? 'myFoods.food.edit' : 'myFoods.food.add')}
          serving={labeled.serving}
          plate={plate}
          onSave={serving => save({ id: labeled.id, kind: 'food', serving })}
        />
      )}
      {meal.subject && (
        <SavedMealSheet
          key={meal.key}
          {...meal.props}
          title={t('myFoods.meal.edit')}
          meal={meal.subject}
          plate={plate}
          onSave={save}
        />
      )}
      {unwanted && (
        <ConfirmSheet
          {...removal.props}
          danger
          title={t('myFoods.deleteTitle', { name: unwanted.name })}
          message={t('myFoods.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => actions.deleteSavedFood(unwanted.id)}
        />
      )}
    </Screen>
  );
}
