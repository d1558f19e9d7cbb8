import { WEEKDAYS } from '@topoff/core/dates';
import { firstOn } from '@topoff/core/plan/routine';
import type { Routine } from '@topoff/core/schemas/profile';
import type { Occurrence } from '@topoff/core/schemas/workout';
import { useTranslation } from 'react-i18next';
import { formatTime, formatWeekday } from '../../i18n/formatDates';
import { Button } from '../Button';
import { RowGroup } from '../RowGroup';
import { TimeRow } from './TimeRow';

interface Props {
  usual: string;
  onChangeUsual(time: string): void;
  wakeTimes: Routine['wakeTimes'];
  onChange(wakeTimes: Routine['wakeTimes']): void;
  /** The coming week's. */
  workouts: readonly Occurrence[];
}

export function WakeTimesGroup({ usual, onChangeUsual, wakeTimes, onChange, workouts }: Props) {
  const { t } = useTranslation();

  function rowOf(weekday: number) {
    const own = wakeTimes.find(wake => wake.weekday === weekday)?.time;
    const others = wakeTimes.filter(wake => wake.weekday !== weekday);
    const start = firstOn(weekday, workouts)?.workout.startTime;
    const tooLate = start !== undefined && start < (own ?? usual);
    const noteKey = tooLate ? 'routine.wake.trainsEarlier' : 'routine.wake.trains';
    return (
      <TimeRow
        key={weekday}
        label={formatWeekday(weekday)}
        note={start && t(noteKey, { time: formatTime(start) })}
        warn={tooLate}
        inherited={!own}
        value={own ?? usual}
        onChange={time => onChange(time === usual ? others : [...others, { weekday, time }])}
      />
    );
  }

  return (
    <RowGroup label={t('routine.wake.label')}>
      <TimeRow
        label={t('routine.wake.usual')}
        note={t('routine.wake.usualHint')}
        value={usual}
        onChange={onChangeUsual}
      />
      {WEEKDAYS.map(rowOf)}
      {wakeTimes.length > 0 && (
        <Button
          small
          variant="quiet"
          label={t('routine.wake.sameEveryDay')}
          onPress={() => onChange([])}
        />
      )}
    </RowGroup>
  );
}
