import { useNavigation } from '@react-navigation/native';
import { isMinor, type Athlete } from '@topoff/core/schemas/profile';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LeadCard } from '../../components/LeadCard';
import { Row } from '../../components/Row';
import { useSheet } from '../../components/useSheet';
import { formatGlasses, formatKcal } from '../../i18n/formatAmounts';
import { formatDay, formatTime } from '../../i18n/formatDates';
import { useUser } from '../../state/useAccount';
import { useToday } from '../../state/useAthlete';
import type { ScheduledDay } from '../../state/useJournal';
import { usePermissions } from '../../state/usePermissions';
import { useShowsPlate } from '../../state/useShowsPlate';
import { WakeTimeSheet } from '../routine/WakeTimeSheet';
import { DayWorkoutsSection } from './DayWorkoutsSection';

export function DaySection({ athlete, day }: { athlete: Athlete; day: ScheduledDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { userId: athleteId } = athlete;
  const today = useToday(athleteId);
  const plate = useShowsPlate(athleteId);
  const { can } = usePermissions({ athleteId });
  const wakeSheet = useSheet();
  const { date, plan } = day;
  const open = date >= today;

  function openPlan() {
    if (user.id === athleteId) navigation.navigate('Tabs', { screen: 'Today', params: { date } });
    else if (can('log')) navigation.navigate('ChildToday', { athleteId, date });
    else navigation.navigate('AthleteView', { athleteId, date });
  }

  const amount = formatKcal(plan.kcal);
  const energy = isMinor(athlete.birthDate, date) ? t('schedule.day.atLeast', { amount }) : amount;
  const water = t('schedule.day.water', { glasses: formatGlasses(plan.waterGlasses) });

  return (
    <LeadCard
      eyebrow={formatDay(date, today, 'long')}
      title={t(`today.kinds.${plan.kind}`)}
      message={plate ? water : `${energy} · ${water}`}
    >
      <DayWorkoutsSection
        athleteId={athleteId}
        workouts={day.workouts}
        editable={can('planWorkout')}
      />
      {open && plan.kind === 'rest' && can('planWorkout') && (
        <Button
          pill
          icon={Plus}
          label={t('schedule.addFirst')}
          onPress={() => navigation.navigate('AddWorkout', { athleteId, date })}
        />
      )}
      <Row wrap>
        <Button
          small
          pill
          grow
          variant="secondary"
          icon={Utensils}
          label={t('schedule.day.plan')}
          onPress={openPlan}
        />
        {open && can('editProfile') && (
          <Button
            small
            pill
            grow
            variant="secondary"
            icon={AlarmClock}
            label={t('routine.wake.row', { time: formatTime(plan.wakeTime) })}
            onPress={wakeSheet.open}
          />
        )}
      </Row>
      <WakeTimeSheet athlete={athlete} day={day} {...wakeSheet.props} />
    </LeadCard>
  );
}
