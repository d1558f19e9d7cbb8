import type { Occurrence, WorkoutScope } from '@topoff/core/schemas/workout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatTimeRange } from '../../i18n/formatDates';
import { Banner } from '../Banner';
import { ConfirmSheet } from '../ConfirmSheet';
import { useToast } from '../useToast';
import { ScopePills } from './ScopePills';

interface Props {
  workout: Occurrence;
  note?: string;
  visible: boolean;
  onDelete(scope: WorkoutScope): Promise<unknown>;
  onClose(): void;
  onClosed?(): void;
}

export function DeleteWorkoutSheet({ workout, note, onDelete, ...sheet }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const [scope, setScope] = useState<NonNullable<WorkoutScope>>('one');

  async function remove() {
    await onDelete(scope);
    toast.show(t(`schedule.remove.done.${scope}`));
  }

  return (
    <ConfirmSheet
      {...sheet}
      danger
      title={t('schedule.remove.title', { type: workout.type })}
      message={t('schedule.remove.message', {
        date: formatDate(workout.date, 'long'),
        times: formatTimeRange(workout.startTime, workout.durationMin),
      })}
      confirmLabel={t('common.delete')}
      cancelLabel={t('schedule.remove.keep')}
      onConfirm={remove}
    >
      {note ? <Banner tone="warning" message={note} /> : null}
      {workout.seriesId ? <ScopePills value={scope} onChange={setScope} /> : null}
    </ConfirmSheet>
  );
}
