import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Loaded } from '../../components/Loaded';
import { MonthCalendar } from '../../components/schedule/MonthCalendar';
import { monthOf } from '../../components/schedule/months';
import { Screen } from '../../components/Screen';
import { useAthlete, useToday } from '../../state/useAthlete';
import { useScheduledDay, useWorkouts } from '../../state/useJournal';
import { EarlyTrainingNotice } from '../routine/EarlyTrainingNotice';
import { PullToRefresh } from '../sync/PullToRefresh';
import { SyncNotices } from '../sync/SyncNotices';
import { DaySection } from './DaySection';
import { GetReadySection } from './GetReadySection';

interface Props {
  athleteId: string;
  renderHeader(add: { label: string; onPress(): void }): ReactNode;
}

export function ScheduleView({ athleteId, renderHeader }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday(athleteId);
  // Until a day is chosen, the calendar follows today across midnight.
  const [chosen, setChosen] = useState<string>();
  const date = chosen ?? today;
  const profile = useAthlete(athleteId);
  const month = useWorkouts(athleteId, monthOf(date));
  const chosenDay = useScheduledDay(athleteId, date);
  // Where the day failed too, its own error says so.
  const monthMissing = !!month.error && !month.data && !!chosenDay.data;

  const add = {
    label: t('schedule.add'),
    onPress: () => navigation.navigate('AddWorkout', { athleteId, date }),
  };
  return (
    <Screen header={renderHeader(add)} refreshControl={<PullToRefresh />}>
      <SyncNotices />
      <Loaded from={profile} heights={[300, 160]}>
        {athlete => (
          <>
            <EarlyTrainingNotice athlete={athlete} />
            <MonthCalendar
              date={date}
              today={today}
              workouts={month.data ?? []}
              onChange={setChosen}
            />
            {monthMissing && (
              <Banner
                tone="warning"
                message={t('schedule.calendar.failed')}
                action={{ label: t('common.tryAgain'), onPress: month.refetch }}
              />
            )}
            <Loaded from={chosenDay} heights={[160]}>
              {day => <DaySection athlete={athlete} day={day} />}
            </Loaded>
            <GetReadySection athleteId={athleteId} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
