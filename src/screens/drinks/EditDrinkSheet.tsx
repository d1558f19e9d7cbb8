import type { ShelvedBeverage } from '@topoff/core/food/beverageShelves';
import { intakeOf } from '@topoff/core/progress/intake';
import type { DrinkLog } from '@topoff/core/schemas/logs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useHaptics } from '../../components/UiAdaptersProvider';
import { useToast } from '../../components/useToast';
import { useJournalActions } from '../../state/useJournal';
import type { AthleteDay } from '../today/LoadedDay';
import { BeveragePicker } from './BeveragePicker';
import { DrinkSheet } from './DrinkSheet';

interface Props extends AthleteDay {
  log: DrinkLog;
  visible: boolean;
  onClose(): void;
}

export function EditDrinkSheet({ athlete, day, log, ...sheet }: Props) {
  const { t } = useTranslation();
  const { editDrinkLog } = useJournalActions(athlete.userId);
  const haptics = useHaptics();
  const toast = useToast();
  const [other, setOther] = useState<ShelvedBeverage>();
  /** Null until another beverage is being looked for. */
  const [query, setQuery] = useState<string | null>(null);
  const beverage = other?.beverage ?? log.beverage;

  async function save(volumeMl: number) {
    const before = { beverageId: log.beverageId, beverage: log.beverage, volumeMl: log.volumeMl };
    await editDrinkLog(log, {
      beverageId: other?.beverage.id ?? log.beverageId,
      beverage,
      volumeMl,
    });
    haptics.saved();
    toast.show(t('drinks.changed'), { onUndo: () => editDrinkLog(log, before) });
  }

  function choose(choice: ShelvedBeverage) {
    setOther(choice);
    setQuery(null);
  }

  return (
    <DrinkSheet
      beverage={beverage}
      problems={other?.problems ?? []}
      volumeMl={log.volumeMl}
      bottlesMl={athlete.bottlesMl}
      targets={day.plan}
      otherMl={(intakeOf(day).waterMl ?? 0) - log.waterMl}
      saveLabel={t('common.save')}
      onSave={save}
      {...sheet}
      picker={
        query !== null && (
          <BeveragePicker athlete={athlete} query={query} onQuery={setQuery} onChoose={choose} />
        )
      }
    >
      <Button
        small
        variant="secondary"
        icon={ArrowLeftRight}
        label={t('drinks.change')}
        onPress={() => setQuery('')}
      />
    </DrinkSheet>
  );
}
