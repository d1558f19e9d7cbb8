import { conflictsOf } from '@topoff/core/food/restrictions';
import { waterIn } from '@topoff/core/nutrients';
import type { MealSlot } from '@topoff/core/schemas/day';
import type { FoodLog, SavedMeal } from '@topoff/core/schemas/logs';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EditLogSheet } from '../../components/meals/EditLogSheet';
import { HelpingRow } from '../../components/meals/HelpingRow';
import { WaterChip } from '../../components/meals/WaterChip';
import { SavedMealSheet } from '../../components/myFoods/SavedMealSheet';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { slotName } from '../../components/today/slots';
import { UnsyncedChip } from '../../components/UnsyncedChip';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { newId } from '../../services/newId';
import { useJournalActions } from '../../state/useJournal';
import { useUnits } from '../../state/usePreferences';
import { useUnsyncedMarks } from '../sync/useUnsyncedMarks';
import { useSaveFood } from '../myFoods/useSaveFood';
import type { OpenMeal } from './openMeal';

function Marks({ log }: { log: FoodLog }) {
  const { t } = useTranslation();
  const unsynced = useUnsyncedMarks([log]).has(log.id);
  const units = useUnits();
  const waterMl = waterIn(log);
  // Nobody else may log for an athlete.
  const byParent = log.loggedBy !== log.athleteId;
  if (!unsynced && !byParent && !waterMl) return null;
  return (
    <Row gap="xs" wrap>
      <WaterChip waterMl={waterMl} units={units} />
      {byParent && <Chip icon={UserRound} label={t('meals.log.byParent')} />}
      {unsynced && <UnsyncedChip />}
    </Row>
  );
}

export function LoggedSection({ open }: { open: OpenMeal }) {
  const { t } = useTranslation();
  const { athlete, day, meal, logs, plate, canLog } = open;
  const actions = useJournalActions(athlete.userId);
  const saveFood = useSaveFood(athlete.userId);
  const toast = useToast();
  const units = useUnits();
  const editor = useSheet<FoodLog>();
  const saver = useSheet<SavedMeal>();
  const { subject: edited } = editor;

  async function remove(log: FoodLog) {
    const onUndo = await actions.deleteFoodLog(log);
    toast.show(t('meals.log.deleted', { name: log.name }), { onUndo });
  }

  async function change(log: FoodLog, servings: number, to: MealSlot) {
    const moved = to.key !== meal.key;
    await actions.editFoodLog(log, { servings, ...(moved && { slot: to.slot, slotKey: to.key }) });
    editor.props.onClose();
    if (moved) toast.show(t('meals.log.moved', { meal: slotName(to) }));
  }

  const controlsOf = (log: FoodLog) => ({
    onPress: () => editor.open(log),
    removal: {
      deleteLabel: t('meals.log.delete', { name: log.name }),
      onDelete: () => remove(log),
    },
  });

  const saveButton = canLog && logs.length > 1 && (
    <Button
      small
      variant="quiet"
      icon={BookmarkPlus}
      label={t('myFoods.meal.add')}
      onPress={() => saver.open({ id: newId(), kind: 'meal', name: '', parts: logs })}
    />
  );

  return (
    <Stack gap="sm">
      <SectionLabel flush={!!saveButton} action={saveButton}>
        {t('meals.log.label')}
      </SectionLabel>
      {logs.length === 0 && <Text color="soft">{t('meals.log.none')}</Text>}
      {logs.map(log => (
        <HelpingRow
          key={log.id}
          testID="food-log"
          helping={log}
          problems={conflictsOf(log.serving.contains, athlete)}
          plate={plate}
          {...(canLog && controlsOf(log))}
        >
          <Marks log={log} />
        </HelpingRow>
      ))}
      {edited && (
        <EditLogSheet
          key={editor.key}
          {...editor.props}
          log={edited}
          conflicts={conflictsOf(edited.serving.contains, athlete)}
          meal={meal}
          meals={day.plan.meals}
          plate={plate}
          units={units}
          onSave={(servings, to) => change(edited, servings, to)}
        />
      )}
      {saver.subject && (
        <SavedMealSheet
          key={saver.key}
          {...saver.props}
          title={t('myFoods.meal.add')}
          meal={saver.subject}
          plate={plate}
          onSave={saved => saveFood(saved).then(saver.props.onClose)}
        />
      )}
    </Stack>
  );
}
