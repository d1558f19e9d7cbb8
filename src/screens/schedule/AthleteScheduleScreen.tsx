import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { ScreenProps } from '../../navigation/params';
import { AthleteHeader } from '../athlete/AthleteHeader';
import { ScheduleView } from './ScheduleView';

export function AthleteScheduleScreen({ route }: ScreenProps<'AthleteSchedule'>) {
  const { t } = useTranslation();
  const { athleteId } = route.params;
  return (
    <ScheduleView
      athleteId={athleteId}
      renderHeader={add => (
        <AthleteHeader
          athleteId={athleteId}
          title={t('schedule.title')}
          action={<IconButton icon={Plus} variant="primary" {...add} />}
        />
      )}
    />
  );
}
