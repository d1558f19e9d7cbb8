import { shiftDate } from '@topoff/core/dates';
import { foodKeyOf, sameAsYesterday } from '@topoff/core/food/recents';
import { rulesOut } from '@topoff/core/food/restrictions';
import type { Catalog } from '@topoff/core/schemas/catalog';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { AddButton } from '../../components/meals/AddButton';
import { OptionRow } from '../../components/meals/OptionRow';
import { ProblemChips } from '../../components/meals/ProblemChips';
import { namesOf } from '../../components/meals/wording';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { useDay } from '../../state/useJournal';
import type { OpenMeal } from './openMeal';
import { useHabits } from './useHabits';
import type { MealLogger } from './useMealLogger';

interface Props {
  open: OpenMeal;
  catalog: Catalog;
  logger: MealLogger;
  onSeeAll(): void;
}

const ROWS = 3;

export function AgainSection({ open, catalog, logger, onSeeAll }: Props) {
  const { t } = useTranslation();
  const { athlete, day, today, meal, logs, plate } = open;
  const { pantry, recent } = useHabits(open, catalog);
  const dayBefore = useDay(athlete.userId, shiftDate(day.date, -1)).data;
  const slot = { meals: day.plan.meals, slotKey: meal.key };
  const before = sameAsYesterday(dayBefore?.foodLogs ?? [], pantry, athlete, slot);
  // What an allergy or a diet rules out is not offered here. The full list has it, marked.
  const same = before.some(({ conflicts }) => rulesOut(conflicts)) ? [] : before;

  const sameTitle = t(day.date === today ? 'meals.again.yesterday' : 'meals.again.dayBefore');
  const helpings = same.map(({ helping }) => helping);
  // One food alone would be listed twice over.
  const repeated = helpings.length === 1 ? helpings.map(foodKeyOf) : [];
  const others = recent.filter(({ helping }) => !repeated.includes(foodKeyOf(helping)));
  const shown = others
    .filter(({ conflicts }) => !rulesOut(conflicts))
    .slice(0, same.length > 0 ? ROWS - 1 : ROWS);
  if (shown.length + same.length === 0) return null;
  const more = others.length > shown.length;

  return (
    <Stack gap="sm">
      <SectionLabel
        flush={more}
        action={
          more && <Button small variant="quiet" label={t('meals.again.more')} onPress={onSeeAll} />
        }
      >
        {t('meals.search.recent')}
      </SectionLabel>
      {same.length > 0 && (
        <ListRow
          testID="same-again"
          icon={RotateCcw}
          title={sameTitle}
          subtitle={namesOf(helpings)}
          trailing={<AddButton name={sameTitle} onPress={() => logger.addAll(helpings)} />}
        >
          <ProblemChips problems={same.flatMap(({ conflicts }) => conflicts)} />
        </ListRow>
      )}
      {shown.map(option => (
        <OptionRow
          key={foodKeyOf(option.helping)}
          option={option}
          logs={logs}
          plate={plate}
          onAdd={logger.add}
          onChoose={logger.choosePortion}
        />
      ))}
    </Stack>
  );
}
