import { wakeTimeOn } from '@topoff/core/plan/schedule';
import type { Athlete } from '@topoff/core/schemas/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TimeField } from '../../components/forms/TimeField';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/useToast';
import { formatDate, formatTime } from '../../i18n/formatDates';
import { useJournalActions, type ScheduledDay } from '../../state/useJournal';

interface Props {
  athlete: Athlete;
  day: ScheduledDay;
  visible: boolean;
  onClose(): void;
}

/** The wake time of one date, which outranks the routine's. */
export function WakeTimeSheet({ athlete, day: { date, wakeTime, plan }, visible, onClose }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const { setWakeTime } = useJournalActions(athlete.userId);
  const [picked, setPicked] = useState<string>();
  const time = picked ?? plan.wakeTime;
  const usual = wakeTimeOn(athlete, { date });

  async function save(chosen: string) {
    await setWakeTime(date, chosen === usual ? null : chosen);
    onClose();
    toast.show(t('routine.wake.saved', { time: formatTime(chosen) }));
  }

  return (
    <Sheet
      visible={visible}
      title={formatDate(date, 'long')}
      subtitle={t('routine.wake.oneDay')}
      onClose={onClose}
      onClosed={() => setPicked(undefined)}
      footer={
        <>
          <Button label={t('common.save')} onPress={() => save(time)} />
          {wakeTime !== null && (
            <Button
              variant="secondary"
              label={t('routine.wake.backToRoutine', { time: formatTime(usual) })}
              onPress={() => save(usual)}
            />
          )}
        </>
      }
    >
      <TimeField label={t('routine.wake.label')} value={time} onChange={setPicked} />
    </Sheet>
  );
}
